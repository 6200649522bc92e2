import { frameOf, SIZE } from '../../fixtures/plots';
import { LORENZ, runOf } from '../../fixtures/problems';
import { en } from '../../i18n/en';
import { translator } from '../../i18n/translate';
import { finish } from '../../job';
import { size, space } from '../../theme';
import { openingOf } from '../view/opening';
import { toPixels, valueAt, zoomedAt } from '../view/viewport';
import { phaseScene } from './phase';
import { FIRST_PHASE_CHOICES, seedAt, withSeed } from './phase-choices';
import { regionOf } from './phase-plane';
import { studyOf } from './study';

const t = translator(en);
const SQUARE = frameOf([-2, 2], [-3, 3]);
const sceneOf = (run, choices = {}, frame = SQUARE) =>
  finish(phaseScene(studyOf(run), { ...FIRST_PHASE_CHOICES, ...choices }, t, frame));
const homeOf = (run, choices) => openingOf(sceneOf(run, choices, null).axes, null, SIZE).frame;
const from = (text, y0, fields = {}) => runOf(text, { y0Exprs: y0.map(String), ...fields });
const marksOf = (scene, frame, kind) => scene.marks(frame).filter((mark) => mark.kind === kind);
const captionsOf = (scene, role) =>
  marksOf(scene, SQUARE, 'captions')[0]
    .entries.filter((entry) => entry.role === role)
    .map(({ text }) => text);
const ids = (things) => things.map(({ id }) => id);

const circle = from("u' = v\nv' = -u", [1, 0]);
const pendulum = from("u' = v\nv' = -sin(u)", [3, 0], { xEndExpr: '40' });

test('an orbit starts at a pressed point, whichever variable lies across, and is kept when they swap', () => {
  const seeds = [seedAt([1, 0], toPixels(SQUARE, { x: 1, y: 1.5 }), SQUARE)];
  expect(seeds).toEqual([{ start: [1.5, 1], radii: [3, 2] }]);
  const [pressed, swapped] = [{ axes: [1, 0] }, {}].map(
    (axes) => sceneOf(circle, { seeds, ...axes }).orbits[0].pieces[0],
  );
  expect([pressed.across.values[0], pressed.up.values[0]]).toEqual([1, 1.5]);
  expect(swapped.across === pressed.up).toBe(true);
});

test('a steady state in the top right corner lies below the zoom buttons', () => {
  const run = from("u' = 1 - u\nv' = u - v", [0, 0]);
  const { frame } = openingOf(sceneOf(run, {}, null).axes, null, { width: 320, height: 300 });
  expect(toPixels(frame, { x: 1, y: 1 }).y).toBeGreaterThan(space.m + size.target);
});

test('the name of an end goes to the side where it hides no equilibrium', () => {
  const sides = ['2', '20'].map((xEndExpr) => {
    const run = from("u' = -u\nv' = 1 - v", [0, 0], { xEndExpr });
    return marksOf(sceneOf(run), SQUARE, 'end')[0].isAbove;
  });
  expect(sides).toEqual([false, true]);
});

test('the last 24 orbits are kept', () => {
  const seeds = Array.from({ length: 24 }, (_, k) => k);
  expect(withSeed({ seeds }, 24).seeds).toEqual(seeds.map((k) => k + 1));
});

test('the pendulum has a mark at every multiple of π, or the note, at every step of zooming out', () => {
  let frame = homeOf(pendulum);
  for (let taps = 0; taps <= 12; taps++) {
    const scene = sceneOf(pendulum, { nullclines: true }, frame);
    const marks = marksOf(scene, frame, 'equilibrium');
    const [notice] = captionsOf(scene, 'notice');
    if (taps <= 4 || taps >= 7)
      expect(notice?.includes("Equilibria, v' = 0")).toBe(taps <= 4 ? undefined : true);
    expect(marks).toHaveLength(
      notice?.includes('Equilibria') ? 0 : 2 * Math.floor(frame.view.x.radius / Math.PI) + 1,
    );
    expect(scene.under.find(({ id }) => id === 'equilibrium-line')?.path(frame) ?? '').toBe('');
    frame = { ...frame, view: zoomedAt(frame, { x: SIZE.width / 2, y: SIZE.height / 2 }, 1 / 2) };
  }
});

