export const surpriseCardRoutes = [];
export const SurpriseCardsTab = () => null;
