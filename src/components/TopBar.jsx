import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceAdapters } from '../device';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsScreenFocused, useScreen } from './ScreenContext';

function BackKeyHandler({ onBack }) {
  const { system } = useDeviceAdapters();
  const isFocused = useIsScreenFocused();
  const handleBackKey = useEffectEvent(() => onBack());
  useEffect(() => {
    if (isFocused) return system.interceptBackKey(() => handleBackKey());
  }, [system, isFocused]);
  return null;
}

function NavigationButton({ onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { presentation } = useScreen();
  const goBack = onBack ?? navigation.goBack;

  if (presentation === 'tab') {
    const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
    return <IconButton icon={Menu} label={t('actions.openMenu')} onPress={openDrawer} />;
  }
  if (presentation === 'form') {
    return <IconButton icon={X} label={t('actions.close')} onPress={goBack} />;
  }
  if (presentation === 'root' && !onBack) return null;
  return <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={goBack} />;
}

/** `title` is text, which is centered, or an element. */
export function TopBar({ title, action, onBack }) {
  return (
    <View style={styles.bar}>
      {onBack && <BackKeyHandler onBack={onBack} />}
      <View style={styles.side}>
        <NavigationButton onBack={onBack} />
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    zIndex: 1,
  },
  side: { minWidth: 44 },
  title: { flex: 1 },
  action: { alignItems: 'flex-end' },
});
