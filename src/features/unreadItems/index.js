export { useMarkSeen, useRetainedUnreadIds, useUnreadDestinations, useUnreadItems } from './api';
export { UnreadCard } from './components/UnreadCard';
export { getUnreadItemRoute } from './kinds';
