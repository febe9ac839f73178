export { useCompleteOccurrence, usePactAlerts } from './api';

export const pactRoutes = [];
export const PactsTab = () => null;
export const PactUnreadCard = () => null;
export const PactOccurrenceRow = () => null;
export const useTodayOccurrences = () => [];
