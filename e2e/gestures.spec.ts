import { expect } from '@playwright/test';
import { distance, test } from './app';

const GROWTH = { equations: "y' = y", 'x-end': '3', method: 'rk4', h: '0.1' };

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.solve(GROWTH);
});

async function cursorOf(app) {
  await app.settle();
  await expect(app.id('cursor')).toHaveCSS('opacity', '1');
  const [plot, { x, y, width, height }] = [
    await app.id('plot').boundingBox(),
    await app.id('cursor').boundingBox(),
  ];
  return [x + width / 2 - plot.x, y + height / 2 - plot.y];
}

async function placeCursor(app, x) {
  await app.tapPlot((await app.scales()).pixelOf([x, Math.exp(x)]));
  return cursorOf(app);
}

async function zoomSince(app, before) {
  await app.settle();
  return (await app.scales()).perUnit.map((scale, axis) => scale / before.perUnit[axis]);
}

const about = (...factors) => factors.map((factor) => expect.closeTo(factor, 1));

test('+ keeps the curve in the plot, and − comes back', async ({ app }) => {
  const before = await app.scales();
  const { width, height } = await app.id('plot').boundingBox();
  await app.tap('zoom-in', 'zoom-in', 'zoom-in');
  expect((await zoomSince(app, before)).map((factor) => factor / 8)).toEqual(about(1, 1));
  const shown = (await app.pointsOn('curve-0')).filter(([x, y]) => x > 0 && x < width && y > 0 && y < height);
  expect(distance(shown[0], shown.at(-1))).toBeGreaterThan(width / 2);
  await app.tap('zoom-out', 'zoom-out', 'zoom-out');
  await app.settle();
  expect(distance((await app.scales()).pixelOf([1, 5]), before.pixelOf([1, 5]))).toBeLessThan(2);
});

test('+ zooms about the cursor, which is followed when it is stepped out of view', async ({ app }) => {
  await app.tap('tool-read');
  await app.settle();
  const placed = await placeCursor(app, 1);
  await app.tap('zoom-in', 'zoom-in', 'zoom-in');
  expect(distance(await cursorOf(app), placed)).toBeLessThan(2);
  const zoomed = await app.scales();
  for (let step = 0; step < 10; step++) await app.tap('cursor-next');
  const followed = await cursorOf(app);
  expect((await app.scales()).valueAt(followed)).toEqual(about(2, Math.exp(2)));
  expect(await zoomSince(app, zoomed)).toEqual(about(1, 1));
});

test('a double tap neither places the cursor nor moves it', async ({ app, page }) => {
  const doubleTap = async ([x, y]) => {
    const box = await app.id('plot').boundingBox();
    await page.mouse.dblclick(box.x + x, box.y + y);
    await page.waitForTimeout(400);
  };
  const before = await app.scales();
  await doubleTap(before.pixelOf([1, Math.E]));
  expect(await zoomSince(app, before)).toEqual(about(2, 2));
  await expect(app.id('cursor')).toHaveCount(0);

  await placeCursor(app, 1);
  await doubleTap((await app.scales()).pixelOf([1.3, 4]));
  const cursor = await cursorOf(app);
  expect((await app.scales()).valueAt(cursor)).toEqual(about(1, Math.E));
});

test('two quick taps far apart are two taps', async ({ app, page }) => {
  const before = await app.scales();
  const box = await app.id('plot').boundingBox();
  for (const [x, y] of [1, 2.5].map((at) => before.pixelOf([at, Math.exp(at)])))
    await page.mouse.click(box.x + x, box.y + y);
  expect(before.valueAt(await cursorOf(app))[0]).toBeCloseTo(2.5, 1);
  expect(await zoomSince(app, before)).toEqual(about(1, 1));
});

// prettier-ignore
const PINCHES = {
  'from 38 × 38 pt apart zooms both axes': { from: [[131, 219], [169, 181]], to: [[93, 257], [207, 143]], zoom: [3, 3] },
  'that levels out leaves y alone': { from: [[105, 222], [195, 177]], to: [[30, 202], [270, 197]], zoom: [8 / 3, 1] },
};

for (const [name, { from, to, zoom }] of Object.entries(PINCHES)) {
  test(`a pinch ${name}`, async ({ app }) => {
    const before = await app.scales();
    await app.gesture(from, to);
    expect(await zoomSince(app, before)).toEqual(about(...zoom));
  });
}
