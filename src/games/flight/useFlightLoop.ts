import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceFrame, type FlightLoop, INITIAL_FLIGHT_LOOP } from './frameLoop';
import {
  type FlightRoute,
  type FlightState,
  isFlightFinished,
  MAX_TICK_COUNT,
  TICKS_PER_SECOND,
} from './simulation';

/** The part of the flight that React shows. It changes a few times a second at most. */
export interface FlightStatus {
  acornCount: number;
  remainingSeconds: number;
  hasFlapped: boolean;
  hasCollided: boolean;
  isFinished: boolean;
}

function getStatus(state: FlightState): FlightStatus {
  'worklet';
  return {
    acornCount: state.acornCount,
    remainingSeconds: Math.ceil((MAX_TICK_COUNT - state.tick) / TICKS_PER_SECOND),
    hasFlapped: state.hasFlapped,
    hasCollided: state.hasCollided,
    isFinished: isFlightFinished(state),
  };
}

function isSameStatus(first: FlightStatus, second: FlightStatus): boolean {
  'worklet';
  return (
    first.acornCount === second.acornCount &&
    first.remainingSeconds === second.remainingSeconds &&
    first.hasFlapped === second.hasFlapped &&
    first.isFinished === second.isFinished
  );
}

interface FlightControls {
  loop: SharedValue<FlightLoop>;
  status: FlightStatus;
  /** A worklet. The flap takes effect on the next tick. */
  requestFlap: () => void;
}

/** Runs the simulation on the UI thread while `isRunning`. */
export function useFlightLoop(route: FlightRoute, isRunning: boolean): FlightControls {
  const loop = useSharedValue(INITIAL_FLIGHT_LOOP);
  const [status, setStatus] = useState(() => getStatus(INITIAL_FLIGHT_LOOP.state));
  const isActive = isRunning && !status.isFinished;

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const previous = loop.get();
      const next = advanceFrame(previous, route, timeSincePreviousFrame ?? 0);
      loop.set(next);
      const nextStatus = getStatus(next.state);
      if (!isSameStatus(nextStatus, getStatus(previous.state))) scheduleOnRN(setStatus, nextStatus);
    },
    [loop, route],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  // A gesture receives a new callback only after the next paint, which would lose the first tap.
  const acceptsFlaps = useSharedValue(isActive);
  useLayoutEffect(() => acceptsFlaps.set(isActive), [acceptsFlaps, isActive]);
  const requestFlap = useCallback(() => {
    'worklet';
    if (acceptsFlaps.get()) loop.set({ ...loop.get(), isFlapPending: true });
  }, [acceptsFlaps, loop]);

  return { loop, status, requestFlap };
}
