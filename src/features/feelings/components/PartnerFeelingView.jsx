import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ScreenLayout, Sheet, useHasLargeText } from '../../../components';
import { usePartnerName } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { FeelingDetails } from './FeelingDetails';
import { QuickReplies } from './QuickReplies';
import { ReplyForm } from './ReplyForm';

export function PartnerFeelingView({ feeling }) {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const name = usePartnerName();
  const glowColor = useEmotionGlow(feeling.emotion);
  // Large replies in a fixed footer would cover the feeling itself.
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  const actions = feeling.reply ? (
    <ButtonRow>
      <Button variant="tonal" icon={PenLine} label={t('reply.edit')} onPress={openSheet} />
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </ButtonRow>
  ) : (
    <QuickReplies feeling={feeling} onWriteOwn={openSheet} />
  );

  return (
    <ScreenLayout
      title={t('detail.partnerTitle', { name })}
      glowColor={glowColor}
      footer={!hasLargeText && actions}
    >
      <FeelingDetails feeling={feeling} />
      {hasLargeText && actions}
      <Sheet title={t('reply.sheetTitle', { name })} isOpen={isSheetOpen} onClose={closeSheet}>
        <ReplyForm feeling={feeling} onSent={closeSheet} />
      </Sheet>
    </ScreenLayout>
  );
}
