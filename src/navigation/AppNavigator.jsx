import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../theme';
import { createBackStackRouter } from './createBackStackRouter';
import { DrawerMenu } from './DrawerMenu';
import { FloatingBar } from './FloatingBar';
import { RouteFrame } from './RouteFrame';
import { hasFloatingBar } from './routes';

const Drawer = createDrawerNavigator();

export function AppNavigator({ routes }) {
  const { t } = useTranslation('navigation');
  const { colors } = useAppTheme();
  const findRoute = (name) => routes.find((route) => route.name === name);
  const hasMenu = routes.some(hasFloatingBar);
  const formRouteNames = routes
    .filter((route) => route.presentation === 'form')
    .map((route) => route.name);

  function renderLayout({ children, state, navigation }) {
    const route = findRoute(state.routes[state.index].name);
    return (
      <View style={styles.layout}>
        {children}
        {hasMenu && (
          <FloatingBar
            isVisible={hasFloatingBar(route) && getDrawerStatusFromState(state) === 'closed'}
            selectedName={route.parentTab ?? route.name}
            navigation={navigation}
          />
        )}
      </View>
    );
  }

  return (
    <Drawer.Navigator
      backBehavior="history"
      UNSTABLE_router={(router) => createBackStackRouter(router, formRouteNames)}
      layout={renderLayout}
      screenLayout={({ route, children }) => (
        <RouteFrame route={findRoute(route.name)}>{children}</RouteFrame>
      )}
      screenListeners={{ blur: Keyboard.dismiss }}
      drawerContent={(props) => hasMenu && <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { backgroundColor: colors.background }],
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('closeMenu'),
      }}
    >
      {routes.map(({ name, component, presentation }) => (
        <Drawer.Screen
          key={name}
          name={name}
          component={component}
          options={{ swipeEnabled: presentation === 'tab' }}
        />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden' },
  drawer: { width: 288, borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
});
