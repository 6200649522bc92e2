import { frameOf, pointsOf, SIZE } from '../../fixtures/plots';
import { runOf } from '../../fixtures/problems';
import { en } from '../../i18n/en';
import { translator } from '../../i18n/translate';
import { check } from '../../index';
import { finish } from '../../job';
import { trace } from '../curves/trace';
import { fractionOf, toPixels } from '../view/viewport';
import { FIRST_GRAPH_CHOICES, graphScene } from './graph';
import { phaseScene } from './phase';
import { FIRST_PHASE_CHOICES } from './phase-choices';
import { studyOf } from './study';

const t = translator(en);
const graph = (study, choices = {}) => finish(graphScene(study, { ...FIRST_GRAPH_CHOICES, ...choices }, t));
const phase = (study, choices = {}) => finish(phaseScene(study, { ...FIRST_PHASE_CHOICES, ...choices }, t));
const ids = (things) => things.map(({ id }) => id);
const circle = (fields) =>
  runOf("u' = v\nv' = -u", {
    method: 'rk4',
    hExpr: '0.1',
    y0Exprs: ['1', '0'],
    exactExprs: ['cos(x)', '-sin(x)'],
    ...fields,
  });

describe('the graph', () => {
  test.each([
    ['below', '1'],
    ['above', '-1'],
  ])('plots the error of a run that lies %s the exact solution as a distance', (_, y0) => {
    const run = runOf("y' = y", {
      method: 'euler',
      hExpr: '1',
      xEndExpr: '2',
      y0Exprs: [y0],
      exactExprs: [`${y0}*exp(x)`],
    });
    const { series, over } = graph(studyOf(run), { errors: true });
    const errors = [0, Math.E - 2, Math.E ** 2 - 4];
    expect([...series[0].curve.up.values]).toEqual(errors.map((error) => expect.closeTo(error, 12)));
    expect(over).toEqual([]);
  });

  test('leaves a hidden variable out of its curves and its readout, and indexes nothing again', () => {
    const study = studyOf(circle());
    const scene = graph(study, { hidden: [0] });
    expect(ids([...scene.series, ...scene.over])).toEqual(['curve-1', 'exact-curve-1']);
    expect(scene.cursorAt(0, 8).at(-1).spoken).toBe('x = 0; v = 0, exact 0, error 0');
    expect(scene.series[0].curve.up === graph(study).series[1].curve.up).toBe(true);
  });

  test.each([
    ['10', 2.04, 2.04],
    ['-10', -2.06, -2.06],
    ['10', 99, 10],
  ])('to %s puts a cursor at %d on the solution at %d', (xEndExpr, x, snapped) => {
    const [, { at }] = graph(studyOf(circle({ xEndExpr }))).cursorAt(x, 8);
    expect(at).toEqual({ x: expect.closeTo(snapped, 12), y: expect.closeTo(Math.cos(snapped), 4) });
  });

  test('on a logarithmic axis draws no plunge that the rows do not have', () => {
    const run = runOf("y' = -y", { xEndExpr: '100' });
    const { series, axes } = graph(studyOf(run), { log: true });
    const frame = { ...SIZE, view: axes.home };
    const lowestRow = toPixels(frame, { x: 0, y: Math.log10(Math.min(...run.points.y[0])) }).y;
    const drawn = pointsOf(trace([series[0].curve], frame)[0]);
    expect(Math.max(...drawn.map(({ y }) => y))).toBeCloseTo(lowestRow, 0);
  });

  test('points to an exact curve that is wholly out of view, and has a key for it', () => {
    const { marks, axes, keys } = graph(studyOf(runOf("y' = -y", { exactExprs: ['100 + x'] })));
    expect(marks({ ...SIZE, view: axes.home })).toMatchObject([{ kind: 'beyond', isHigh: true }]);
    expect(marks(frameOf([0, 10], [0, 200]))).toEqual([]);
    expect(keys).toMatchObject([{ label: 'exact' }]);
  });

  test.each([false, true])(
    'draws a slope field whose arrows lie along the solutions, with log y %s',
    (log) => {
      // y = x + c and y = c·10^x rise by as much as they run, on a linear and on a logarithmic axis.
      const { under } = graph(studyOf(runOf(log ? "y' = ln(10)y" : "y' = 1")), { field: true, log });
      const path = under[0].path(frameOf([0, SIZE.width / 100], [0, SIZE.height / 100], log));
      const angles = [...path.matchAll(/M[^m]*m[^l]*l (\S+) (\S+?)m/g)].map(([, dx, dy]) =>
        Math.atan2(-dy, dx),
      );
      expect(angles.length).toBeGreaterThan(100);
      expect(Math.max(...angles.map((angle) => Math.abs(angle - Math.PI / 4)))).toBeLessThan(0.03);
    },
  );

  test('says so when no solution passes through a pressed point', () => {
    const starts = [{ x: 1, y: -1, ends: [-5, 5] }];
    expect(graph(studyOf(runOf("y' = sqrt(y)")), { starts }).notes).toEqual([
      expect.stringContaining('No solution'),
    ]);
  });

  test('frames the errors of a method that is compared with Automatic', () => {
    const runs = ['auto', 'euler'].map((method) => runOf("y' = y", { method, xEndExpr: '1' }));
    const { series, axes } = graph({ ...studyOf(runs[0]), runs, checks: runs.map(check) }, { errors: true });
    expect(series).toHaveLength(1);
    const height = fractionOf(axes.home.y, Math.E - 1.1 ** 10);
    expect(height > 0.8 && height < 1).toBe(true);
  });

  test('has a logarithmic x axis, and a note, even where no x is positive', () => {
    const { axes, notes } = graph(studyOf(runOf("y' = y", { xEndExpr: '-3' })), { logX: true });
    expect([axes.home.x, notes]).toEqual([
      { centre: 0, radius: 1, log: true },
      [expect.stringContaining('not positive')],
    ]);
  });

  test('tells values apart that agree in the digits of Settings', () => {
    const run = runOf("p' = 0.01", { method: 'euler', hExpr: '1', y0Exprs: ['101325'] });
    const { cursorAt } = graph(studyOf(run));
    expect(new Set([...run.points.x].map((x) => cursorAt(x, 4).at(-1).values[0].text)).size).toBe(11);
  });

  test('marks where a blow-up leaves the frame and where it stopped', () => {
    const run = runOf("y' = y^2", { method: 'euler', hExpr: '0.01', xEndExpr: '2' });
    const { marks, under, axes } = graph(studyOf(run));
    expect(marks({ ...SIZE, view: axes.home })).toMatchObject([
      { kind: 'stop', x: run.stopX },
      { kind: 'exit', isHigh: true, x: expect.closeTo(1, 1) },
      { kind: 'homeNote', lines: [expect.stringContaining('y leaves the frame')] },
    ]);
    expect(ids(under)).toEqual(['stop-mark']);
  });
});

