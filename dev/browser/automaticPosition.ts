import axios from 'axios';

import { getDistanceMetres, type Coordinate } from '@/geo/coordinate';
import type { TokenStore, Transport } from '@/services';

import town from '../map/town.json';
import { previewConfig } from './previewConfig';

const METRES_PER_DEGREE = 111_320;
const CLEARANCE_METRES = 20;
const STEP_METRES = 15;
const MAX_CANDIDATE_COUNT = 40;

export interface AutomaticPosition {
  /** Null during a move, so that a quick capture cannot take the previous position. */
  getPosition(): Coordinate | null;
  /** Moves to a position near the town centre with no stored or queued tree close by. */
  moveToClearPosition(): Promise<void>;
}

function getRandomPosition(distanceMetres: number): Coordinate {
  const bearing = Math.random() * 2 * Math.PI;
  const distanceDegrees = distanceMetres / METRES_PER_DEGREE;
  const { lat, lng } = town.centre;
  return {
    lat: lat + distanceDegrees * Math.cos(bearing),
    lng: lng + (distanceDegrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180),
  };
}

/** `transport` must bypass the simulated faults, so that this also works in airplane mode. */
export function createAutomaticPosition(
  transport: Transport,
  tokenStore: TokenStore,
): AutomaticPosition {
  let position: Coordinate | null = town.centre;
  const visitedPositions: Coordinate[] = [];

  async function hasTreeNearby(candidate: Coordinate): Promise<boolean> {
    const isVisited = visitedPositions.some(
      (visited) => getDistanceMetres(visited, candidate) < CLEARANCE_METRES,
    );
    if (isVisited) return true;
    try {
      const response = await axios.get<{ items: unknown[] }>('/trees/nearby', {
        adapter: transport.httpAdapter,
        baseURL: previewConfig.apiUrl,
        headers: { Authorization: `Bearer ${await tokenStore.getToken()}` },
        params: candidate,
        timeout: 3000,
      });
      return response.data.items.length > 0;
    } catch {
      // The camera must also open while the server is stopped.
      return false;
    }
  }

  return {
    getPosition: () => position,
    async moveToClearPosition() {
      position = null;
      let candidate = town.centre;
      for (let candidateIndex = 0; candidateIndex < MAX_CANDIDATE_COUNT; candidateIndex += 1) {
        candidate = getRandomPosition((2 + candidateIndex + 4 * Math.random()) * STEP_METRES);
        if (!(await hasTreeNearby(candidate))) break;
      }
      position = candidate;
      visitedPositions.push(candidate);
    },
  };
}
