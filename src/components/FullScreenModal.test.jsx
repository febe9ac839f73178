import { render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, Text } from 'react-native';
import { FullScreenModal, ModalHost } from './FullScreenModal';

jest.useFakeTimers();

function ScreenWithModal({ visible }) {
  return (
    <ModalHost>
      <Text>Screen</Text>
      <FullScreenModal visible={visible}>
        <Text>Modal</Text>
      </FullScreenModal>
    </ModalHost>
  );
}

test('the view around the content fills the window', () => {
  render(<ScreenWithModal visible />);
  const expectedStyle = Platform.select({ ios: { flex: 1 }, android: { height: '100%' } });
  expect(screen.getByTestId('modal-surface')).toHaveStyle(expectedStyle);
});

test('opening dismisses the keyboard', () => {
  render(<ScreenWithModal visible={false} />);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  screen.rerender(<ScreenWithModal visible />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a screen reader cannot reach the screen behind an open modal', () => {
  render(<ScreenWithModal visible />);
  expect(screen.queryByText('Screen')).toBeNull();
});

test('a screen reader reaches the screen again after the modal closes', () => {
  render(<ScreenWithModal visible />);
  screen.rerender(<ScreenWithModal visible={false} />);
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
