import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { type AnimatedCamera, panCamera, zoomCamera } from './useAnimatedCamera';

/** A fling continues for the distance that its release velocity covers in this time. */
const FLING_DURATION_S = 0.12;
const MIN_FLING_VELOCITY_DP_PER_S = 300;
const MAX_TAP_DISTANCE_DP = 20;

export function createMapGesture(
  { values, size, restartIdleTimer }: AnimatedCamera,
  onGestureStart: (() => void) | undefined,
): ComposedGesture {
  const handleStart = () => {
    'worklet';
    restartIdleTimer();
    if (onGestureStart) scheduleOnRN(onGestureStart);
  };
  const getFocalOffset = (x: number, y: number) => {
    'worklet';
    return { x: x - size.width / 2, y: y - size.height / 2 };
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .minDistance(4)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) => panCamera(values, changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => {
      restartIdleTimer();
      if (Math.hypot(velocityX, velocityY) < MIN_FLING_VELOCITY_DP_PER_S) return;
      panCamera(values, velocityX * FLING_DURATION_S, velocityY * FLING_DURATION_S, true);
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(handleStart)
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (scaleChange <= 0) return;
      zoomCamera(values, Math.log2(scaleChange), getFocalOffset(focalX, focalY));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_DP)
    .onStart(({ x, y }) => {
      handleStart();
      zoomCamera(values, 1, getFocalOffset(x, y), true);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
}
