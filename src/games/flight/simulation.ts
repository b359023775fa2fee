/**
 * The flight game's 60 Hz integer simulation.
 *
 * server/treeward/games/flight/simulation.py is the same simulation; test/flight-vectors.json pins the two
 * together. Routes are in world units, with y pointing down. The bird's state is in subunits.
 */
import type { SetupOf } from '../frame/types';

export type FlightRoute = SetupOf<'flight'>;
export type Gate = FlightRoute['gates'][number];

export const TICKS_PER_SECOND = 60;
export const MAX_TICK_COUNT = 120 * TICKS_PER_SECOND;
export const SUBUNITS_PER_UNIT = 100;

const CEILING_Y = 70;
export const GROUND_Y = 756;
const START_Y = 480;
const BIRD_RADIUS = 14;
const ACORN_REACH = 36;
const OBSTACLE_MAX_HALF_WIDTH = 34;
const OBSTACLE_DEPTH_PER_HALF_WIDTH = 3;

// Subunits per tick; GRAVITY is per tick squared.
const START_SPEED = 230;
const SPEED_INCREASE = 140;
export const FLAP_VELOCITY = -660;
export const MAX_FALL_VELOCITY = 800;
const GRAVITY = 33;

export interface FlightState {
  tick: number;
  x: number;
  y: number;
  velocity: number;
  hasFlapped: boolean;
  hasCollided: boolean;
  acornCount: number;
  nextAcornIndex: number;
  nextGateIndex: number;
}

export const INITIAL_FLIGHT_STATE: FlightState = {
  tick: 0,
  x: 0,
  y: START_Y * SUBUNITS_PER_UNIT,
  velocity: 0,
  hasFlapped: false,
  hasCollided: false,
  acornCount: 0,
  nextAcornIndex: 0,
  nextGateIndex: 0,
};

export function isFlightFinished(state: FlightState): boolean {
  'worklet';
  return state.hasCollided || state.tick >= MAX_TICK_COUNT;
}

/** An obstacle is a cone that widens from its tip to OBSTACLE_MAX_HALF_WIDTH. */
function isTouchingGate(x: number, y: number, gate: Gate): boolean {
  'worklet';
  const treeDepth = gate.treeTipY === null ? 0 : y + BIRD_RADIUS - gate.treeTipY;
  const branchDepth = gate.branchTipY === null ? 0 : gate.branchTipY - (y - BIRD_RADIUS);
  const depth = Math.max(treeDepth, branchDepth);
  const halfWidth = Math.min(
    Math.floor(depth / OBSTACLE_DEPTH_PER_HALF_WIDTH),
    OBSTACLE_MAX_HALF_WIDTH,
  );
  return depth > 0 && Math.abs(x - gate.x) < halfWidth + BIRD_RADIUS;
}

/** Returns the state one tick after `previous`. Gravity applies from the first flap. */
export function advanceTick(
  previous: FlightState,
  route: FlightRoute,
  isFlapping: boolean,
): FlightState {
  'worklet';
  const state = { ...previous };
  if (isFlapping) {
    state.hasFlapped = true;
    state.velocity = FLAP_VELOCITY;
  } else if (state.hasFlapped) {
    state.velocity = Math.min(state.velocity + GRAVITY, MAX_FALL_VELOCITY);
  }
  state.x += START_SPEED + Math.floor((SPEED_INCREASE * state.tick) / MAX_TICK_COUNT);
  state.y = Math.max(state.y + state.velocity, CEILING_Y * SUBUNITS_PER_UNIT);
  state.tick += 1;

  const x = Math.floor(state.x / SUBUNITS_PER_UNIT);
  const y = Math.floor(state.y / SUBUNITS_PER_UNIT);
  const acorn = route.acorns[state.nextAcornIndex];
  if (acorn) {
    const isCollected = (x - acorn.x) ** 2 + (y - acorn.y) ** 2 <= ACORN_REACH ** 2;
    if (isCollected) state.acornCount += 1;
    if (isCollected || x > acorn.x + ACORN_REACH) state.nextAcornIndex += 1;
  }

  state.hasCollided = y + BIRD_RADIUS >= GROUND_Y;
  const gate = route.gates[state.nextGateIndex];
  if (gate) {
    if (isTouchingGate(x, y, gate)) state.hasCollided = true;
    if (x > gate.x + OBSTACLE_MAX_HALF_WIDTH + BIRD_RADIUS) state.nextGateIndex += 1;
  }
  return state;
}
