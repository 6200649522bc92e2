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
  await expect(app.id('plot-note')).toContainText('exactly two equations');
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
