import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, useIsKeyboardVisible, useIsShortScreen } from '../../../components';
import { useAppTheme } from '../../../theme';
import { RecordButton } from '../../voice';

/** It yields its space while the keyboard is open, so that the typed task stays visible. */
export const LogButton = memo(function LogButton() {
  const { t } = useTranslation('logging');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const size = useIsShortScreen() ? 100 : 124;
  if (useIsKeyboardVisible()) return null;
  return (
    <RecordButton
      label={t('record.start')}
      size={size}
      onPress={() => navigation.navigate('Record')}
    >
      <Mic size={size / 3} color={colors.onBrand} strokeWidth={1.75} />
      <AppText variant="bodyStrong" color="onBrand" maxFontSizeMultiplier={1.3}>
        {t('title')}
      </AppText>
    </RecordButton>
  );
});
