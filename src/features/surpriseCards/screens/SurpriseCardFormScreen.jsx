import { randomUUID } from 'expo-crypto';
import Stamp from 'lucide-react-native/icons/stamp';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SurpriseCardsCreateBody,
  surpriseCardsCreateBodyContentMax,
  surpriseCardsCreateBodyDesignDefault,
} from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  ErrorText,
  ScreenLayout,
  TextField,
  useIsKeyboardVisible,
  useIsShortScreen,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useSchemaForm } from '../../../forms';
import { useCoupleKey, useCurrentUser } from '../../../session';
import { useSendCard } from '../api';
import { CardFace } from '../components/CardFace';
import { CardsSoloPrompt } from '../components/CardsSoloPrompt';
import { DesignPicker } from '../components/DesignPicker';

const FORM_SCHEMA = SurpriseCardsCreateBody.pick({ content: true, design: true });

export function SurpriseCardFormScreen({ navigation }) {
  const { t } = useTranslation('surpriseCards');
  const { coupleId, displayName, partner } = useCurrentUser();
  const { haptics } = useDeviceAdapters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsShortScreen() || isKeyboardVisible;
  const sendCard = useSendCard();
  const lastAttempt = useRef(null);
  const form = useSchemaForm({
    schema: FORM_SCHEMA,
    defaultValues: { content: '', design: surpriseCardsCreateBodyDesignDefault },
    draftKey: useCoupleKey('surpriseCards.draft'),
    async onSubmit(values) {
      // A retry reuses its id. Edited text needs a new one, since a failed attempt may be stored.
      if (lastAttempt.current?.content !== values.content) {
        lastAttempt.current = { id: randomUUID(), content: values.content };
      }
      await sendCard.mutateAsync({ id: lastAttempt.current.id, coupleId, ...values });
      haptics.playSuccess();
      if (navigation.isFocused()) navigation.navigate('Connect', { tab: 'cards' });
    },
  });

  if (!partner) {
    return (
      <ScreenLayout title={t('write')}>
        <CardsSoloPrompt />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      <ErrorText message={form.errorMessage} align="center" />
      <Button
        icon={Stamp}
        label={t('form.send')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <ScreenLayout title={t('write')} hasGlow footer={footer}>
      <CardFace design={form.values.design} senderName={displayName} isCompact={isCompact}>
        <TextField
          label={t('form.contentLabel')}
          placeholder={t('form.placeholder')}
          textVariant="note"
          multiline
          characterLimit={surpriseCardsCreateBodyContentMax}
          {...form.getFieldProps('content')}
        />
      </CardFace>
      <DesignPicker {...form.getFieldProps('design')} />
      <AppText variant="detail" color="secondaryText" align="center">
        {t('form.hint')}
      </AppText>
    </ScreenLayout>
  );
}
