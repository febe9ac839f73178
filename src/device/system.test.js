import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, BackHandler, Platform } from 'react-native';
import { system } from './system';

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn(async () => {}) }));

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('an intercepted back key does not reach the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  system.interceptBackKey(onPress);

  const [, handleBackKey] = addEventListener.mock.lastCall;
  expect(handleBackKey()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hiding the recents preview prevents screen capture only on Android', () => {
  system.hideRecentsPreview();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
