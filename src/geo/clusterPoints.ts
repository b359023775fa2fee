import type { Coordinate } from './coordinate';
import {
  getWorldSize,
  getWrappedDeltaX,
  projectCoordinate,
  unprojectPoint,
  type WorldPoint,
} from './webMercator';

export interface WeightedPoint extends Coordinate {
  id: string;
  weight: number;
}

export interface PointGroup<Point> {
  /** The ID of the group's first member. */
  id: string;
  /** Weighted centroid of the members. */
  coordinate: Coordinate;
  weight: number;
  members: Point[];
}

interface Accumulator<Point> extends WorldPoint {
  id: string;
  weight: number;
  members: Point[];
}

/**
 * Groups the points that would overlap at `zoom`, in O(points x groups). Every point is in
 * exactly one group, and the result does not depend on the order of `points`.
 */
export function clusterPoints<Point extends WeightedPoint>(
  points: readonly Point[],
  zoom: number,
  radiusDp: number,
): PointGroup<Point>[] {
  const radius = radiusDp / getWorldSize(zoom);
  const groups: Accumulator<Point>[] = [];

  for (const point of [...points].sort((first, second) => (first.id < second.id ? -1 : 1))) {
    const { x, y } = projectCoordinate(point);
    const group = groups.find(
      (candidate) => Math.hypot(getWrappedDeltaX(candidate.x, x), y - candidate.y) < radius,
    );
    if (!group) {
      groups.push({ id: point.id, x, y, weight: point.weight, members: [point] });
      continue;
    }
    group.members.push(point);
    group.weight += point.weight;
    group.x += (getWrappedDeltaX(group.x, x) * point.weight) / group.weight;
    group.y += ((y - group.y) * point.weight) / group.weight;
  }

  return groups.map(({ x, y, ...group }) => ({ ...group, coordinate: unprojectPoint({ x, y }) }));
}
