import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { CalendarProvider } from '../calendar/CalendarProvider';
import { ModalHost } from '../components/FullScreenModal';
import { SnackbarHost } from '../components/SnackbarHost';
import { TimezoneSync } from '../features/accounts';
import { AppLockGuard } from '../features/appLock';
import { InviteLinkListener, PartnerJoinListener } from '../features/couples';
import { useOnboardingRoutes } from '../features/onboarding';
import { NotificationSync } from '../features/reminders';
import { RecorderProvider } from '../features/voice';
import { useCurrentUser } from '../session';
import { useAppTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { signedInRoutes, signedOutRoutes } from './routes';

function buildLinkingOptions(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return {
    prefixes: [createURL('/'), 'evenkeel://'],
    config: { screens: Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])) },
  };
}

/** Screens, then sheets above them, then the snackbar above both. */
function ScreenLayers({ routes }) {
  return (
    <>
      <ModalHost>
        <AppNavigator key={routes[0].name} routes={routes} />
      </ModalHost>
      <SnackbarHost />
    </>
  );
}

function SignedInScreens() {
  const onboardingRoutes = useOnboardingRoutes();
  return (
    <CalendarProvider>
      <RecorderProvider>
        <AppLockGuard>
          <ScreenLayers routes={onboardingRoutes ?? signedInRoutes} />
        </AppLockGuard>
      </RecorderProvider>
      {!onboardingRoutes && <NotificationSync />}
      {!onboardingRoutes && <PartnerJoinListener />}
      <TimezoneSync />
    </CalendarProvider>
  );
}

export function AppNavigation() {
  const isSignedIn = Boolean(useCurrentUser());
  const { colors, dark } = useAppTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, dark],
  );
  const linking = useMemo(
    () => buildLinkingOptions(isSignedIn ? signedInRoutes : signedOutRoutes),
    [isSignedIn],
  );

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <InviteLinkListener />
      {isSignedIn ? <SignedInScreens /> : <ScreenLayers routes={signedOutRoutes} />}
    </NavigationContainer>
  );
}