test('every run of a study is drawn', () => {
  const runs = [circle(), circle({ hExpr: '0.5' })];
  const study = { ...studyOf(runs[0]), runs };
  expect(graph(study).series.map(({ curve }) => curve.up.values.length)).toEqual([101, 101, 21, 21]);
  expect(phase(study).orbits.map(({ pieces }) => pieces[0].up.values.length)).toEqual([101, 21]);
});

test('own scales stay as they were while a slider moves', () => {
  const [ghost, run] = ['1', '3'].map((k) => runOf(`u' = -u\nv' = k\nk = ${k}`, { y0Exprs: ['1', '0'] }));
  const topOf = (study) =>
    graph(study, { ownScales: true })
      .series.find(({ id }) => id === 'curve-1')
      .curve.up.values.at(-1);
  const before = topOf(studyOf(ghost));
  expect(topOf({ ...studyOf(run), ghost, isDraft: true })).toBeCloseTo(3 * before, 3);
  expect(topOf({ ...studyOf(run), ghost })).toBeCloseTo(before, 9);
});

test('the phase plane has a key to the stretch that is off and to the true orbit', () => {
  const run = circle({ method: 'euler' });
  expect(phase(studyOf(run, check(run))).keys.map(({ label }) => label)).toEqual(['off', 'true']);
});