test.each([7, 10])(
  'a damped pendulum thrown at %d passes spirals and saddles in turn, and ends in a spiral',
  (speed) => {
    const run = from("u' = v\nv' = -sin(u) - 0.1v", [0, speed], {
      method: 'rk4',
      hExpr: '0.05',
      xEndExpr: '80',
    });
    const frame = homeOf(run);
    const marks = marksOf(sceneOf(run, {}, frame), frame, 'equilibrium').sort((a, b) => a.at.x - b.at.x);
    const first = Math.ceil(valueAt(frame.view.x, 0) / Math.PI);
    expect(marks.map(({ at, shape }) => [Math.round(at.x / Math.PI) + 0, shape])).toEqual(
      marks.map((_, k) => [first + k, (first + k) % 2 ? 'saddle' : 'stableSpiral']),
    );
    expect(marks.at(-1).at.x).toBeGreaterThan(run.points.y[0].at(-1));
  },
);

test.each([
  ["u' = u - 0.5u v\nv' = 0.25u v - 0.75v", [6, 1], 2],
  ["u' = u*(3 - u - 2v)\nv' = v*(2 - u - v)", [0.5, 0.5], 4],
  ["u' = u*(3 - u - 2v)\nv' = v*(2 - u - v)", [0.2, 0.5], 4],
])('the first view of %j from %j has its %d equilibria, and little below 0', (text, y0, count) => {
  const run = from(text, y0, { xEndExpr: '30' });
  const frame = homeOf(run);
  expect(marksOf(sceneOf(run, {}, frame), frame, 'equilibrium')).toHaveLength(count);
  for (const axis of Object.values(frame.view)) expect(valueAt(axis, 0.1)).toBeGreaterThan(0);
});

describe('a card', () => {
  const wide = frameOf([-10, 10], [-3, 3]);
  const cardAt = (run, point, frame, choices) => {
    const scene = sceneOf(run, choices, frame);
    const chosen = scene.equilibriumTapped(toPixels(frame, point), frame, null);
    return chosen && scene.cardFor(chosen);
  };

  test('gives eigenvectors in the order of the axes', () => {
    const run = from("u' = 2u\nv' = u - v", [1, 0]);
    expect(cardAt(run, { x: 0, y: 0 }, SQUARE, { axes: [1, 0] }).spoken).toBe(
      'Saddle. v = 0, u = 0. Eigenvalues: 2, -1. Vector for 2: (0.3333, 1). Vector for -1: (1, 0)',
    );
  });

  test('gives no eigenvalues on a kink', () => {
    expect(cardAt(from("u' = v\nv' = -max(u, 4u)", [1, 0]), { x: 0, y: 0 }, SQUARE).figures).toEqual([
      'u = 0, v = 0',
      en['phase.notSmooth'],
    ]);
  });

  test('gives a triple root only the digits that hold, and a simple one all of its own', () => {
    const placeOf = (f, g, x) => cardAt(from(`u' = ${f}\nv' = ${g}`, [1, 0]), { x, y: 0 }, SQUARE).figures[0];
    expect(placeOf('u - u^3/3 - v', '0.08(u - v)', 0)).toBe('u = 0, v = 0');
    expect(placeOf('tanh(u - pi/7) - u + pi/7 - v', '-v', 0.45)).toMatch(/^u = 0.448(8|799), v = 0$/);
    expect(placeOf('1e-20 - u', '-v', 0)).toBe('u = 1e-20, v = 0');
  });

  test('tells of the tapped point of a line', () => {
    expect(cardAt(from("u' = -u v\nv' = u v - v", [1, 1]), { x: 1.5, y: 0.05 }, SQUARE).spoken).toContain(
      'Line of equilibria. u = 1.5, v = 0. Eigenvalues: 0.5, 0',
    );
  });

  test('goes when its point leaves the view, and with its layer', () => {
    expect(sceneOf(pendulum, {}, wide).cardFor([Math.PI, 0]).shape).toBe('saddle');
    expect(sceneOf(pendulum, {}, frameOf([-17, 3], [-3, 3])).cardFor([Math.PI, 0])).toBeNull();
    expect(cardAt(pendulum, { x: 0, y: 0 }, wide, { equilibria: false })).toBeNull();
  });

  test('gives all three variables for Lorenz', () => {
    const run = runOf(LORENZ, { xEndExpr: '30' });
    expect(cardAt(run, { x: 8.5, y: 27 }, homeOf(run, { axes: [0, 2] }), { axes: [0, 2] }).spoken).toBe(
      'Saddle-focus. u = 8.48528, v = 8.48528, w = 27. Eigenvalues: -13.85, 0.09396 ± 10.19i',
    );
  });
});

test('the key names the nullclines and the branches', () => {
  const scene = sceneOf(pendulum, { nullclines: true, separatrices: true }, frameOf([-4, 4], [-3, 3]));
  expect(scene.keys.map(({ label }) => label)).toEqual(["u' = 0", "v' = 0", 'stable', 'unstable']);
  expect(ids(scene.orbits)).toEqual(['separatrix', 'separatrix', 'orbit']);
});

