import fc from 'fast-check';

import {
  containsCoordinate,
  getBoundingBox,
  getCameraForFix,
  type MapViewport,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  STREET_ZOOM,
} from './viewport';
import { getMetresPerDp, getWorldSize, projectCoordinate, unprojectPoint } from './webMercator';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const PHONE = { width: 390, height: 844 };

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
// Mapbox reports longitudes beyond 180 degrees after a pan across the antimeridian.
const viewports = fc.record({
  center: fc.record({ lat: createRange(-85, 85), lng: createRange(-720, 720) }),
  zoom: createRange(MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM),
  width: fc.integer({ min: 100, max: 1400 }),
  height: fc.integer({ min: 100, max: 1400 }),
});

function getCoordinateInView(viewport: MapViewport, fractionX: number, fractionY: number) {
  const { x, y } = projectCoordinate(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectPoint({
    x: x + (fractionX * viewport.width) / worldSize,
    y: y + (fractionY * viewport.height) / worldSize,
  });
}

describe('getBoundingBox', () => {
  it('stays within the valid ranges for any viewport', () => {
    fc.assert(
      fc.property(viewports, (viewport) => {
        const [west, south, east, north] = getBoundingBox(viewport);
        expect(Math.max(Math.abs(west), Math.abs(east))).toBeLessThanOrEqual(180);
        expect(south).toBeGreaterThanOrEqual(-90);
        expect(north).toBeLessThanOrEqual(90);
        expect(south).toBeLessThan(north);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('contains every point of any viewport', () => {
    const fractions = createRange(-0.499, 0.499);
    fc.assert(
      fc.property(viewports, fractions, fractions, (viewport, fractionX, fractionY) =>
        containsCoordinate(
          getBoundingBox(viewport),
          getCoordinateInView(viewport, fractionX, fractionY),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('excludes the points beyond each edge of any viewport that is zoomed in', () => {
    const outsideFractions = fc.constantFrom<[number, number]>(
      [-0.6, 0],
      [0.6, 0],
      [0, -0.6],
      [0, 0.6],
    );
    fc.assert(
      fc.property(viewports, createRange(12, 18), outsideFractions, (base, zoom, [x, y]) => {
        const viewport = { ...base, zoom };
        return !containsCoordinate(getBoundingBox(viewport), getCoordinateInView(viewport, x, y));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has west greater than east across the antimeridian', () => {
    const [west, , east] = getBoundingBox({ ...PHONE, center: { lat: -17, lng: 180 }, zoom: 8 });

    expect(west).toBeCloseTo(179.46, 1);
    expect(east).toBeCloseTo(-179.46, 1);
  });

  it('is the whole world when the view is larger than the world', () => {
    const viewport = { width: 800, height: 844, center: { lat: 0, lng: 100 }, zoom: 0 };

    expect(getBoundingBox(viewport)).toEqual([-180, -90, 180, 90]);
  });
});

describe('getCameraForFix', () => {
  it('shows a precise fix at street level', () => {
    expect(getCameraForFix({ lat: 48, lng: 16, accuracyMetres: 0 }).zoom).toBe(STREET_ZOOM);
  });

  it('fits the accuracy circle of an approximate fix into a small phone', () => {
    const { center, zoom } = getCameraForFix({ lat: 48, lng: 16, accuracyMetres: 2000 });

    expect(center).toEqual({ lat: 48, lng: 16 });
    expect((2 * 2000) / getMetresPerDp(48, zoom)).toBeLessThan(320);
  });
});
