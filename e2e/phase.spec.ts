import { expect } from '@playwright/test';
import { distance, LORENZ, OSCILLATOR, test } from './app';

async function openPhase(app, fields) {
  await app.open();
  await app.solve(fields);
  await app.tap('view-phase');
  await app.settle();
}

test('a single equation has no Phase view', async ({ app }) => {
  await app.open();
  await app.solve({ equations: "y' = y" });
  await expect(app.id('view-phase')).toHaveCount(0);
});

test('the pickers choose components by name, and swap them', async ({ app }) => {
  await openPhase(app, { equations: LORENZ });
  const expectAxes = (...names) => expect(app.id(/^axis-[xy]$/)).toHaveText(names);
  await expect(app.id('plot-note')).toContainText('more than two variables');
  await app.tap('pick-vertical', 'component-2');
  await expectAxes('u', 'w');
  await app.tap('pick-horizontal', 'component-2');
  await expectAxes('w', 'u');
});

test('a level pinch scales both axes under the lock, and one without it', async ({ app }) => {
  await openPhase(app, OSCILLATOR);
  // prettier-ignore
  const pinch = () => app.gesture([[110, 150], [190, 150]], [[70, 150], [230, 150]]);
  const before = await app.scales();
  await pinch();
  const locked = await app.scales();
  expect(locked.perUnit.map((scale) => scale / before.perUnit[0])).toEqual([
    expect.closeTo(2, 1),
    expect.closeTo(2, 1),
  ]);
  expect(distance(locked.pixelOf(before.valueAt([150, 150])), [150, 150])).toBeLessThanOrEqual(2);

  await app.tap('tool-view', 'equal-scales', 'tool-view');
  await app.settle();
  await pinch();
  const { perUnit } = await app.scales();
  expect(perUnit[0] / perUnit[1]).toBeCloseTo(2, 1);
});

test('the lock starts off when the ranges differ widely, and x on the right rules out the field', async ({
  app,
}) => {
  await openPhase(app, { equations: "u' = v\nv' = -100u + sin(x)" });
  await app.tap('tool-view');
  await expect(app.id('equal-scales')).not.toBeChecked();
  await expect(app.id('plot-note')).toContainText('depend on x');
  await expect(app.drawn('field')).toHaveCount(0);
});

test('the cursor is shared with the graph and follows the scrubber', async ({ app }) => {
  await openPhase(app, { ...OSCILLATOR, 'x-end': '6' });
  await app.tapPlot((await app.scales()).pixelOf([Math.cos(2), -Math.sin(2)]));
  await expect(app.id('readout')).toContainText('x = 2y1');
  await app.tap('tool-read');
  const { width } = await app.id('scrubber').boundingBox();
  await app.gesture([[width / 3, 22]], [[width + 20, 22]], app.id('scrubber'));
  await app.tap('view-graph');
  await expect(app.id('readout')).toContainText('x = 6y1');
});

test('an equilibrium tells its kind, and each layer has a switch', async ({ app }) => {
  await openPhase(app, { equations: "u' = v\nv' = -u - v" });
  await app.tapPlot((await app.scales()).pixelOf([0, 0]));
  await expect(app.id('equilibrium-info')).toHaveAccessibleName(
    'Stable spiral. u = 0, v = 0. Eigenvalues: -0.5 ± 0.866i',
  );
  await expect(app.id('equilibrium')).toHaveCount(1);
  await expect(app.id('field')).toBeVisible();
  await app.tap('tool-view', 'layer-field', 'layer-nullclines', 'layer-equilibria');
  await expect(app.drawn(/^nullcline-/)).toHaveCount(2);
  await expect(app.drawn(/^(field|equilibrium.*)$/)).toHaveCount(0);
});

test('a long press starts an orbit that stays out of the CSV and can be cleared', async ({ app }) => {
  await openPhase(app, OSCILLATOR);
  const { pixelOf, perUnit } = await app.scales();
  await app.longPress(pixelOf([0, 0.5]));
  for (const point of await app.pointsOn('extra-orbit'))
    expect(distance(point, pixelOf([0, 0])) / perUnit[0]).toBeCloseTo(0.5, 1);
  await expect(app.id('readout')).toHaveCount(0);
  expect((await app.exportCsv()).lines).toHaveLength(102);
  await app.tap('tool-view', 'clear-orbits');
  await expect(app.drawn('extra-orbit')).toHaveCount(0);
});

const PENDULUM = { equations: "u' = v\nv' = -sin(u)", 'y0-0': '3', 'y0-1': '0', 'x-end': '40' };
const withLayers = (app, ...layers) =>
  app.tap('tool-view', ...layers.map((layer) => `layer-${layer}`), 'tool-view');

/** The values along a drawn path. */
async function valuesOn(app, testId) {
  const { valueAt } = await app.scales();
  return (await app.pointsOn(testId)).map(valueAt);
}

