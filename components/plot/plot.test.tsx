import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { makeMutable, useAnimatedReaction } from 'react-native-reanimated';
import { frameOf, SIZE } from '@/lib/fixtures/plots';
import { openingOf } from '@/lib/plot/view/opening';
import { moved, valueAt, zoomedAt } from '@/lib/plot/view/viewport';
import { Plot } from './plot';
import { useGlide } from './use-glide';
import { useRedraw } from './use-redraw';

const HOME = frameOf([0, 10], [0, 1]);
const FRAMING = { home: HOME.view, meaning: { x: 'x', y: 'y' }, equalScales: false };
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());

test('in a glide, what is mounted before the plot and after it sees the same view in every frame', async () => {
  const live = makeMutable(HOME.view);
  const [early, late] = [makeMutable(null), makeMutable(null)];
  const { result } = renderHook(() => {
    useAnimatedReaction(
      () => live.get(),
      (view) => early.set(view),
    );
    const glide = useGlide(live);
    useAnimatedReaction(
      () => live.get(),
      (view) => late.set(view),
    );
    return glide;
  });
  await pass(20);
  const target = frameOf([10, 20], [0, 1]).view;
  act(() => result.current.to(target, 200));
  const seen = new Set();
  for (let ms = 0; ms < 250; ms++) {
    await act(() => jest.advanceTimersByTime(1));
    expect(early.get()).toEqual(late.get());
    seen.add(late.get().x.centre);
  }
  expect(seen.size).toBeGreaterThan(10);
  expect(live.get()).toEqual(target);
});

describe('redrawing', () => {
  const cameraAtHome = () => ({
    framing: FRAMING,
    size: SIZE,
    opening: openingOf(FRAMING, null, SIZE),
    live: makeMutable(HOME.view),
  });
  const dragged = (pixels) => moved(HOME, { x: 0, y: 0 }, { x: pixels, y: 0 }, { x: 1, y: 1 });

  /** The frames that are drawn while the view moves for a second, and the one that is drawn when it has stopped. */
  async function drawnDuring(viewAt) {
    const camera = cameraAtHome();
    const onMove = jest.fn();
    const { result } = renderHook(() => useRedraw(camera, onMove));
    const frames = new Set([result.current.frame]);
    for (let step = 1; step <= 60; step++) {
      act(() => camera.live.set(viewAt(step / 60)));
      await pass(16);
      frames.add(result.current.frame);
    }
    await pass(200);
    expect(result.current.frame.view).toEqual(viewAt(1));
    expect(result.current.resting).toBe(result.current.frame);
    expect(onMove).toHaveBeenLastCalledWith({ view: viewAt(1), meaning: FRAMING.meaning, size: SIZE });
    return frames.size - 1;
  }

  test.each([
    [50, 0],
    [200, 3],
  ])('a drag of %d pt is redrawn %d times on its way', async (pixels, count) => {
    expect(await drawnDuring((share) => dragged(share * pixels))).toBe(count);
  });

  test('a pinch is redrawn when its lines are a quarter too thick', async () => {
    expect(await drawnDuring((share) => zoomedAt(HOME, { x: 170, y: 230 }, 1 + share * 0.2))).toBe(0);
    expect(await drawnDuring((share) => zoomedAt(HOME, { x: 170, y: 230 }, 1 + share * 1.2))).toBe(3);
  });

  test('the fastest drag is redrawn no more than once in four frames', async () => {
    expect(await drawnDuring((share) => dragged(share * 9000))).toBe(15);
  });

  test('a move that is reported after a jump is dropped', async () => {
    const [before, after] = [cameraAtHome(), cameraAtHome()];
    const onMove = jest.fn();
    const { result, rerender } = renderHook((camera) => useRedraw(camera, onMove), { initialProps: before });
    await pass(20);
    act(() => before.live.set(dragged(100)));
    rerender(after);
    await pass(500);
    expect(onMove).not.toHaveBeenCalled();
    expect(result.current).toMatchObject({ frame: HOME, isHome: true });
  });
});

