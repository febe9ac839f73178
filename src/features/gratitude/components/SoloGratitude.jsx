import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { SoloPrompt, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';
import { Flower, Sun } from './SunriseShapes';

export function SoloGratitude() {
  const { t } = useTranslation('gratitude');
  const illustration = (
    <SpotIllustration tone="partner" width={220}>
      <Sun transform="translate(101 58) scale(0.8)" />
      <Flower fill={fills.violet} isOpen transform="translate(54 128) scale(0.8)" />
      <Flower fill={fills.coral} isOpen={false} transform="translate(148 128) scale(0.9)" />
      <Rect x="38" y="125" width="126" height="8" rx="4" fill={fills.mint} />
    </SpotIllustration>
  );
  return (
    <SoloPrompt illustration={illustration} title={t('solo.title')} message={t('solo.message')} />
  );
}
