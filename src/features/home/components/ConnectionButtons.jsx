import { useNavigation } from '@react-navigation/native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components';
import { usePartnerName } from '../../../session';
import { ThankYouSheet } from '../../thankYous';

export function ConnectionButtons() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const [isThankYouOpen, setIsThankYouOpen] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          size="medium"
          icon={Smile}
          label={t('shareFeeling')}
          onPress={() => navigation.navigate('ExpressFeeling')}
        />
        <Button
          variant="tonal"
          size="medium"
          icon={HandHeart}
          label={t('thank', { name: partnerName })}
          onPress={() => setIsThankYouOpen(true)}
        />
      </ButtonRow>
      <ThankYouSheet isOpen={isThankYouOpen} onClose={() => setIsThankYouOpen(false)} />
    </>
  );
}
