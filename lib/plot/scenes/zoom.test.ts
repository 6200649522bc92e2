import { check } from '../../analysis/check';
import { distanceTo, frameOf, graphOf, SIZE } from '../../fixtures/plots';
import { LIMITS, runOf } from '../../fixtures/problems';
import { en } from '../../i18n/en';
import { translator } from '../../i18n/translate';
import { solve } from '../../index';
import { finish } from '../../job';
import { EXAMPLES } from '../../problem/examples';
import { trace } from '../curves/trace';
import { openingOf } from '../view/opening';
import { isWithin, toPixels } from '../view/viewport';
import { FIRST_GRAPH_CHOICES, graphScene } from './graph';
import { phaseScene } from './phase';
import { FIRST_PHASE_CHOICES } from './phase-choices';
import { studyOf } from './study';
import { zoomOn } from './zoom';

const CENTRE = { x: SIZE.width / 2, y: SIZE.height / 2 };
const graph = (run, choices) =>
  finish(graphScene(studyOf(run), { ...FIRST_GRAPH_CHOICES, ...choices }, translator(en)));
const phase = (run) => finish(phaseScene(studyOf(run), FIRST_PHASE_CHOICES, translator(en)));
const homeOf = (scene) => openingOf(scene.axes, null, SIZE).frame;
const strokesOf = ({ series, orbits }, frame) =>
  trace([...series.map(({ curve }) => curve), ...orbits.flatMap(({ pieces }) => pieces)], frame).flat();

function pressed(scene, factors, { frame = homeOf(scene), cursors = [] } = {}) {
  let focus = CENTRE;
  return factors.map((factor) => {
    const zoom = zoomOn(scene, cursors, frame, focus, factor);
    [frame, focus] = [{ ...frame, view: zoom.view }, zoom.focus];
    return { frame, focus };
  });
}

test.each(EXAMPLES)('twenty presses of + never lose the curve of $id', (example) => {
  const run = solve(example, LIMITS);
  const scenes = [graph(run), graph(run, { log: true }), ...(run.points.y.length > 1 ? [phase(run)] : [])];
  for (const scene of scenes) {
    for (const { frame, focus } of pressed(scene, Array(20).fill(2))) {
      expect(isWithin(frame, focus, -40)).toBe(true);
      expect(distanceTo(strokesOf(scene, frame), focus)).toBeLessThan(3);
    }
  }
});

const growth = graph(runOf("y' = y", { xEndExpr: '3' }));

test('+ keeps to the run’s curve, though the true solution passes nearer the centre', () => {
  const run = runOf("y' = y", { xEndExpr: '3', method: 'euler', hExpr: '0.25' });
  const scene = finish(graphScene(studyOf(run, check(run)), FIRST_GRAPH_CHOICES, translator(en)));
  expect(scene.series.map(({ id }) => id)).toContain('true-curve-0');
  for (const { frame, focus } of pressed(scene, [2, 2, 2, 2]))
    expect(distanceTo(trace(graphOf(run), frame).flat(), focus)).toBeLessThan(1);
});

test('− undoes +', () => {
  const { frame } = pressed(growth, [2, 2, 0.5, 0.5])[3];
  const start = { x: 0, y: 1 };
  const [before, after] = [toPixels(homeOf(growth), start), toPixels(frame, start)];
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(1);
});

test('a cursor that shows stays on its pixel, and one that does not is passed over', () => {
  const cursor = { x: 3, y: Math.exp(3) };
  const { x, y } = toPixels(homeOf(growth), cursor);
  const { frame } = pressed(growth, [2, 2, 2, 0.5], { cursors: [{ x: 3, y: 99 }, cursor] })[3];
  expect(toPixels(frame, cursor)).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
  expect(pressed(growth, [2], { cursors: [{ x: 3, y: 99 }] })).toEqual(pressed(growth, [2]));
});

test.each([2, 0.5])('a zoom by %d fetches back a curve that was left far behind', (factor) => {
  const [{ frame }] = pressed(growth, [factor], { frame: frameOf([50, 53], [-900, -880]) });
  expect(frame.view.x.radius).toBeCloseTo(1.5 / factor, 12);
  expect(distanceTo(strokesOf(growth, frame), CENTRE)).toBeLessThan(1);
});

test('a field with no orbit in sight is zoomed where it is', () => {
  const [{ frame }] = pressed(phase(runOf("u' = v\nv' = -u")), [2], { frame: frameOf([50, 54], [6, 10]) });
  expect(frame).toEqual(frameOf([51, 53], [7, 9]));
});

test('− from the first view keeps an orbit in the middle, and + comes back', () => {
  const scene = phase(runOf("u' = v\nv' = -u", { y0Exprs: ['1', '0'] }));
  const frames = pressed(scene, [0.5, 0.5, 0.5, 2, 2, 2]).map(({ frame }) => frame);
  for (const frame of frames) {
    const { x, y } = toPixels(frame, { x: 0, y: 0 });
    expect(Math.hypot(x - CENTRE.x, y - CENTRE.y)).toBeLessThan(1);
  }
  expect(frames.at(-1).view.x.radius).toBeCloseTo(homeOf(scene).view.x.radius, 9);
});
