import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { distanceM } from '@/core/geo/position';
import { cameraAt } from '@/core/map/camera';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

import { MapDrawing } from '../map-drawing';
import { isUnderPin } from '../map-pin';
import { MapView } from '../map-view';
import { PlaceMap } from '../place-map';
import { RadiusControl } from '../radius-control';

const PHONE = { width: 430, height: 932 };
const MID_ATLANTIC = { lat: 30, lng: -40 };
const HIDDEN_TOO = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const drawn = (type) => screen.root.queryAll((node) => node.type === `RNSVG${type}`);
const namesOnMap = () => drawn('TSpan').map(({ props }) => props.content);
const comeToRest = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function show(map) {
  await render(map, { wrapper: GestureHandlerRootView });
  await fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: PHONE } });
  await comeToRest();
}

/** Starts a gesture, plays a frame for each update, and returns the way to let go. */
async function hold(testId, updates, start = {}) {
  const gesture = createGestureController(testId);
  gesture.begin();
  gesture.activate(start);
  for (const update of updates) {
    await act(async () => {
      gesture.update(update);
      await jest.advanceTimersByTimeAsync(17);
    });
  }
  return async (wait = comeToRest) => {
    await act(async () => gesture.end());
    await wait();
  };
}

const dragDown = (points) =>
  hold(
    'map-pan',
    range(10).map((frame) => ({ translationX: 0, translationY: ((frame + 1) * points) / 10 })),
  );

test.each([0.5, 1.2, 3, 4, 10, 20, 40])(
  'at %d m a point a phone draws at most 100 paths',
  async (zoom) => {
    await render(
      <MapDrawing
        camera={cameraAt(HELSINKI, zoom)}
        size={PHONE}
        isCovered={isUnderPin}
        margin={96}
      />,
    );

    expect(drawn('Path').filter(({ props }) => props.d).length).toBeGreaterThan(10);
    expect([...drawn('Path'), ...drawn('Circle')].length).toBeLessThanOrEqual(100);
  },
);

test('a map names its streets and credits its source', async () => {
  await show(<PlaceMap position={HELSINKI} />);

  expect(namesOnMap()).toContain('Aleksanterinkatu');
  expect(screen.getByText('© OpenStreetMap contributors', HIDDEN_TOO)).toBeOnTheScreen();
});

test('outside every region there are distance rings and no streets', async () => {
  await render(
    <MapDrawing camera={cameraAt(MID_ATLANTIC, 1.5)} size={PHONE} isCovered={isUnderPin} />,
  );

  expect(new Set(namesOnMap())).toEqual(new Set(['100\u00a0m', '200\u00a0m']));
  expect(drawn('Path').filter(({ props }) => props.d)).toEqual([]);
});

test.each([
  ['Helsinki', HELSINKI, 'Tallinn'],
  ['the date line', { lat: -17, lng: -179.5 }, 'Suva'],
])('a wide view of %s shows land and towns', async (_, center, town) => {
  await render(<MapDrawing camera={cameraAt(center, 1400)} size={PHONE} isCovered={isUnderPin} />);

  expect(namesOnMap()).toContain(town);
  expect(drawn('Path').filter(({ props }) => props.d)).not.toEqual([]);
});

describe('the movable map', () => {
  const onCenterChange = jest.fn();
  const onRender = jest.fn();
  const mapAt = (center) => (
    <Profiler id="map" onRender={onRender}>
      <MapView center={center} onCenterChange={onCenterChange} />
    </Profiler>
  );
  const reported = () => onCenterChange.mock.lastCall[0];
  const scale = () => screen.getByText(/^\d+ k?m$/, HIDDEN_TOO);

  beforeEach(async () => {
    await show(mapAt(HELSINKI));
    jest.clearAllMocks();
  });

  test('reports the location under the pin once a drag ends', async () => {
    const letGo = await dragDown(100);
    expect(onCenterChange).not.toHaveBeenCalled();

    await letGo();

    expect(distanceM(reported(), metresNorth(120))).toBeLessThan(1);
  });

  test('reports it before the map has come to rest', async () => {
    const letGo = await dragDown(100);

    await letGo(() => act(() => jest.advanceTimersByTimeAsync(17)));

    expect(distanceM(reported(), metresNorth(120))).toBeLessThan(1);
  });

  test('renders nothing during a short drag', async () => {
    await dragDown(50);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('draws again before a long drag uncovers a blank', async () => {
    await dragDown(90);

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  test('zooms with a pinch', async () => {
    const letGo = await hold('map-pinch', [{ scale: 0.25 }], { scale: 1 });
    await letGo();

    expect(scale()).toHaveTextContent('200 m');
  });

  test('zooms in on a double tap', async () => {
    const letGo = await hold('map-double-tap', [], {
      x: PHONE.width / 2,
      y: PHONE.height / 2 - 100,
    });
    await letGo();

    expect(distanceM(reported(), metresNorth(60))).toBeLessThan(1);
  });

  test('zooms with a button, which moves no pin', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
    await comeToRest();

    expect(scale()).toHaveTextContent('100 m');
    expect(onCenterChange).not.toHaveBeenCalled();
  });

  test('keeps its zoom when the parent hands the reported location back', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
    await comeToRest();
    const letGo = await dragDown(100);
    await letGo();

    await screen.rerender(mapAt({ ...reported() }));

    expect(scale()).toHaveTextContent('100 m');
  });

  test('goes where the parent sends it, without reporting that', async () => {
    await screen.rerender(mapAt(MID_ATLANTIC));
    await comeToRest();

    expect(namesOnMap()).not.toContain('Aleksanterinkatu');
    expect(onCenterChange).not.toHaveBeenCalled();
  });

  test('moves with a screen reader', async () => {
    await fireEvent(screen.getByRole('img'), 'accessibilityAction', {
      nativeEvent: { actionName: 'north' },
    });
    await comeToRest();

    expect(distanceM(reported(), metresNorth(48))).toBeLessThan(1);
  });
});

describe('the radius control', () => {
  async function showControl(radiusM) {
    const onChange = jest.fn();
    await show(<RadiusControl center={HELSINKI} radiusM={radiusM} onChange={onChange} />);
    return onChange;
  }
  const slider = () => screen.getByRole('adjustable', { name: 'Matching radius' });
  const swipe = (actionName) =>
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });

  test.each([
    [200, 100],
    [3000, 1000],
  ])('draws a ring of %i m true to its scale bar of %i m', async (radiusM, barM) => {
    await showControl(radiusM);

    const ring = getAnimatedStyle(screen.getByTestId('radius-ring'));
    const [, bar] = screen.getByTestId('scale-bar', HIDDEN_TOO).props.style;
    expect(ring.width / 2 / radiusM).toBeCloseTo(bar.width / barM, 5);
  });

  test('gives the metres of the step that it is dragged to', async () => {
    const onChange = await showControl(500);

    await fireEvent(screen.getByTestId('radius-slider'), 'valueChange', 0);

    expect(onChange).toHaveBeenCalledWith(200);
  });

  test('tells a screen reader the distance, the walk and the places to eat', async () => {
    await showControl(300);

    expect(slider()).toHaveAccessibilityValue({
      text: /^300\u00a0m · about 4 min on foot\. \d+ places to eat in this radius$/,
    });
  });

  test('steps with a screen reader, but not past its end', async () => {
    const onChange = await showControl(3000);

    await swipe('increment');
    await swipe('decrement');

    expect(onChange.mock.calls).toEqual([[2500]]);
  });
});
