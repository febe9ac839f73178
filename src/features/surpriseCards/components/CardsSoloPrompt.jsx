import { useTranslation } from 'react-i18next';
import { SoloPrompt } from '../../../components';
import { CardsIllustration } from './CardsIllustration';

export function CardsSoloPrompt() {
  const { t } = useTranslation('surpriseCards');
  return (
    <SoloPrompt
      illustration={<CardsIllustration />}
      title={t('soloTitle')}
      message={t('intro.message')}
    />
  );
}
