export const useOnboardingRoutes = () => null;
