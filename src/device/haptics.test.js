import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test('success uses the system’s success pattern', () => {
  haptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
