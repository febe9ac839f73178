import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openNativePicker = Platform.select({
  ios(onPick) {
    render(<dateTimePicker.InlinePicker mode="date" value={new Date()} onChange={onPick} />);
    return NativeDateTimePicker.mock.lastCall[0];
  },
  android(onPick) {
    dateTimePicker.openDialog({ mode: 'date', value: new Date(), onConfirm: onPick });
    return DateTimePickerAndroid.open.mock.lastCall[0];
  },
});

test('the picked date reaches the caller without the native event', () => {
  const [onPick, pickedDate] = [jest.fn(), new Date(2027, 0, 5)];
  openNativePicker(onPick).onValueChange({ nativeEvent: {} }, pickedDate);
  expect(onPick).toHaveBeenCalledWith(pickedDate);
});
