import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { SpotIllustration, StateMessage } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

function ClotheslineIllustration() {
  return (
    <SpotIllustration>
      <Path
        d="M44 44V128M156 44V128M44 50Q100 68 156 50"
        stroke={fills.violet}
        strokeWidth="4"
        strokeLinecap="round"
        fill="none"
      />
      <Rect x="56" y="54" width="26" height="36" rx="5" fill={fills.peach} />
      <Rect x="87" y="57" width="26" height="28" rx="5" fill={fills.mint} />
      <Rect x="118" y="54" width="26" height="42" rx="5" fill={fills.yellow} />
      <Rect x="32" y="125" width="136" height="7" rx="3.5" fill={fills.lavender} />
    </SpotIllustration>
  );
}

export function EmptyHistory({ isFiltered, onClearFilters }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const state = isFiltered ? 'filtered' : 'empty';
  const action = isFiltered
    ? { variant: 'tonal', onPress: onClearFilters }
    : { icon: Plus, onPress: () => navigation.navigate('LogEntry') };
  return (
    <StateMessage
      illustration={<ClotheslineIllustration />}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{ ...action, label: t(`${state}.action`) }}
    />
  );
}
