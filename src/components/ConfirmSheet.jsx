import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an irreversible action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  onConfirm,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
