import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorText, useSnackbar } from '../../../components';

/** Submits `form`, or at the daily limit explains it without a request. */
export function GenerateButton({ form, label, generationsLeft }) {
  const { t } = useTranslation('dateIdeas');
  const showSnackbar = useSnackbar();
  const isAtLimit = generationsLeft === 0;
  const showLimit = () => showSnackbar({ message: t('errors.date_idea_limit'), isError: true });
  return (
    <>
      <ErrorText message={form.errorMessage} align="center" />
      <Button
        variant={isAtLimit ? 'tonal' : 'primary'}
        icon={Sparkles}
        label={label}
        isLoading={form.isSubmitting}
        onPress={isAtLimit ? showLimit : form.submitForm}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('generationsLeft', { count: generationsLeft })}
      </AppText>
    </>
  );
}
