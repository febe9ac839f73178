import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authSignupCreateBodyPasswordMin } from '../../../api/generated/schemas';
import { IconButton, TextField } from '../../../components';

export function EmailField(props) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('fields.email')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS offers saved passwords only for a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

/** With `isNew`, the field states the length rule and password managers offer to generate one. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation('accounts');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('fields.password')}
      icon={LockKeyhole}
      hint={isNew && t('fields.passwordHint', { minimum: authSignupCreateBodyPasswordMin })}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          color="secondaryText"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
