import { getScaleBarSize } from './scaleBar';

it.each([
  { lat: 0, zoom: 0, distanceMetres: 5_000_000, widthDp: 64 },
  { lat: 0, zoom: 16, distanceMetres: 100, widthDp: 84 },
  { lat: 60, zoom: 16, distanceMetres: 50, widthDp: 84 },
  { lat: 48, zoom: 21, distanceMetres: 2, widthDp: 80 },
])(
  'shows $distanceMetres m at latitude $lat and zoom $zoom',
  ({ lat, zoom, distanceMetres, widthDp }) => {
    expect(getScaleBarSize({ center: { lat, lng: 0 }, zoom }, 96)).toEqual({
      distanceMetres,
      widthDp: expect.closeTo(widthDp, 0),
    });
  },
);
