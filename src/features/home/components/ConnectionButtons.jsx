import { useNavigation } from '@react-navigation/native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Smile from 'lucide-react-native/icons/smile';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, IconTile, ListRow } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { ThankYouSheet } from '../../thankYous';

/** Share a feeling and Thank, or the invitation while solo. */
export function ConnectionButtons() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const [isThankYouOpen, setIsThankYouOpen] = useState(false);

  if (!partner) {
    return (
      <Card isList onPress={() => navigation.navigate('Pair')}>
        <ListRow
          leading={<IconTile icon={UserPlus} tone="partner" />}
          title={t('common:states.soloAction')}
          subtitle={t('inviteHint')}
          hasChevron
        />
      </Card>
    );
  }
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