test('a closed orbit gets its period, and is no limit cycle', () => {
  const scene = sceneOf(pendulum);
  expect(captionsOf(scene, 'cycle')).toEqual(['Closed orbit, period 16.156']);
  expect(ids(scene.under)).not.toContain('limit-cycle');
});

test('a limit cycle is told once, however many orbits settle on it and however rough the run is', () => {
  const run = from("u' = v\nv' = (1 - u^2)v - u", [0.1, 0], { method: 'euler', hExpr: '0.2' });
  const seeds = [100, 200].map((x) => seedAt([0, 1], { x, y: 50 }, SQUARE));
  const scene = sceneOf(run, { seeds, fill: regionOf([0, 1], SQUARE, 0) });
  expect(captionsOf(scene, 'cycle')).toEqual(['Stable limit cycle, period 6.6633']);
  expect(ids(scene.under).filter((id) => id === 'limit-cycle')).toHaveLength(1);
});

test('a period that is not known to five digits comes with its error', () => {
  const [f, g] = ['1e-5(1 - u^2 - v^2)', '(u^2 + v^2)'];
  const [text] = captionsOf(sceneOf(from(`u' = u*${f} - v*${g}\nv' = v*${f} + u*${g}`, [0.9, 0])), 'cycle');
  const [period, error] = text
    .match(/^Stable limit cycle, period (.*) ± (.*)$/)
    .slice(1)
    .map(Number);
  expect([Math.abs(period - 2 * Math.PI) <= error, error < 0.01]).toEqual([true, true]);
});

test('a remark tells of an orbit that is cut off, and a draft is left unchecked', () => {
  const run = from("u' = v*(u - 1)\nv' = 0.002", [0, 0]);
  const choices = { ...FIRST_PHASE_CHOICES, seeds: [{ start: [2, -1], radii: [2, 3] }] };
  const remarks = [false, true].map((isDraft) =>
    captionsOf(finish(phaseScene({ ...studyOf(run), isDraft }, choices, t, SQUARE)), 'remark'),
  );
  expect(remarks).toEqual([[en['phase.cutShort']], []]);
});

test('orbits that run into a pole beside the view need no remark', () => {
  const run = from("u' = u*(1 - u/4) - u v/(1 + u)\nv' = v*(2u/(1 + u) - 1)", [3, 0.2]);
  const frame = frameOf([-0.5, 5], [-0.5, 4]);
  const scene = sceneOf(
    run,
    { seeds: [{ start: [-0.446346, 2.37856], radii: [2.75, 2.25] }], fill: regionOf([0, 1], frame, 0) },
    frame,
  );
  expect(captionsOf(scene, 'remark')).toEqual([]);
});

test('a dragged cursor stays on its lap of Lorenz', () => {
  const run = runOf(LORENZ, { method: 'rk4', hExpr: '0.01', xEndExpr: '40' });
  const frame = homeOf(run, { axes: [0, 2] });
  const scene = sceneOf(run, { axes: [0, 2] }, frame);
  for (let x = 5, finger = 5; finger < 8; finger += 0.02) {
    const [u, , w] = run.at(finger);
    const pixel = toPixels(frame, { x: u, y: w });
    x = scene.xDragged({ x: pixel.x + 2, y: pixel.y - 2 }, frame, x);
    expect(Math.abs(x - finger)).toBeLessThan(0.05);
  }
});

describe('a view that was moved', () => {
  const { axes } = sceneOf(circle);
  const moved = { view: frameOf([1, 4.4], [-2, 2.6]).view, meaning: axes.meaning, size: SIZE };

  test('turns with the axes when they swap', () => {
    const swapped = sceneOf(circle, { axes: [1, 0], equalScales: false }).axes;
    expect(openingOf(swapped, moved, SIZE).frame.view).toEqual({ x: moved.view.y, y: moved.view.x });
  });

  test('keeps its equal scales when the plot gets lower', () => {
    const { view } = openingOf(axes, moved, { ...SIZE, height: 400 }).frame;
    expect([view.x.radius, view.y.radius]).toEqual([expect.closeTo(1.7, 9), expect.closeTo(2, 9)]);
  });
});

test('the card follows a lone equilibrium however far a value has moved it', () => {
  const scene = sceneOf(from("u' = -u\nv' = 2 - v", [1, 0]));
  expect(scene.cardFor([0, -2]).figures[0]).toBe('u = 0, v = 2');
});
