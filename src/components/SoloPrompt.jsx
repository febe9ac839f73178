import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { CoupleIllustration } from './illustrations';
import { StateMessage } from './StateMessage';

/** Replaces a feature that needs a partner. It takes StateMessage's props. */
export function SoloPrompt(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      illustration={<CoupleIllustration />}
      title={t('states.soloTitle')}
      action={{
        label: t('states.soloAction'),
        icon: UserPlus,
        onPress: () => navigation.navigate('Pair'),
      }}
      {...props}
    />
  );
}
