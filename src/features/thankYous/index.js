export const thankYouRoutes = [];
export const ThankYouSheet = () => null;
export const ThankEntryButton = () => null;
