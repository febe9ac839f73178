import { useEffect } from 'react';
import { signedInRoutes } from './routes';

const PRELOAD_INTERVAL_MS = 600;

/** Mounts the tabs and preloaded pages after launch, so that they open at once, offline too. */
export function usePreloadedRoutes(navigation) {
  useEffect(() => {
    function preloadRoute(name) {
      const { routes, index } = navigation.getState();
      const route = routes.find((item) => item.name === name);
      if (route !== routes[index]) navigation.preload(name, route.params);
    }

    const timers = signedInRoutes
      .filter((route) => route.presentation === 'tab' || route.isPreloaded)
      .map(({ name }, index) => setTimeout(preloadRoute, (index + 1) * PRELOAD_INTERVAL_MS, name));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [navigation]);
}
