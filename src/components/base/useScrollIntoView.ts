import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves part of the previous item visible, as a sign that the row scrolls. */
const LEADING_OFFSET = 72;

export type RevealItem = (event: LayoutChangeEvent) => void;

/** For a horizontal row: pass `revealItem` as `onLayout` of the item that is selected at first. */
export function useScrollIntoView() {
  const scrollRef = useRef<ScrollView>(null);
  const revealItem: RevealItem = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - LEADING_OFFSET), animated: false });
  return { scrollRef, revealItem };
}
