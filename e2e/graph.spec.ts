import { expect } from '@playwright/test';
import { distance, OSCILLATOR, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.solve({ ...OSCILLATOR, exact: 'cos(x)\n-sin(x)' });
});

async function expectCarried(app, before, from, to) {
  expect(distance((await app.scales()).pixelOf(before.valueAt(from)), to)).toBeLessThanOrEqual(2);
}

async function expectZoom(app, before, zoom) {
  const { perUnit } = await app.scales();
  expect(perUnit.map((scale, axis) => scale / before.perUnit[axis])).toEqual(
    zoom.map((factor) => expect.closeTo(factor, 1)),
  );
}

/** The curve, wherever it is on the screen, agrees with the tick labels. */
async function expectTrueCurve(app) {
  const { valueAt, pixelOf } = await app.scales();
  for (const point of await app.pointsOn('curve-0', 40)) {
    const [x] = valueAt(point);
    const nearby = Array.from({ length: 201 }, (_, k) => x + (k - 100) / 2000);
    expect(Math.min(...nearby.map((near) => distance(point, pixelOf([near, Math.cos(near)]))))).toBeLessThan(
      2,
    );
  }
}

// prettier-ignore
const PINCHES = {
  level: { from: [[110, 200], [190, 200]], to: [[30, 200], [270, 200]], zoom: [3, 1] },
  upright: { from: [[150, 150], [150, 250]], to: [[150, 90], [150, 290]], zoom: [1, 2] },
  diagonal: { from: [[100, 260], [200, 160]], to: [[60, 300], [260, 150]], zoom: [2, 1.5] },
};

for (const [name, { from, to, zoom }] of Object.entries(PINCHES)) {
  test(`a ${name} pinch keeps each finger on its value`, async ({ app }) => {
    const before = await app.scales();
    await app.gesture(from, to);
    await expectZoom(app, before, zoom);
    for (const k of [0, 1]) await expectCarried(app, before, from[k], to[k]);
    await expectTrueCurve(app);
    await expect(app.id('readout')).toHaveCount(0);
  });
}

test('the picture is redrawn mid-pinch, and lifting one finger moves nothing', async ({ app, page }) => {
  const { from, to } = PINCHES.diagonal;
  const before = await app.scales();
  const path = await app.id('curve-0').getAttribute('d');
  await app.press(from);
  await app.slide(from, to);
  await expect(app.id('curve-0')).not.toHaveAttribute('d', path);
  await app.touch('touchEnd', [to[0]]);
  await app.settle();
  await expectCarried(app, before, from[1], to[1]);
  await app.slide([null, to[1]], [null, [200, 220]]);
  await page.waitForTimeout(150);
  await app.touch('touchEnd');
  await app.settle();
  await expectCarried(app, before, from[1], [200, 220]);
  await expectZoom(app, before, PINCHES.diagonal.zoom);
});

test('a drag pans, the view outlives a visit to the table, and Reset view restores it', async ({ app }) => {
  const before = await app.scales();
  await app.gesture([[100, 100]], [[180, 160]]);
  await expectCarried(app, before, [100, 100], [180, 160]);
  await app.tap('view-table', 'view-phase', 'view-graph');
  await app.settle();
  await expectCarried(app, before, [100, 100], [180, 160]);
  await app.tap('reset-view');
  await app.settle();
  await expectCarried(app, before, [100, 100], [100, 100]);
});

test('a fling coasts on for a fifth of a second’s travel', async ({ app, page }) => {
  const before = await app.scales();
  // The touches carry their own times and the date stands still, so a busy machine cannot slow the finger.
  const start = await page.evaluate(() => {
    const now = Date.now();
    Date.now = () => now;
    return now / 1000;
  });
  await app.press([[40, 200]]);
  const touch = (type, fingers, ms) => app.touch(type, fingers, app.origin, start + 60 + ms / 1000);
  for (let ms = 16; ms <= 160; ms += 16) await touch('touchMove', [[40 + ms / 2, 200]], ms);
  await touch('touchEnd', [], 160);
  await app.settle();
  await expectCarried(app, before, [40, 200], [40 + 80 + 100, 200]);
});

test('a double tap, the wheel and the buttons zoom about their points', async ({ app, page }) => {
  const before = await app.scales();
  const box = await app.id('plot').boundingBox();
  await page.mouse.dblclick(box.x + 80, box.y + 120);
  await app.settle();
  await expectZoom(app, before, [2, 2]);
  await page.mouse.wheel(0, -300);
  await app.settle();
  await expectCarried(app, before, [80, 120], [80, 120]);
  const zoomed = await app.scales();
  expect(zoomed.perUnit[0] / before.perUnit[0]).toBeGreaterThan(2.5);
  await app.tap('zoom-in', 'zoom-in', 'zoom-out');
  await app.settle();
  await expectZoom(app, zoomed, [2, 2]);
});

test('the cursor is placed by a tap, dragged and stepped, and leaves the view alone', async ({ app }) => {
  const before = await app.scales();
  const on = (x) => before.pixelOf([x, Math.cos(x)]);
  await app.tapPlot(on(2));
  await expect(app.id('readout')).toHaveAccessibleName(
    /^x = 2; y1 = -0\.41614\d+, exact -0\.41614684, error 1\.\de-6; y2 = /,
  );
  await app.gesture([on(2)], [on(5)]);
  await expect(app.id('readout')).toContainText('x = 5');
  await expectCarried(app, before, [50, 50], [50, 50]);
  await app.tap('tool-read', 'cursor-next');
  await expect(app.id('readout')).toContainText('x = 5.1');
  await app.tap('cursor-hide');
  await expect(app.id('readout')).toHaveCount(0);
});

test('the legend hides series, and an untouched view refits', async ({ app }) => {
  await app.tap('back');
  await app.solve({ equations: "y1' = 100\ny2' = 1", exact: '' });
  const before = await app.scales();
  await app.tap('legend-0');
  await expect(app.drawn('curve-0')).toHaveCount(0);
  await app.settle();
  expect((await app.scales()).perUnit[1] / before.perUnit[1]).toBeCloseTo(100.1, 0);
  await app.tap('legend-1');
  await expect(app.id('plot-note')).toContainText('Every curve is hidden');
});

test('the logarithmic axis says what it leaves out, and errors can be plotted', async ({ app }) => {
  await app.tap('tool-view', 'log-y');
  await expect(app.id('plot-note')).toContainText('not positive');
  await app.tap('show-errors');
  await expect(app.id('tick-y').filter({ hasText: '1e-6' })).toBeVisible();
  await expect(app.drawn('exact-curve-0')).toHaveCount(0);
});

test('turning the phone mid-gesture leaves a true picture that still answers', async ({ app, page }) => {
  await app.press(PINCHES.level.from);
  await app.slide(PINCHES.level.from, PINCHES.level.to);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.settle();
  await app.touch('touchEnd');
  await expectTrueCurve(app);
  const before = await app.scales();
  await app.gesture([[100, 100]], [[180, 160]]);
  await expectCarried(app, before, [100, 100], [180, 160]);
});