describe('a plot', () => {
  /** One layer, whose path tells the left and the top edge of the frame that it is drawn for. */
  const sceneOf = (framing) => ({
    axes: { ...framing, names: { x: 'x', y: 'y' } },
    under: [
      {
        id: 'edges',
        style: { paint: 'ink', width: 1 },
        path: ({ view }) => `M ${valueAt(view.x, 0)} ${valueAt(view.y, 1)}`,
      },
    ],
    series: [],
    orbits: [],
    over: [],
    marks: () => [],
  });

  function show() {
    const state = { moved: null, ref: { current: null } };
    const props = {
      ref: state.ref,
      overlay: [],
      movedView: () => state.moved,
      onMove: (next) => (state.moved = next),
      onTap: jest.fn(),
      onHandleDrag: jest.fn(),
    };
    const scene = sceneOf(FRAMING);
    render(<Plot scene={scene} {...props} />);
    fireEvent(screen.getByTestId('plot-area'), 'layout', { nativeEvent: { layout: SIZE } });
    return {
      ref: state.ref,
      change: (framing) => screen.rerender(<Plot scene={sceneOf({ ...FRAMING, ...framing })} {...props} />),
      mark: (mark, on = scene) => screen.rerender(<Plot scene={on} {...props} overlay={[mark]} />),
    };
  }
  const edges = () => screen.getByTestId('edges').props.d;

  test('follows its scene’s first view until it is moved, and then keeps the user’s', async () => {
    const { ref, change } = show();
    const surface = screen.getByTestId('plot');
    change({ home: frameOf([2, 10], [0, 4]).view });
    expect(edges()).toBe('M 2 4');
    act(() => ref.current.zoomIn());
    await pass(1000);
    expect(edges()).toBe('M 4 3');
    change({ home: frameOf([0, 50], [0, 9]).view });
    expect(edges()).toBe('M 4 3');
    change({ home: frameOf([0, 50], [0, 9]).view, meaning: { x: 'x', y: 'errors' } });
    expect(edges()).toBe('M 4 9');
    act(() => ref.current.goHome());
    await pass(1000);
    expect(edges()).toBe('M 0 9');
    expect(screen.getByTestId('plot') === surface).toBe(true);
  });

  test('goes home in the middle of a glide, and stays there', async () => {
    const { ref } = show();
    act(() => ref.current.zoomIn());
    await pass(100);
    act(() => ref.current.goHome());
    await pass(1000);
    expect(edges()).toBe('M 0 1');
  });

  test('follows a cursor that is moved out of view, but not one that a new scene puts there', async () => {
    const { mark } = show();
    mark({ kind: 'cursor', at: { x: 12, y: 0.5 }, paint: 0 });
    await pass(1000);
    expect(edges()).toBe('M 7 1');
    mark({ kind: 'cursor', at: { x: 12, y: 9 }, paint: 0 }, sceneOf(FRAMING));
    await pass(1000);
    expect(edges()).toBe('M 7 1');
  });

  test.each([
    ['too-many', { kind: 'captions', entries: [{ role: 'notice', look: null, text: 'Words' }] }],
    [
      'readout',
      {
        kind: 'readout',
        about: { x: 1, y: 0 },
        heading: 'x = 1',
        values: [],
        comparisons: [],
        spoken: 'Words',
      },
    ],
  ])('has its %s spoken once, and not by a live region too', async (testId, mark) => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    show().mark(mark);
    await pass(1000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Words']]);
    const { props } = screen.getByTestId(testId);
    expect(props['aria-live'] ?? props.accessibilityLiveRegion).toBeUndefined();
  });

  test('keeps out of the back gesture’s zone on Android', () => {
    show();
    expect(screen.getByTestId('plot-area')).toHaveStyle({ marginRight: Platform.OS === 'android' ? 40 : 16 });
  });
});
