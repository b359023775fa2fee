import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_SAFE_HEIGHT = 725;

/** A timed game cannot scroll, so its text grows less than the system's font scale asks. */
export const MAX_GAME_FONT_SCALE = 1.25;

export function useIsCompact(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_REGULAR_SAFE_HEIGHT;
}

/** The size is zero until the view that receives `onLayout` has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}
