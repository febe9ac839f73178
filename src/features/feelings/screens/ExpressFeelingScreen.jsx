import { useTranslation } from 'react-i18next';
import { ScreenLayout, SoloPrompt } from '../../../components';
import { useCurrentUser } from '../../../session';
import { CharacterGroup } from '../characters/CharacterGroup';
import { FeelingForm } from '../components/FeelingForm';

export function ExpressFeelingScreen() {
  const { t } = useTranslation('feelings');
  if (useCurrentUser().partner) return <FeelingForm />;
  return (
    <ScreenLayout title={t('form.title')} hasGlow>
      <SoloPrompt illustration={<CharacterGroup />} message={t('soloMessage')} />
    </ScreenLayout>
  );
}
