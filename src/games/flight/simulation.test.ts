import vectors from '@test/flight-vectors.json';

import { advanceFrame, getBirdPosition, getFlightPlay, INITIAL_FLIGHT_LOOP } from './frameLoop';
import {
  advanceTick,
  type FlightRoute,
  INITIAL_FLIGHT_STATE,
  isFlightFinished,
} from './simulation';

const route: FlightRoute = { ...vectors.route, game: 'flight' };

function replayFlight(flapTicks: number[]) {
  const flaps = new Set(flapTicks);
  let state = INITIAL_FLIGHT_STATE;
  while (!isFlightFinished(state)) state = advanceTick(state, route, flaps.has(state.tick));
  return state;
}

/** Taps in the first frame at or after each of `flapTicks`. */
function playFrames(flapTicks: number[], getFrameMs: (frameIndex: number) => number) {
  let loop = INITIAL_FLIGHT_LOOP;
  for (let frameIndex = 0; !isFlightFinished(loop.state); frameIndex += 1) {
    const isFlapPending = loop.state.tick >= (flapTicks[loop.flapTicks.length] ?? Infinity);
    loop = advanceFrame({ ...loop, isFlapPending }, route, getFrameMs(frameIndex));
  }
  return loop;
}

const fullFlight = vectors.flights.find(({ name }) => name === 'the whole route')!;

describe('flight simulation', () => {
  it.each(vectors.flights)('agrees with the server on: $name', ({ flapTicks, expected }) => {
    expect(replayFlight(flapTicks)).toMatchObject(expected);
  });
});

describe('frame loop', () => {
  it.each([30, 60, 90, 120, 144])('reaches the same outcome at %i frames per second', (rate) => {
    // The excess keeps floating-point error from deferring a tick to the next frame.
    const loop = playFrames(fullFlight.flapTicks, () => 1000 / rate + 1e-9);
    expect(loop.state).toMatchObject(fullFlight.expected);
  });

  it('records a play that replays to the same state when frames are irregular', () => {
    const loop = playFrames(fullFlight.flapTicks, (index) => [4, 17, 33, 9, 61, 16][index % 6]!);
    expect(replayFlight(getFlightPlay(loop).flapTicks)).toEqual(loop.state);
  });

  it('simulates at most 100 ms after a stall', () => {
    expect(advanceFrame(INITIAL_FLIGHT_LOOP, route, 5000).state.tick).toBeLessThanOrEqual(6);
  });

  it('keeps a flap pending until a tick consumes it', () => {
    const loop = advanceFrame({ ...INITIAL_FLIGHT_LOOP, isFlapPending: true }, route, 5);
    expect(advanceFrame(loop, route, 30).flapTicks).toEqual([0]);
  });

  it('moves the bird between two ticks', () => {
    const loop = advanceFrame(INITIAL_FLIGHT_LOOP, route, 18);
    const laterLoop = advanceFrame(loop, route, 5);
    expect(laterLoop.state).toBe(loop.state);
    expect(getBirdPosition(laterLoop).x).toBeGreaterThan(getBirdPosition(loop).x);
  });

  it('lists each collected acorn once', () => {
    const { collectedAcornIndexes } = playFrames(fullFlight.flapTicks, () => 1000 / 120);
    expect(new Set(collectedAcornIndexes).size).toBe(fullFlight.expected.acornCount);
  });
});
