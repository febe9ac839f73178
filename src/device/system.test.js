import { Appearance, BackHandler } from 'react-native';
import { system } from './system';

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
