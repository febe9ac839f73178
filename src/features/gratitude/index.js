export const gratitudeRoutes = [];
export const GratitudeTab = () => null;
