import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { toScreenPoint } from '@/domain/mapCamera';

import { InteractiveMap, MapVisibilityContext } from './InteractiveMap';

const SIZE = { width: 400, height: 800 };
const DENVER = { lat: 39.74, lon: -104.98 };
const EQUATOR_CAMERA = { center: { lat: 0, lon: 0 }, zoom: 8 };
const EQUATOR_LINE = [
  { lat: 0, lon: -1 },
  { lat: 0, lon: 1 },
];
const END_PIN = {
  id: 'end',
  coordinate: EQUATOR_LINE[1],
  icon: { kind: 'end' },
  isDraggable: true,
};

function renderMap(initialProps = {}) {
  const ref = createRef();
  const moveCamera = jest.fn();
  function MapView({ ref: viewRef, ...props }) {
    useImperativeHandle(viewRef, () => ({ moveCamera }));
    return <View testID="map-view" {...props} />;
  }
  const createElement = ({ isVisible = true, ...props } = {}) => (
    <MapVisibilityContext value={isVisible}>
      <InteractiveMap
        ref={ref}
        MapView={MapView}
        insets={{ top: 100, bottom: 300 }}
        pins={[]}
        {...initialProps}
        {...props}
      />
    </MapVisibilityContext>
  );
  render(createElement());
  return {
    ref,
    moveCamera,
    getCamera: () => moveCamera.mock.lastCall[0],
    getScreenY: (coordinate) =>
      Math.round(toScreenPoint(coordinate, moveCamera.mock.lastCall[0], SIZE).y),
    update: (props) => screen.rerender(createElement(props)),
  };
}

const emit = (eventName, ...args) =>
  act(() => void screen.getByTestId('map-view').props[eventName](...args));

function makeReady() {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  emit('onReady');
}

function renderSettledMap(props) {
  const map = renderMap(props);
  makeReady();
  emit('onCameraSettled', EQUATOR_CAMERA);
  return map;
}

describe('framing', () => {
  test('coordinates that arrive before the map is ready are framed when it is', () => {
    const map = renderMap();
    act(() => map.ref.current.fitCoordinates([DENVER]));
    expect(map.moveCamera).not.toHaveBeenCalled();
    makeReady();
    expect(map.getScreenY(DENVER)).toBe(300);
  });

  test('coordinates that arrive after the map is ready are framed at once', () => {
    const map = renderSettledMap();
    act(() => map.ref.current.fitCoordinates([DENVER]));
    expect(map.getScreenY(DENVER)).toBe(300);
  });

  test('the framing follows the sheet', () => {
    const map = renderSettledMap();
    act(() => map.ref.current.centerOn(DENVER));
    map.update({ insets: { top: 100, bottom: 100 } });
    expect(map.getScreenY(DENVER)).toBe(400);
  });

  test('a sheet that hides the map leaves the framing alone', () => {
    const map = renderSettledMap();
    act(() => map.ref.current.centerOn(DENVER));
    map.update({ insets: { top: 100, bottom: 690 } });
    expect(map.getScreenY(DENVER)).toBe(300);
  });

  test('after a pan the sheet no longer moves the camera', () => {
    const map = renderSettledMap();
    act(() => map.ref.current.centerOn(DENVER));
    emit('onCameraMoveStart', { isGesture: true });
    map.moveCamera.mockClear();
    map.update({ insets: { top: 100, bottom: 100 } });
    expect(map.moveCamera).not.toHaveBeenCalled();
  });

  test('two quick zoom steps add up around the same focus', () => {
    const map = renderSettledMap();
    act(() => map.ref.current.centerOn(DENVER, 10));
    act(() => map.ref.current.zoomBy(1));
    act(() => map.ref.current.zoomBy(1));
    expect(map.getCamera().zoom).toBe(12);
    expect(map.getScreenY(DENVER)).toBe(300);
  });

  test('a hidden map is released and returns with its camera', () => {
    const map = renderSettledMap();
    map.update({ isVisible: false });
    expect(screen.queryByTestId('map-view')).toBeNull();
    map.update({ isVisible: true });
    emit('onReady');
    expect(map.getCamera()).toEqual(EQUATOR_CAMERA);
  });
});

describe('input', () => {
  test.each([
    ['beside the line', { lat: 0.1, lon: 0 }, ['line']],
    ['away from the line', { lat: 0.2, lon: 0 }, ['map']],
    ['on a pin', { lat: 0, lon: 0.95 }, []],
  ])('a map press %s at %j reaches %j', (_description, coordinate, expectedTargets) => {
    const targets = [];
    renderSettledMap({
      line: EQUATOR_LINE,
      pins: [END_PIN],
      onPress: () => targets.push('map'),
      onLinePress: () => targets.push('line'),
    });
    emit('onPress', coordinate);
    expect(targets).toEqual(expectedTargets);
  });

  test('the long press that picks up a pin is not a long press on the map', () => {
    const onLongPress = jest.fn();
    renderSettledMap({ pins: [END_PIN], onLongPress });
    emit('onLongPress', END_PIN.coordinate);
    emit('onLongPress', DENVER);
    expect(onLongPress.mock.calls).toEqual([[DENVER]]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with isGesture %s ends %d pans', (isGesture, expectedCount) => {
    const onPanEnd = jest.fn();
    renderSettledMap({ onPanEnd });
    emit('onCameraMoveStart', { isGesture });
    emit('onCameraSettled', EQUATOR_CAMERA);
    expect(onPanEnd).toHaveBeenCalledTimes(expectedCount);
  });
});

test('the callout is hidden while the camera moves', () => {
  renderSettledMap({
    marker: { coordinate: { lat: 0, lon: 0 }, title: 'Here by noon', detail: '' },
  });
  expect(screen.getByText('Here by noon')).toBeOnTheScreen();
  emit('onCameraMoveStart', { isGesture: true });
  expect(screen.queryByText('Here by noon')).toBeNull();
});
