export { useOnboardingRoutes } from './useOnboardingRoutes';
