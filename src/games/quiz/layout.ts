import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 720;

/** A timed game cannot scroll, so its text grows less than the system's font scale asks. */
export const MAX_GAME_FONT_SCALE = 1.25;

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** The size is zero until the view that receives `onLayout` has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}
