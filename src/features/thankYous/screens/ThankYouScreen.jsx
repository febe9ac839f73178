import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, IconButton, QueryStateView, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useThankYou } from '../api';
import { ThankYouDetails } from '../components/ThankYouDetails';
import { ThankYouSheet } from '../components/ThankYouSheet';
import { useThankYouWrites } from '../useThankYouWrites';

/** Takes the route parameter `thankYouId`. */
export function ThankYouScreen({ navigation, route }) {
  const { t } = useTranslation('thankYous');
  const user = useCurrentUser();
  const { thankYouId } = route.params;
  const { query, record: thankYou } = useThankYou(thankYouId);
  const { deleteThankYouWithUndo } = useThankYouWrites();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useMarkSeen({ itemId: thankYou?.id });

  if (!thankYou) {
    return (
      <ScreenLayout title={t('detail.title')} hasGlow>
        <QueryStateView query={query} />
      </ScreenLayout>
    );
  }

  function deleteThankYou() {
    navigation.goBack();
    deleteThankYouWithUndo(thankYou);
  }

  const isOwn = thankYou.fromUserId === user.id;
  return (
    <ScreenLayout
      title={t('detail.title')}
      hasGlow
      action={
        isOwn && <IconButton icon={Trash} label={t('detail.delete')} onPress={deleteThankYou} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('detail.showAll')}
            onPress={() => navigation.navigate('ThankYous')}
          />
          {!isOwn && <Button label={t('detail.sendBack')} onPress={() => setIsSheetOpen(true)} />}
        </ButtonRow>
      }
    >
      <ThankYouDetails key={thankYou.id} thankYou={thankYou} />
      <ThankYouSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScreenLayout>
  );
}
