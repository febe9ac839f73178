export const feelingRoutes = [];
export const FeelingsTab = () => null;
export const FeelingUnreadCard = () => null;
