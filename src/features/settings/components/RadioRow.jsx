import Check from 'lucide-react-native/icons/check';
import { useAppTheme } from '../../../theme';
import { SettingsRow } from './SettingsGroup';

export function RadioRow({ isSelected, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <SettingsRow
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : 'neutral'}
      hasChevron={false}
      trailing={isSelected && <Check size={20} color={colors.primary} />}
      {...rowProps}
    />
  );
}
