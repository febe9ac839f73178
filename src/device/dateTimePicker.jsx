import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useAppTheme } from '../theme';

function InlinePicker({ mode, onChange, ...range }) {
  const { colors, dark } = useAppTheme();
  return (
    <NativeDateTimePicker
      {...range}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openDialog({ onConfirm, onDismiss, ...options }) {
  DateTimePickerAndroid.open({
    ...options,
    onValueChange: (_event, date) => onConfirm(date),
    onDismiss,
  });
}

/** Android picks in a system dialog; iOS provides a view that the app shows in a sheet. */
export const dateTimePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
