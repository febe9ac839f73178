import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OfflineNotice,
  RecordList,
  ScreenLayout,
  SoloPrompt,
  StateMessage,
} from '../../../components';
import { getPartnerName, useCurrentUser } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useThankYous } from '../api';
import { EnvelopeIllustration } from '../components/EnvelopeIllustration';
import { ThankYouCard } from '../components/ThankYouCard';
import { ThankYouSheet } from '../components/ThankYouSheet';

export function ThankYousScreen() {
  const { t } = useTranslation('thankYous');
  const user = useCurrentUser();
  const { query, thankYous } = useThankYous();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useMarkSeen({ kinds: query.data ? ['thank_you'] : [] });

  if (!user.partner) {
    // While solo, `thankYous` holds only those that failed to sync.
    return (
      <ScreenLayout title={t('title')} hasGlow>
        <SoloPrompt illustration={<EnvelopeIllustration />} message={t('soloMessage')} />
        {thankYous.map((thankYou) => (
          <ThankYouCard key={thankYou.id} thankYou={thankYou} />
        ))}
      </ScreenLayout>
    );
  }

  const name = getPartnerName(user);
  const thankAction = {
    label: t('thank', { name }),
    icon: HandHeart,
    onPress: () => setIsSheetOpen(true),
  };
  const header = (
    <>
      <StateMessage
        illustration={<EnvelopeIllustration width={150} />}
        title={t('list.heading')}
        message={t('list.hint')}
        action={{ ...thankAction, size: 'medium' }}
      />
      <OfflineNotice />
    </>
  );

  return (
    <ScreenLayout title={t('title')} hasGlow isScrollable={false}>
      <RecordList
        query={query}
        records={thankYous}
        renderRecord={(thankYou) => (
          <ThankYouCard thankYou={thankYou} onOpenForm={thankAction.onPress} />
        )}
        header={thankYous.length > 0 && header}
        emptyView={
          <StateMessage
            illustration={<EnvelopeIllustration />}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', { name })}
            action={thankAction}
          />
        }
      />
      <ThankYouSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScreenLayout>
  );
}
