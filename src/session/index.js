export { useCurrentUser, useSession } from './SessionContext';
export { useCurrentUserMutation, useUpdateCurrentUser } from './useCurrentUserMutation';
