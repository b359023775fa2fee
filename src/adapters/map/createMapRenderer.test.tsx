import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CAMERA_IDLE_DELAY_MS } from '@/geo/viewport';
import type { MapViewProps } from '@/services';
import { renderWithProviders } from '@test/render';

import { createMapRenderer } from './createMapRenderer';
import { STYLE_TIMEOUT_MS } from './MapboxMap';

// Each native component becomes a view that keeps its props, with its `id` as the test ID.
jest.mock('@rnmapbox/maps', () => {
  const { createElement } = jest.requireActual('react');
  const createView = (testID: string) => (props: { id?: string }) =>
    createElement('View', { ...props, testID: props.id ?? testID });
  const names = ['MapView', 'Camera', 'Images', 'ShapeSource', 'CircleLayer', 'SymbolLayer'];
  return {
    ...Object.fromEntries(names.map((name) => [name, createView(name)])),
    StyleURL: { Street: 'street', Dark: 'dark' },
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
  };
});

const CENTER = { lat: 48.2, lng: 16.37 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 700 } } };

async function renderMap(accessToken: string | undefined, props: Partial<MapViewProps> = {}) {
  const { MapView } = createMapRenderer(accessToken);
  const marker = {
    id: 'oak',
    coordinate: CENTER,
    imageName: 'oak',
    accessibilityLabel: 'Oak',
  } as const;
  return renderWithProviders(
    <MapView
      initialCamera={{ center: CENTER, zoom: 16 }}
      markers={[marker]}
      onMarkerPress={jest.fn()}
      {...props}
    />,
  );
}

const fireMapboxEvent = (name: string, event?: unknown) =>
  fireEvent(screen.getByTestId('MapView'), name, event);
const getPlainPin = () => screen.queryByRole('button', { name: 'Oak' });

function moveMapbox(center: number[]) {
  fireMapboxEvent('cameraChanged', {
    properties: { center, zoom: 12 },
    gestures: { isGestureActive: true },
  });
  act(() => jest.advanceTimersByTime(CAMERA_IDLE_DELAY_MS));
}

beforeEach(() => jest.clearAllMocks());

it('shows the plain map and never starts Mapbox without a token', async () => {
  await renderMap(undefined);

  expect(getPlainPin()).toBeOnTheScreen();
  expect(setAccessToken).not.toHaveBeenCalled();
});

it('turns the telemetry off', async () => {
  await renderMap('pk.token');

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('gives Mapbox the pins in longitude, latitude order', async () => {
  await renderMap('pk.token');

  expect(screen.getByTestId('pins').props.shape.features).toMatchObject([
    { geometry: { coordinates: [16.37, 48.2] }, properties: { imageName: 'oak' } },
  ]);
});

it('reports the ID of a pressed pin', async () => {
  const onMarkerPress = jest.fn();
  await renderMap('pk.token', { onMarkerPress });
  const source = screen.getByTestId('pins');

  fireEvent.press(source, source.props.shape);

  expect(onMarkerPress).toHaveBeenCalledWith('oak');
});

it('reports a wrapped viewport once the camera is idle', async () => {
  const onViewportChange = jest.fn();
  await renderMap('pk.token', { onViewportChange });
  fireEvent(screen.getByTestId('mapbox-map'), 'layout', LAYOUT_EVENT);

  moveMapbox([190, -17]);

  expect(onViewportChange).toHaveBeenLastCalledWith({
    center: { lat: -17, lng: -170 },
    zoom: 12,
    width: 390,
    height: 700,
  });
});

it('continues at the same camera on the plain map when the style fails', async () => {
  const onViewportChange = jest.fn();
  await renderMap('pk.token', { onViewportChange });
  fireEvent(screen.getByTestId('mapbox-map'), 'layout', LAYOUT_EVENT);
  moveMapbox([10, 50]);
  onViewportChange.mockClear();

  fireMapboxEvent('mapLoadingError');
  fireEvent(screen.getByTestId('map'), 'layout', LAYOUT_EVENT);

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ center: { lat: 50, lng: 10 }, zoom: 12 }),
  );
});

it('shows the plain map when the style does not load in time', async () => {
  await renderMap('pk.token');

  await act(async () => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

  expect(getPlainPin()).toBeOnTheScreen();
});

it('stays on Mapbox when a tile fails after the style has loaded', async () => {
  await renderMap('pk.token');

  fireMapboxEvent('didFinishLoadingStyle');
  fireMapboxEvent('mapLoadingError');

  expect(screen.getByTestId('MapView')).toBeOnTheScreen();
});

it('tries Mapbox again when the connection changes', async () => {
  const { device } = await renderMap('pk.token');
  fireMapboxEvent('mapLoadingError');

  await act(async () => device.setState({ connectionType: 'mobile' }));

  expect(screen.getByTestId('MapView')).toBeOnTheScreen();
});
