export const momentRoutes = [];
export const MomentsTab = () => null;
