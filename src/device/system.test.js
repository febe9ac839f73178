import { Appearance } from 'react-native';
import { system } from './system';

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
