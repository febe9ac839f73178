import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useSession } from '../../../session';
import { FormIntro, ProfileForm } from '../../accounts';
import { useIsPairStepPending } from '../useIsPairStepPending';

export function ProfileSetupScreen() {
  const { t } = useTranslation('onboarding');
  const { signOutAndRevoke } = useSession();
  const [, setIsPairStepPending] = useIsPairStepPending();

  // Set before the profile is saved, so that Home does not appear between the two steps.
  useEffect(() => {
    setIsPairStepPending(true);
  }, [setIsPairStepPending]);

  return (
    <ProfileForm
      intro={<FormIntro title={t('profileTitle')} message={t('profileMessage')} />}
      action={
        <Button variant="text" size="medium" label={t('signOut')} onPress={signOutAndRevoke} />
      }
      submitLabel={t('continue')}
    />
  );
}
