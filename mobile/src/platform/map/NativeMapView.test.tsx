import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CATEGORIES } from '@thereby/contract';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeMapView } from './NativeMapView';

const mockMap = { animateToRegion: jest.fn(), coordinateForPoint: jest.fn() };
const mockMarker = { setCoordinates: jest.fn() };

// The library throws on import without its native modules.
jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  const createComponent =
    (testID, getHandle) =>
    ({ ref, ...props }) => {
      React.useImperativeHandle(ref, getHandle);
      return React.createElement('View', { testID, ...props });
    };
  return {
    __esModule: true,
    default: createComponent('map', () => mockMap),
    Marker: createComponent('marker', () => mockMarker),
    Polyline: createComponent('polyline', () => ({})),
  };
});

const CAMERA = { center: { lat: 40, lon: -105 }, zoom: 4 };
const createPin = (id, icon = { kind: 'start' }) => ({
  id,
  icon,
  coordinate: { lat: 1, lon: 2 },
  accessibilityLabel: id,
  isDraggable: true,
});

function renderMap(initialProps = {}) {
  const props = {
    ref: createRef(),
    size: { width: 512, height: 800 },
    initialCamera: CAMERA,
    bottomInset: 300,
    line: [],
    pins: [],
    onReady: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onPinPress: jest.fn(),
    onPinDragEnd: jest.fn(),
    onCameraMoveStart: jest.fn(),
    onCameraSettled: jest.fn(),
    ...initialProps,
  };
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 50, right: 0, bottom: 0, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
  render(<NativeMapView {...props} />, { wrapper });
  return {
    ...props,
    update: (changes) => screen.rerender(<NativeMapView {...props} {...changes} />),
    moveCamera: (isAnimated = true) =>
      act(() => props.ref.current.moveCamera(CAMERA, { isAnimated })),
  };
}

