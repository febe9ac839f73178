export const privacyRoutes = [];
export const PrivacySettings = () => null;
