export const helpRequestRoutes = [];
export const RequestsTab = () => null;
export const RequestUnreadCard = () => null;
export const AcceptedRequestRow = () => null;
export const useAcceptedRequests = () => [];
