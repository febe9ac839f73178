import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Sheet } from '../../../components';
import { useDeviceValue } from '../../../offline';
import { RadioRow } from './RadioRow';
import { SettingsRow } from './SettingsGroup';

const ICONS_BY_APPEARANCE = { system: SunMoon, light: Sun, dark: Moon };

export function AppearanceSetting() {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const [appearance, setAppearance] = useDeviceValue('appearance', 'system');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={ICONS_BY_APPEARANCE[appearance]}
        title={t('title')}
        subtitle={t(appearance)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('title')}>
        <Card isList role="radiogroup" aria-label={t('title')}>
          {Object.entries(ICONS_BY_APPEARANCE).map(([value, icon]) => (
            <RadioRow
              key={value}
              icon={icon}
              title={t(value)}
              isSelected={value === appearance}
              onPress={() => setAppearance(value)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
