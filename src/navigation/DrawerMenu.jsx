import { useDrawerStatus } from '@react-navigation/drawer';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, ScalePressable, UnreadDot } from '../components';
import { useUnreadDestinations } from '../features/unreadItems';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { drawerSections, settingsDestination } from './drawerSections';

const DestinationRow = memo(function DestinationRow({
  destination: { name, tab, icon: Icon },
  isCurrent,
  isFocusable,
  hasUnread,
  onNavigate,
}) {
  const { t } = useTranslation('navigation');
  const { colors } = useAppTheme();
  const label = t(`destinations.${tab ?? name}`);
  return (
    <ScalePressable
      role="link"
      aria-label={hasUnread ? t('common:states.unread', { label }) : label}
      accessibilityState={{ selected: isCurrent }}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onNavigate(name, tab && { tab })}
      style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon size={20} color={isCurrent ? colors.primary : colors.secondaryText} />
      <AppText
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'primary' : 'text'}
        style={styles.fill}
      >
        {label}
      </AppText>
      {hasUnread && <UnreadDot />}
    </ScalePressable>
  );
});

const DrawerContent = memo(function DrawerContent({ route, onNavigate }) {
  const { t } = useTranslation('navigation');
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const unreadDestinations = useUnreadDestinations();

  function renderDestination(destination) {
    const { name, tab } = destination;
    return (
      <DestinationRow
        key={tab ?? name}
        destination={destination}
        isCurrent={name === route.name && tab === route.params?.tab}
        isFocusable={isOpen}
        hasUnread={unreadDestinations.has(tab ?? name)}
        onNavigate={onNavigate}
      />
    );
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.brand}>
        <BrandMark size={40} />
        <AppText variant="title">{t('common:appName')}</AppText>
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        {drawerSections.map(({ key, destinations }) => (
          <View key={key}>
            <AppText variant="label" color="secondaryText" style={styles.sectionLabel}>
              {t(`sections.${key}`)}
            </AppText>
            {destinations.map(renderDestination)}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, { borderColor: colors.border }]}>
        {renderDestination(settingsDestination)}
      </View>
    </View>
  );
});

export function DrawerMenu({ state, navigation }) {
  // The new screen is drawn before the closed drawer marks it.
  const route = useDeferredValue(state.routes[state.index]);
  return <DrawerContent route={route} onNavigate={navigation.navigate} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  sections: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sectionLabel: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderTopWidth: 1 },
});