test('zooming out marks every multiple of π, until a note takes their place', async ({ app }) => {
  await openPhase(app, PENDULUM);
  await withLayers(app, 'nullclines');
  for (let taps = 1; taps <= 4; taps++) {
    await app.tap('zoom-out');
    await app.settle();
  }
  const { valueAt } = await app.scales();
  const { width } = await app.id('plot').boundingBox();
  const [left, right] = [0, width].map((pixel) => valueAt([pixel, 0])[0] / Math.PI);
  await expect(app.id('equilibrium')).toHaveCount(Math.floor(right) - Math.ceil(left) + 1);
  await expect(app.id('plot-key')).toHaveText("u' = 0v' = 0");
  await expect(app.id('too-many')).toHaveCount(0);

  for (let taps = 5; taps <= 10; taps++) await app.tap('zoom-out');
  await expect(app.id('too-many')).toHaveText(/Too many.*Equilibria, v' = 0/);
  await expect(app.drawn(/^(equilibrium.*|nullcline-1)$/)).toHaveCount(0);
});

test('the separatrices of a saddle are told apart', async ({ app }) => {
  await openPhase(app, { equations: "u' = v\nv' = u", 'y0-0': '1', 'y0-1': '-0.9', 'x-end': '3' });
  await withLayers(app, 'separatrices');
  await expect(app.drawn('separatrix')).toHaveCount(2);
  await app.settle();
  const { valueAt, perUnit } = await app.scales();
  const box = await app.id('plot').boundingBox();
  const branches = await app.drawn('separatrix').evaluateAll((paths) =>
    paths.map((path) => {
      const { x, y } = path.getPointAtLength(80).matrixTransform(path.getScreenCTM());
      return { x, y, isDashed: path.hasAttribute('stroke-dasharray') };
    }),
  );
  expect(branches.map(({ isDashed }) => isDashed)).toEqual([false, true]);
  for (const { x, y, isDashed } of branches) {
    const [u, v] = valueAt([x - box.x, y - box.y]);
    expect(Math.abs(v - (isDashed ? u : -u)) * perUnit[1]).toBeLessThan(3);
  }
});

test('Van der Pol’s limit cycle is drawn with its period, and a pendulum’s orbit is only closed', async ({
  app,
}) => {
  await openPhase(app, { equations: "u' = v\nv' = (1 - u^2)v - u" });
  await expect(app.id('cycle-info')).toHaveText('Stable limit cycle, period 6.6633');
  expect(Math.max(...(await valuesOn(app, 'limit-cycle')).map(([u]) => u))).toBeCloseTo(2.009, 1);
  await app.tap('back');
  await app.solve(PENDULUM);
  await app.tap('view-phase');
  await expect(app.id('cycle-info')).toHaveText('Closed orbit, period 16.156');
  await expect(app.drawn('limit-cycle')).toHaveCount(0);
});

test('Fill spreads orbits over the view, until they are cleared', async ({ app }) => {
  await openPhase(app, PENDULUM);
  await app.tap('tool-view', 'fill');
  await app.settle();
  const { width, height } = await app.id('plot').boundingBox();
  const points = await app.pointsOn('fill-orbits', 1500);
  for (const across of [0.1, 0.5, 0.9])
    for (const down of [0.1, 0.5, 0.9])
      expect(
        Math.min(...points.map((point) => distance(point, [across * width, down * height]))),
      ).toBeLessThan(50);
  await app.tap('clear-orbits');
  await expect(app.drawn('fill-orbits')).toHaveCount(0);
});

test.describe('under a slider', () => {
  /** Drags the slider of `m` to a share of its range, and keeps the finger down. Returns the value. */
  async function dragTo(app, share) {
    const { width } = await app.id('slider-m').boundingBox();
    await app.press([[width / 2, 22]], app.id('slider-m'));
    await app.slide([[width / 2, 22]], [[share * width, 22]]);
    await app.settle();
    return Number(await app.id('value-m').inputValue());
  }
  async function enter(app, testId, text) {
    await app.id(testId).fill(text);
    await app.id(testId).press('Enter');
  }

  test('a limit cycle and an added orbit follow, and the cycle dies in a Hopf bifurcation', async ({
    app,
  }) => {
    const equations = "u' = m*u - v - u*(u^2 + v^2)\nv' = u + m*v - v*(u^2 + v^2)\nm = 1";
    await openPhase(app, { equations, 'y0-0': '1.5', 'y0-1': '0' });
    await app.longPress((await app.scales()).pixelOf([0, 0.2]));
    await app.tap('tool-vary');
    await app.settle();
    const m = await dragTo(app, 0.2);
    expect(m).toBeLessThan(0.6);
    const radiiOn = async (testId) => (await valuesOn(app, testId)).map((point) => Math.hypot(...point));
    for (const radius of await radiiOn('limit-cycle')) expect(radius).toBeCloseTo(Math.sqrt(m), 1);
    expect(Math.max(...(await radiiOn('extra-orbit')))).toBeCloseTo(Math.sqrt(m), 1);
    await expect(app.id('equilibrium')).toHaveAccessibleName(/^Unstable spiral/);
    await app.touch('touchEnd');

    await enter(app, 'value-m', '-0.1');
    await expect(app.id('equilibrium')).toHaveAccessibleName(/^Stable spiral/);
    await expect(app.drawn(/^(limit-cycle|cycle-info)$/)).toHaveCount(0);
  });

  test('a saddle and a node close in, meet and vanish, with their nullclines', async ({ app }) => {
    await openPhase(app, { equations: "u' = m - u^2\nv' = -v\nm = 1", 'y0-0': '-0.9' });
    await withLayers(app, 'nullclines', 'separatrices');
    await app.tap('tool-vary');
    await app.settle();
    const m = await dragTo(app, 0.2);
    for (const [u] of await valuesOn(app, 'nullcline-0')) expect(Math.abs(u)).toBeCloseTo(Math.sqrt(m), 1);
    await expect(app.id('equilibrium')).toHaveCount(2);
    await expect(app.drawn('separatrix')).toHaveCount(2);
    await app.touch('touchEnd');

    await enter(app, 'value-m', '0');
    await expect(app.id('equilibrium')).toHaveCount(1);
    await expect(app.id('equilibrium')).toHaveAccessibleName(/^Degenerate equilibrium. u = 0, v = 0/);
    await expect(app.drawn('nullcline-0')).toBeAttached();
    await enter(app, 'value-m', '-0.01');
    await expect(app.drawn(/^(equilibrium|nullcline-0|separatrix)$/)).toHaveCount(0);
  });
});

test('Compare’s runs are drawn as orbits too', async ({ app }) => {
  await openPhase(app, OSCILLATOR);
  await app.tap('tool-compare', 'compare-euler');
  await expect(app.drawn('orbit')).toHaveCount(2);
});

test('Lorenz has three equilibria, each with three eigenvalues', async ({ app }) => {
  await openPhase(app, { equations: LORENZ, method: 'rk4', h: '0.01', 'x-end': '30' });
  await expect(app.id('equilibrium')).toHaveCount(3);
  await app.tapPlot((await app.scales()).pixelOf([Math.sqrt(72), Math.sqrt(72)]));
  await expect(app.id('equilibrium-info')).toContainText('w = 27');
  await expect(app.id('equilibrium-info')).toContainText('-13.85, 0.09396 ± 10.19i');
});

test('a tapped equilibrium is ringed, and its card goes with ✕ or with its point', async ({ app }) => {
  await openPhase(app, PENDULUM);
  await app.tap('tool-read');
  await app.settle();
  const saddle = (await app.scales()).pixelOf([-Math.PI, 0]);
  await app.tapPlot(saddle);
  const [plot, ring] = [await app.id('plot').boundingBox(), await app.id('chosen-equilibrium').boundingBox()];
  expect(
    distance([ring.x + ring.width / 2 - plot.x, ring.y + ring.height / 2 - plot.y], saddle),
  ).toBeLessThan(2);
  await app.tap('cursor-hide');
  await expect(app.id('equilibrium-info')).toHaveCount(0);

  await app.tapPlot(saddle);
  await expect(app.id('equilibrium-info')).toContainText('Saddle');
  await app.gesture([[250, 100]], [[130, 100]]);
  await expect(app.id('equilibrium-info')).toHaveCount(0);
});

test('a picker leaves the view alone, and swapping the axes turns it', async ({ app }) => {
  await openPhase(app, OSCILLATOR);
  await app.gesture([[100, 300]], [[180, 260]]);
  const { width, height } = await app.id('plot').boundingBox();
  const seen = async () => {
    await app.settle();
    const { valueAt, perUnit } = await app.scales();
    return [...valueAt([width / 2, height / 2]), perUnit[0] / 100];
  };
  const [across, up, scale] = await seen();
  await app.tap('pick-horizontal');
  expect(await seen()).toEqual([across, up, scale].map((value) => expect.closeTo(value, 1)));
  await app.tap('component-1');
  expect(await seen()).toEqual([up, across, scale].map((value) => expect.closeTo(value, 1)));
});

test('“start” and “end” both show where they coincide', async ({ app }) => {
  await openPhase(app, { ...OSCILLATOR, 'x-end': '2pi' });
  const [start, end] = await Promise.all(
    ['start', 'end'].map((word) => app.drawn(`orbit-${word}`).getByText(word).boundingBox()),
  );
  expect(Math.abs(start.y - end.y)).toBeGreaterThan(start.height);
});

test('a long press where the equations are undefined says so', async ({ app }) => {
  await openPhase(app, { equations: "u' = -v\nv' = sqrt(u)", 'x-end': '0.6' });
  await app.tap('zoom-out');
  await app.settle();
  await app.tap('zoom-out');
  await app.settle();
  await app.longPress((await app.scales()).pixelOf([-0.3, 1.2]));
  await expect(app.id('toast')).toContainText('undefined there');
  await expect(app.drawn('extra-orbit')).toHaveCount(0);
});

test('the shared picture holds the portrait', async ({ app, page }) => {
  await openPhase(app, { equations: "u' = v\nv' = (1 - u^2)v - u" });
  const cycle = page.getByTestId('figure').getByTestId('limit-cycle').waitFor({ state: 'attached' });
  await Promise.all([cycle, page.waitForEvent('download'), app.tap('share', 'share-picture')]);
});
