import { useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

/** Also reveals the character counter and the error below the input. */
export const INPUT_BOTTOM_MARGIN = 56;

/**
 * Returns the props of a `ScrollView` that the keyboard shortens, so that the focused input stays
 * in view. iOS does that by itself only for a single-line input.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The measurement has no result for an input outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, inputY, _width, inputHeight) => {
          const { offsetY, height } = viewportRef.current;
          const y = Math.min(inputY, inputY + inputHeight + INPUT_BOTTOM_MARGIN - height);
          if (y > offsetY) scrollRef.current?.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
