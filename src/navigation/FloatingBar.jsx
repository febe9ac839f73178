import { LinearGradient } from 'expo-linear-gradient';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Scale from 'lucide-react-native/icons/scale';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ScalePressable,
  UnreadDot,
  useBottomInset,
  useIsKeyboardVisible,
} from '../components';
import { useUnreadDestinations } from '../features/unreadItems';
import { FLOATING_BAR_HEIGHT, radii, spacing, useAppTheme } from '../theme';
import { AddSheet } from './AddSheet';
import { usePreloadedRoutes } from './usePreloadedRoutes';

const ICONS_BY_NAME = {
  Home: House,
  Balance: Scale,
  Add: CirclePlus,
  Connect: Heart,
  Plans: CalendarCheck,
};

const BarItem = memo(function BarItem({ name, isSelected, hasUnread, onSelect }) {
  const { t } = useTranslation('navigation');
  const { colors } = useAppTheme();
  const Icon = ICONS_BY_NAME[name];
  const label = t(`destinations.${name}`);
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <ScalePressable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasUnread ? t('common:states.unread', { label }) : label}
      onPress={() => onSelect(name)}
      style={[styles.item, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <View>
        <Icon size={22} color={colors[color]} />
        {hasUnread && <UnreadDot style={styles.unreadDot} />}
      </View>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
});

export const FloatingBar = memo(function FloatingBar({ isVisible, selectedName, navigation }) {
  usePreloadedRoutes(navigation);
  const { colors, shadows } = useAppTheme();
  const bottom = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const unreadDestinations = useUnreadDestinations();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const closeAddSheet = useCallback(() => setIsAddSheetOpen(false), []);
  const surface = {
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  };

  const selectItem = useCallback(
    (name) => {
      if (name === 'Add') setIsAddSheetOpen(true);
      // Balance returns to the current week; the others keep their selected tab.
      else navigation.navigate(name, undefined, { merge: name !== 'Balance' });
    },
    [navigation],
  );

  return (
    <>
      {isVisible && !isKeyboardVisible && (
        <>
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            locations={[0, 0.6]}
            style={[styles.scrim, { height: bottom + FLOATING_BAR_HEIGHT }]}
          />
          <View role="tablist" style={[styles.bar, surface, { bottom }]}>
            {Object.keys(ICONS_BY_NAME).map((name) => (
              <BarItem
                key={name}
                name={name}
                isSelected={name === selectedName}
                hasUnread={unreadDestinations.has(name)}
                onSelect={selectItem}
              />
            ))}
          </View>
        </>
      )}
      <AddSheet isOpen={isAddSheetOpen} onClose={closeAddSheet} onNavigate={navigation.navigate} />
    </>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    height: FLOATING_BAR_HEIGHT,
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  label: { fontSize: 11, lineHeight: 16 },
  unreadDot: { position: 'absolute', top: -2, right: -6 },
});
