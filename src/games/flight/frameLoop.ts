/** Converts frames of any duration into fixed ticks, and records what the server replays. */
import type { PlayOf } from '../frame/types';
import {
  advanceTick,
  type FlightRoute,
  type FlightState,
  INITIAL_FLIGHT_STATE,
  isFlightFinished,
  SUBUNITS_PER_UNIT,
  TICKS_PER_SECOND,
} from './simulation';

const TICK_MS = 1000 / TICKS_PER_SECOND;
/** After a longer stall the game slows down instead of jumping into an obstacle. */
const MAX_FRAME_MS = 100;

export interface FlightLoop {
  state: FlightState;
  previousState: FlightState;
  /** Elapsed time that no tick has consumed yet. */
  remainderMs: number;
  isFlapPending: boolean;
  flapTicks: number[];
  collectedAcornIndexes: number[];
}

export const INITIAL_FLIGHT_LOOP: FlightLoop = {
  state: INITIAL_FLIGHT_STATE,
  previousState: INITIAL_FLIGHT_STATE,
  remainderMs: 0,
  isFlapPending: false,
  flapTicks: [],
  collectedAcornIndexes: [],
};

export function advanceFrame(
  previous: FlightLoop,
  route: FlightRoute,
  frameMs: number,
): FlightLoop {
  'worklet';
  const loop = { ...previous, remainderMs: previous.remainderMs + Math.min(frameMs, MAX_FRAME_MS) };
  while (loop.remainderMs >= TICK_MS && !isFlightFinished(loop.state)) {
    const { state } = loop;
    if (loop.isFlapPending) loop.flapTicks = [...loop.flapTicks, state.tick];
    loop.previousState = state;
    loop.state = advanceTick(state, route, loop.isFlapPending);
    if (loop.state.acornCount > state.acornCount) {
      loop.collectedAcornIndexes = [...loop.collectedAcornIndexes, state.nextAcornIndex];
    }
    loop.isFlapPending = false;
    loop.remainderMs -= TICK_MS;
  }
  return loop;
}

/** The bird's position in world units, interpolated so that motion is even at any frame rate. */
export function getBirdPosition({ state, previousState, remainderMs }: FlightLoop): {
  x: number;
  y: number;
} {
  'worklet';
  const fraction = isFlightFinished(state) ? 1 : remainderMs / TICK_MS;
  return {
    x: (previousState.x + (state.x - previousState.x) * fraction) / SUBUNITS_PER_UNIT,
    y: (previousState.y + (state.y - previousState.y) * fraction) / SUBUNITS_PER_UNIT,
  };
}

export function getFlightPlay({ flapTicks, state }: FlightLoop): PlayOf<'flight'> {
  return { game: 'flight', flapTicks: [...flapTicks], endTick: state.tick };
}