const getMapProps = () => screen.getByTestId('map').props;
const emit = (eventName, ...args) => act(async () => getMapProps()[eventName](...args));
const waitForSettleTimeout = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Makes the native projection that of zoom 4 around `centerLon`. */
function setProjection(centerLon) {
  mockMap.coordinateForPoint.mockImplementation(async ({ x }) => ({
    latitude: 40,
    longitude: ((centerLon + ((x - 256) * 360) / 4096 + 540) % 360) - 180,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setProjection(-105);
});
afterEach(() => {
  Platform.OS = 'ios';
  jest.useRealTimers();
});

describe('camera', () => {
  test('a camera becomes a region that is fitted by its width', () => {
    renderMap().moveCamera(false);
    expect(mockMap.animateToRegion).toHaveBeenCalledWith(
      { latitude: 40, longitude: -105, latitudeDelta: 1e-6, longitudeDelta: 45 },
      0,
    );
  });

  test.each([-105, 179])('the settled camera is read from the projection at %d°', async (lon) => {
    const map = renderMap();
    setProjection(lon);
    await emit('onRegionChangeComplete', { longitudeDelta: -315 }, {});
    expect(map.onCameraSettled).toHaveBeenCalledWith({ center: { lat: 40, lon }, zoom: 4 });
  });

  test('a move settles even when the provider reports no completion', async () => {
    const map = renderMap();
    map.moveCamera();
    await waitForSettleTimeout();
    expect(map.onCameraSettled).toHaveBeenCalledWith(CAMERA);
  });

  test('a measurement that a newer move overtook is dropped', async () => {
    const map = renderMap();
    getMapProps().onRegionChangeComplete();
    await emit('onRegionChangeStart', {}, {});
    expect(map.onCameraSettled).not.toHaveBeenCalled();
  });

  test('a detached map reports no camera', async () => {
    const map = renderMap();
    mockMap.coordinateForPoint.mockRejectedValue(new Error('view not found'));
    await emit('onRegionChangeComplete');
    expect(map.onCameraSettled).not.toHaveBeenCalled();
  });

  test('on Apple Maps a move that follows a touch is a gesture', async () => {
    const map = renderMap();
    await emit('onTouchStart');
    await emit('onRegionChangeStart', {}, { isGesture: false });
    expect(map.onCameraMoveStart).toHaveBeenCalledWith({ isGesture: true });
  });

  test('on Apple Maps a requested move after a tap is not a gesture', async () => {
    const map = renderMap();
    await emit('onTouchStart');
    map.moveCamera();
    await emit('onRegionChangeStart', {}, { isGesture: false });
    expect(map.onCameraMoveStart).toHaveBeenCalledWith({ isGesture: false });
  });

  test('on Google Maps the provider says what is a gesture', async () => {
    Platform.OS = 'android';
    const map = renderMap();
    await emit('onRegionChangeStart', {}, { isGesture: true });
    expect(map.onCameraMoveStart).toHaveBeenCalledWith({ isGesture: true });
  });
});

describe('padding', () => {
  test('Android gets no padding while the map becomes ready or animates', async () => {
    Platform.OS = 'android';
    const map = renderMap();
    await emit('onMapReady');
    map.moveCamera();
    expect(getMapProps().mapPadding).toMatchObject({ top: 0, bottom: 0 });
  });

  test.each([
    ['android', 300],
    ['ios', 250],
  ])('on %s the logo clears the sheet and the centre stays put', async (platform, top) => {
    Platform.OS = platform;
    renderMap().moveCamera();
    await waitForSettleTimeout();
    expect(getMapProps().mapPadding).toMatchObject({ top, bottom: 300 });
  });

  test('an expanded sheet leaves the provider some height to fit into', async () => {
    renderMap({ bottomInset: 700 }).moveCamera();
    await waitForSettleTimeout();
    expect(getMapProps().mapPadding.bottom).toBe(340);
  });
});

describe('pins', () => {
  test('every icon is an image marker without a custom view', () => {
    const icons = [
      ...['start', 'end', 'marker', 'position'].map((kind) => ({ kind })),
      ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((stopNumber) => ({ kind: 'stop', stopNumber })),
      ...CATEGORIES.flatMap((category) =>
        [true, false].map((isSelected) => ({ kind: 'place', category, isSelected })),
      ),
    ];
    renderMap({ pins: icons.map((icon, index) => createPin(`pin ${index}`, icon)) });
    const imageMarkers = screen
      .getAllByTestId('marker')
      .filter(({ props }) => props.image && !props.children);
    expect(imageMarkers).toHaveLength(37);
  });

  test('a removed pin is hidden rather than unmounted', () => {
    renderMap({ pins: [createPin('a'), createPin('b')] }).update({ pins: [createPin('b')] });
    expect(screen.getAllByTestId('marker').map(({ props }) => props.opacity)).toEqual([1, 0]);
  });

  test('a reused marker reports the pin that it shows now', () => {
    const map = renderMap({ pins: [createPin('a')] });
    map.update({ pins: [createPin('b')] });
    fireEvent.press(screen.getByTestId('marker'));
    expect(map.onPinPress).toHaveBeenCalledWith('b');
  });

  test('a dropped pin reports the drop and returns to its coordinate', () => {
    const map = renderMap({ pins: [createPin('a')] });
    fireEvent(screen.getByTestId('marker'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 5, longitude: 6 } },
    });
    expect(map.onPinDragEnd).toHaveBeenCalledWith('a', { lat: 5, lon: 6 });
    expect(mockMarker.setCoordinates).toHaveBeenCalledWith({ latitude: 1, longitude: 2 });
  });
});

describe('line', () => {
  test('the casing and the line are mounted before any route exists', () => {
    renderMap();
    expect(screen.getAllByTestId('polyline').map(({ props }) => props.strokeWidth)).toEqual([
      10, 5,
    ]);
  });

  test('a moving pin does not resend the line', () => {
    const map = renderMap({
      line: [
        { lat: 1, lon: 2 },
        { lat: 3, lon: 4 },
      ],
    });
    const { coordinates } = screen.getAllByTestId('polyline')[0].props;
    map.update({ pins: [createPin('marker')] });
    expect(screen.getAllByTestId('polyline')[0].props.coordinates).toBe(coordinates);
  });
});

test.each(['onPress', 'onLongPress'])('%s reports its coordinate', async (eventName) => {
  const map = renderMap();
  await emit(eventName, { nativeEvent: { coordinate: { latitude: 5, longitude: 6 } } });
  expect(map[eventName]).toHaveBeenCalledWith({ lat: 5, lon: 6 });
});
