import { getDistanceMetres, parseCoordinate } from './coordinate';

describe('getDistanceMetres', () => {
  it('measures one degree of latitude as 111 km', () => {
    expect(getDistanceMetres({ lat: 48, lng: 16 }, { lat: 49, lng: 16 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceMetres({ lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 })).toBeCloseTo(
      22,
      0,
    );
  });
});

describe('parseCoordinate', () => {
  it.each(['48.2, -16.37', '48.2,-16.37', ' 48.2 -16.37 ', '48,2; -16,37', '48,2, -16,37'])(
    'reads "%s"',
    (text) => {
      expect(parseCoordinate(text)).toEqual({ lat: 48.2, lng: -16.37 });
    },
  );

  it.each(['', 'Vienna', '48,2', '48,2,16,37', '91, 16', '48, 181'])('rejects "%s"', (text) => {
    expect(parseCoordinate(text)).toBeNull();
  });
});
