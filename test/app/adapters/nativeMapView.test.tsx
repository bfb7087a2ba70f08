import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { WaitTile } from '@/components/ui/wait/WaitTile';
import { NativeMapView } from '@/lib/map/NativeMapView';
import { SECOND_MS } from '@domain/time';
import { actAndFlush, pressControl, renderApp } from '@test/app/support/renderApp';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';
import { buildEstimate } from '@test/builders/report';
import { fitToCoordinates, Marker } from '@test/fakes/fakeReactNativeMaps';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/fakeReactNativeMaps'));
// Only Metro resolves `name.png` to `name@3x.png`.
jest.mock('@assets/pins', () => ({ MARKER_ASSETS: { get: (image) => `${image}.png` } }));
jest.mock('@/components/ui/wait/WaitTile', () => ({ WaitTile: jest.fn(() => null) }));

const BOUNDS = { south: 22, west: 70, north: 24, east: 74 };
const OTHER_BOUNDS = { south: 20, west: 71, north: 21, east: 73 };
const OTHER_REGION = { latitude: 20.5, longitude: 72, latitudeDelta: 1, longitudeDelta: 2 };
const OTHER_CORNERS = [
  { latitude: 20, longitude: 71 },
  { latitude: 21, longitude: 73 },
];
const PIN = { id: 'pin', lat: 23, lng: 72, image: 'wait-5', accessibilityLabel: 'Vasna CNG' };

beforeEach(() => jest.clearAllMocks());

function createMap(props = {}) {
  return <NativeMapView colorScheme="light" initialBounds={BOUNDS} {...props} />;
}

function sendMapEvent(name, payload?) {
  fireEvent(screen.getByTestId('map'), name, payload);
}

/** The source that each platform can draw, from a marker's props. */
function getImageSources({ image, children }) {
  return { android: image, ios: children?.props?.source };
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  sendMapEvent('mapReady');
}

describe('markers', () => {
  test("a pin's picture is the image prop on Android and a child view on iOS", () => {
    renderReadyMap({ markers: [PIN] });
    expect(getImageSources(screen.getByTestId('marker-pin').props)).toEqual({
      [Platform.OS]: 'wait-5.png',
    });
  });

  test.each([
    ['wait-5', 0.9, -24],
    ['stop-1', 0.5, 0],
  ])('%s has anchor y %f on Google Maps and offset %i on Apple Maps', (image, anchorY, offsetY) => {
    renderReadyMap({ markers: [{ ...PIN, image }] });
    expect(screen.getByTestId('marker-pin').props).toMatchObject({
      anchor: { x: 0.5, y: anchorY },
      centerOffset: { x: 0, y: offsetY },
    });
  });

  test("the user's position is a marker, and the map's own tracking stays off", () => {
    renderReadyMap({ userPosition: { lat: 23, lng: 72 } });
    const { props } = screen.getByTestId('marker-user-position');
    expect(getImageSources(props)[Platform.OS]).toBe('user.png');
    expect(screen.getByTestId('map')).not.toHaveProp('showsUserLocation');
  });

  test("a press is reported for a pin and not for the user's position", () => {
    const onMarkerPress = jest.fn();
    renderReadyMap({ markers: [PIN], onMarkerPress });
    sendMapEvent('markerPress', { nativeEvent: { id: 'user-position' } });
    sendMapEvent('markerPress', { nativeEvent: { id: 'pin' } });
    expect(onMarkerPress.mock.calls).toEqual([['pin']]);
  });

  test('a route is solid and a gap is dashed', () => {
    renderReadyMap({
      lines: ['route', 'gap'].map((kind) => ({ kind, points: [PIN, DRIVER_POSITION] })),
    });
    const patterns = screen.getAllByTestId('polyline').map(({ props }) => props.lineDashPattern);
    expect(patterns).toEqual([undefined, expect.any(Array)]);
  });
});

describe('camera', () => {
  test('padding is withheld until the map is ready', () => {
    render(createMap({ padding: { top: 100, bottom: 200 } }));
    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
    sendMapEvent('mapReady');
    expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100, bottom: 200 });
  });

  test('bounds requested before the map is ready are fitted once it is', () => {
    const ref = createRef();
    render(createMap({ ref }));
    act(() => ref.current.showBounds(OTHER_BOUNDS));
    sendMapEvent('mapReady');
    expect(fitToCoordinates.mock.calls).toEqual([[OTHER_CORNERS, { animated: false }]]);
  });

  test('bounds requested on a ready map are animated', () => {
    const ref = createRef();
    renderReadyMap({ ref });
    act(() => ref.current.showBounds(OTHER_BOUNDS));
    expect(fitToCoordinates).toHaveBeenLastCalledWith(OTHER_CORNERS, { animated: true });
  });

  test('a padding change does not move a map that the user has touched', () => {
    renderReadyMap();
    sendMapEvent('touchStart');
    screen.rerender(createMap({ padding: { top: 100, bottom: 0 } }));
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('bounds are reported when the map is ready and after a movement', () => {
    const onBoundsChange = jest.fn();
    renderReadyMap({ onBoundsChange });
    sendMapEvent('regionChangeComplete', OTHER_REGION);
    expect(onBoundsChange.mock.calls).toEqual([[BOUNDS], [OTHER_BOUNDS]]);
  });

  test('a repeated ready event does not replace the reported bounds', () => {
    const onBoundsChange = jest.fn();
    renderReadyMap({ onBoundsChange });
    sendMapEvent('regionChangeComplete', OTHER_REGION);
    sendMapEvent('mapReady');
    expect(onBoundsChange).toHaveBeenLastCalledWith(OTHER_BOUNDS);
  });

  test('a repeated ready event fits the bounds requested while the map was covered', () => {
    const ref = createRef();
    renderReadyMap({ ref });
    act(() => ref.current.showBounds(OTHER_BOUNDS));
    sendMapEvent('mapReady');
    expect(fitToCoordinates).toHaveBeenLastCalledWith(OTHER_CORNERS, { animated: false });
  });

  test('dark mode creates a new map at the current region', () => {
    renderReadyMap();
    sendMapEvent('regionChangeComplete', OTHER_REGION);
    screen.rerender(createMap({ colorScheme: 'dark' }));
    const { userInterfaceStyle, initialRegion, mapPadding } = screen.getByTestId('map').props;
    expect([userInterfaceStyle, initialRegion, mapPadding]).toEqual([
      'dark',
      OTHER_REGION,
      undefined,
    ]);
  });
});

test('a poll that changes one station re-renders one row and one pin', async () => {
  const stations = ['Vasna', 'Paldi', 'Odhav'].map((name, index) =>
    buildStationAt(name, 1 + 2 * index),
  );
  const estimates = stations.map(({ id }) => buildEstimate({ stationId: id }));
  const options = { stations, estimates, position: DRIVER_POSITION, MapView: NativeMapView };
  const { stores } = await renderApp(options);
  await actAndFlush(() => sendMapEvent('mapReady'));
  await pressControl('Near me', 'checkbox');
  Marker.mockClear();
  WaitTile.mockClear();

  estimates[2].minutes = 45;
  await actAndFlush(() => {
    jest.advanceTimersByTime(10 * SECOND_MS);
    return stores.estimates.getState().pollEstimates(BOUNDS);
  });

  const sources = Marker.mock.calls.map(([props]) => getImageSources(props)[Platform.OS]);
  expect(sources).toEqual(['wait-45.png']);
  // Each render of a row renders its tile.
  expect(WaitTile.mock.calls.map(([{ estimate }]) => estimate.stationId)).toEqual(['odhav']);
});
