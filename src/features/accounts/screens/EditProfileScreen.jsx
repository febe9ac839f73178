import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { ProfileForm } from '../components/ProfileForm';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const showSnackbar = useSnackbar();

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar({ message: t('profile.saved') });
  }

  return (
    <ProfileForm
      title={t('profile.title')}
      submitLabel={t('common:actions.save')}
      onSaved={closeScreen}
    />
  );
}
