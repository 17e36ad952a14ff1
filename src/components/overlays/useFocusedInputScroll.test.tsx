import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const FOOTER_HEIGHT = 100;
const INPUT_HEIGHT = 50;

/** Shrinks a scroll view to 300 points under an open keyboard, and returns its `scrollTo`. */
function shrinkScrollView(inputTop: number) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_: unknown, onSuccess: (...layout: number[]) => void) =>
      onSuccess(0, inputTop, 200, INPUT_HEIGHT),
  } as never);
  const scrollTo = jest.fn();
  const scrollProps = renderHook(() => useFocusedInputScroll(FOOTER_HEIGHT)).result.current;
  Object.assign(scrollProps.ref, { current: { scrollTo } });
  Object.assign(scrollProps.innerViewRef, { current: {} });
  scrollProps.onLayout?.({ nativeEvent: { layout: { height: 300 } } } as never);
  return scrollTo;
}

test('scrolls a covered input to 44 points above the footer', () => {
  expect(shrinkScrollView(400)).toHaveBeenCalledWith({ y: 294 });
});

test('does not scroll for an input that stays visible', () => {
  expect(shrinkScrollView(100)).not.toHaveBeenCalled();
});
