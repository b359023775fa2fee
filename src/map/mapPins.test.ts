import fc from 'fast-check';

import { isClusterInseparable, layOutPins, type MapPin } from './mapPins';

function buildPin(id: string, lng: number, fields: Partial<MapPin> = {}): MapPin {
  const defaults = { speciesTaxonId: null, reportType: null, isGuarded: false };
  return { id, lat: 48, lng, type: 'tree', mission: 'needsGuardian', ...defaults, ...fields };
}

const layOut = (pins: MapPin[], zoom: number, separateIds?: string[]) =>
  layOutPins({ pins, clusters: [] }, zoom, separateIds);
const NEIGHBOURS = [buildPin('a', 16), buildPin('b', 16.0001)];

describe('layOutPins', () => {
  it('accounts for every pin and every count of the server at any zoom', () => {
    const longitudes = fc.array(fc.double({ min: 16, max: 16.01, noNaN: true }));
    fc.assert(
      fc.property(longitudes, fc.integer({ min: 0, max: 21 }), (values, zoom) => {
        const pins = values.map((lng, index) => buildPin(String(index), lng));
        const layout = layOutPins({ pins, clusters: [{ lat: 48, lng: 16, pinCount: 1000 }] }, zoom);
        const clusteredCount = layout.clusters.reduce((sum, { pinCount }) => sum + pinCount, 0);
        return layout.pins.length + clusteredCount === pins.length + 1000;
      }),
      { seed: 1 },
    );
  });

  it('merges pins that would overlap', () => {
    expect(layOut(NEIGHBOURS, 16)).toMatchObject({ pins: [], clusters: [{ pinCount: 2 }] });
  });

  it('separates the same pins when zoomed in', () => {
    expect(layOut(NEIGHBOURS, 19)).toEqual({ pins: NEIGHBOURS, clusters: [] });
  });

  it('does not depend on the order of the pins', () => {
    const pins = [16, 16.0003, 16.0006, 16.0009].map((lng) => buildPin(String(lng), lng));

    expect(layOut([...pins].reverse(), 16)).toEqual(layOut(pins, 16));
  });

  it('keeps a cluster across the antimeridian on the antimeridian', () => {
    const { clusters } = layOut([buildPin('a', 179.9999), buildPin('b', -179.9999)], 10);

    expect(clusters.map(({ coordinate }) => Math.abs(coordinate.lng))).toEqual([
      expect.closeTo(180),
    ]);
  });

  it('keeps queued and new pins out of clusters', () => {
    const pins = [
      ...NEIGHBOURS,
      buildPin('queued', 16, { mission: 'queued' }),
      buildPin('new', 16),
    ];

    expect(layOut(pins, 16, ['new']).pins.map(({ id }) => id)).toEqual(['queued', 'new']);
  });
});

describe('isClusterInseparable', () => {
  const buildCluster = (pins: MapPin[], pinCount = pins.length) => ({
    id: 'a',
    coordinate: { lat: 48, lng: 16 },
    pins,
    pinCount,
  });

  it('is true for pins at one position', () => {
    expect(isClusterInseparable(buildCluster([buildPin('a', 16), buildPin('b', 16)]), 20)).toBe(
      true,
    );
  });

  it('is false for pins that zooming separates', () => {
    expect(isClusterInseparable(buildCluster(NEIGHBOURS), 20)).toBe(false);
  });

  it('is false when the server has sent only a count', () => {
    expect(isClusterInseparable(buildCluster([], 40), 20)).toBe(false);
  });
});
