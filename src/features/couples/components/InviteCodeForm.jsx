import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenLayout, TextField } from '../../../components';
import { INVITE_CODE_LENGTH, isInviteCode, normalizeInviteCode } from '../inviteCodes';
import { KeyIllustration } from './illustrations';
import { PairingIntro } from './PairingIntro';

/** A screen that takes a code or a pasted link as `text`. `onSubmit` gets a well-formed code. */
export function InviteCodeForm({
  text,
  onChange,
  error,
  submitLabel,
  isLoading,
  onSubmit,
  children,
}) {
  const { t } = useTranslation('couples', { keyPrefix: 'code' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const code = normalizeInviteCode(text);
  const isMalformed = !isInviteCode(code) && (wasSubmitted || code.length >= INVITE_CODE_LENGTH);

  function submitCode() {
    setWasSubmitted(true);
    if (isInviteCode(code) && !isLoading) onSubmit(code);
  }

  return (
    <ScreenLayout
      hasGlow
      footer={
        <Button label={submitLabel ?? t('continue')} isLoading={isLoading} onPress={submitCode} />
      }
    >
      <PairingIntro
        illustration={<KeyIllustration />}
        title={t('title')}
        message={t('message')}
        fillsSpace={false}
      />
      <TextField
        label={t('label')}
        icon={Ticket}
        textVariant="title"
        value={text}
        onChange={onChange}
        error={isMalformed ? t('malformed') : error}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      {children}
    </ScreenLayout>
  );
}
