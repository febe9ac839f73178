import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceAdapters } from '../device';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SystemDialog({ onConfirm, onDismiss, ...options }) {
  const { dateTimePicker } = useDeviceAdapters();
  const openDialog = useEffectEvent(() =>
    dateTimePicker.openDialog({ ...options, onConfirm, onDismiss }),
  );
  useEffect(() => {
    openDialog();
  }, [options.mode]);
  return null;
}

function PickerForm({ value: initialValue, onConfirm, ...options }) {
  const { t } = useTranslation();
  const { InlinePicker } = useDeviceAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <View style={styles.picker}>
        <InlinePicker {...options} value={value} onChange={setValue} />
      </View>
      <Button label={t('actions.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/**
 * Asks for a date or a time while it is mounted. It takes `mode` ('date' or 'time'), the Dates
 * `value`, `minimumDate` and `maximumDate`, `onConfirm(date)` and `onDismiss()`.
 */
export function DateTimePrompt({ title, onDismiss, ...props }) {
  const { dateTimePicker } = useDeviceAdapters();
  if (dateTimePicker.openDialog) return <SystemDialog {...props} onDismiss={onDismiss} />;
  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <PickerForm key={props.mode} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
