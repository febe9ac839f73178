import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Sheet, StateMessage } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { EnvelopeIllustration } from './EnvelopeIllustration';
import { ThankYouForm } from './ThankYouForm';

/** The form and its queries are mounted only while the sheet is open. */
export function ThankYouSheet({ isOpen, onClose }) {
  const { t } = useTranslation('thankYous');
  const navigation = useNavigation();
  const { partner } = useCurrentUser();
  const name = usePartnerName();

  function openPairScreen() {
    onClose();
    navigation.navigate('Pair');
  }

  const title = partner ? t('thank', { name }) : t('sheet.soloTitle');
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {partner ? (
        <ThankYouForm onSent={onClose} />
      ) : (
        <StateMessage
          illustration={<EnvelopeIllustration />}
          title={t('common:states.soloTitle')}
          message={t('soloMessage')}
          action={{ label: t('common:states.soloAction'), icon: UserPlus, onPress: openPairScreen }}
        />
      )}
    </Sheet>
  );
}
