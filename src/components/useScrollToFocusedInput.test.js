import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

function buildElement({ top, height }) {
  return { getBoundingClientRect: () => ({ top, height, bottom: top + height }) };
}

/** The viewport spans 100 to 400 in the window, and its content is scrolled by 50. */
function focusInput({ top, isInScrollView = true }) {
  const input = buildElement({ top, height: 48 });
  const content = { ...buildElement({ top: 50, height: 900 }), contains: () => isInScrollView };
  const scrollView = {
    ...buildElement({ top: 100, height: 300 }),
    getInnerViewRef: () => content,
    scrollTo: jest.fn(),
  };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput({ current: scrollView }));
  return scrollView;
}

test('an input behind the keyboard is scrolled into view, with a margin below it', () => {
  expect(focusInput({ top: 520 }).scrollTo).toHaveBeenCalledWith({ y: 250 });
});

test('a visible input causes no scrolling', () => {
  expect(focusInput({ top: 200 }).scrollTo).not.toHaveBeenCalled();
});

test('an input in another view causes no scrolling', () => {
  expect(focusInput({ top: 520, isInScrollView: false }).scrollTo).not.toHaveBeenCalled();
});
