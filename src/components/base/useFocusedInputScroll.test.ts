import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { INPUT_BOTTOM_MARGIN, useFocusedInputScroll } from './useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;

/** Opens the keyboard for an input at `inputY`, and returns the scroll view's `scrollTo`. */
function openKeyboard(inputY: number, inputHeight: number) {
  const scrollTo = jest.fn();
  const { ref, innerViewRef, onLayout } = renderHook(useFocusedInputScroll).result.current;
  Object.assign(ref, { current: { scrollTo } });
  Object.assign(innerViewRef, { current: {} });
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } } as never);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, inputY, 300, inputHeight),
  } as never);

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls to an input that the keyboard covers', () => {
  const y = 700 + 84 + INPUT_BOTTOM_MARGIN - VIEWPORT_HEIGHT;
  expect(openKeyboard(700, 84)).toHaveBeenCalledWith({ y });
});

it('does not scroll for an input that is in view', () => {
  expect(openKeyboard(40, 84)).not.toHaveBeenCalled();
});

it('shows the top of an input that is taller than the viewport', () => {
  expect(openKeyboard(700, 400)).toHaveBeenCalledWith({ y: 700 });
});
