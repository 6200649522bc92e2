import { expect } from '@playwright/test';
import { nineLines, test } from './app';

const MB = 2 ** 20;
const SMALL = { equations: "y' = 2", method: 'rk4', h: '0.1' };

/** What the page holds after a collection, in MB. */
async function held({ page }) {
  const session = await page.context().newCDPSession(page);
  for (let round = 0; round < 2; round++) await session.send('HeapProfiler.collectGarbage');
  const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
  return { heap: usedSize / MB, arrays: backingStorageSize / MB };
}

/** The browser frees buffers on threads of its own, so what it holds may take a moment to fall. A leak never does. */
const growthOf = (app, kind, before) => expect.poll(async () => (await held(app))[kind] - before[kind]);

async function expectOnlySmallRun(app) {
  await app.solve(SMALL);
  await expect(app.id('verdict-sound')).toBeVisible();
  await expect(app.id('answer')).toContainText('y(10) = 21');
  await expect(app.drawn(/curve-\d/)).toHaveCount(1);
  await app.tap('back');
}

function fullLine(start, term) {
  let line = start;
  for (let k = 0; (line + term(k)).length <= 2000; k++) line += term(k);
  return line;
}

test.slow();
test.beforeEach(({ app }) => app.open({ settings: { maxPoints: 200_000 } }));

test('fifty runs of different equations each show their own answer, in flat memory', async ({ app }) => {
  let warm;
  await app.fill({ method: 'rk4', h: '0.001' });
  for (let k = 1; k <= 50; k++) {
    await app.solve({ equations: `u' = ${k}\nv' = -${k} sin(u) v` });
    await expect(app.id('answer')).toContainText(`u(10) = ${1 + 10 * k}`);
    if (k % 2) await app.tap('view-phase');
    await app.tap('back');
    if (k === 34) warm = await held(app);
  }
  // One run's points take a quarter of a MB.
  await growthOf(app, 'arrays', warm).toBeLessThan(1);
  await growthOf(app, 'heap', warm).toBeLessThan(1.5);
});

test('Back during a comparison of six runs of 200,000 points leaves nothing of them', async ({ app }) => {
  const before = await held(app);
  await app.solve({
    equations: nineLines((i) => `y${i}' = -y${i}/${i} + sin(x)`),
    method: 'euler',
    h: '5e-5',
  });
  await app.tap(
    'tool-compare',
    ...['heun', 'midpoint', 'rk4', 'abm4', 'trapezoid'].map((id) => `compare-${id}`),
  );
  await app.tap('back');
  // React keeps the state before the present one.
  for (let round = 0; round < 2; round++) await expectOnlySmallRun(app);
  await growthOf(app, 'arrays', before).toBeLessThan(2);
});

test('a slider dragged during a check gets a verdict on its last value only', async ({ app, page }) => {
  await app.solve({ equations: "y' = -ky\nz' = sin(50x)y\nk = 0.2", method: 'trapezoid', h: '1e-4' });
  await app.tap('tool-vary');
  const { width } = await app.id('slider-k').boundingBox();
  const stops = [0.5, 0.2, 0.8, 0.3, 0.7, 0.1].map((share) => [[share * width, 22]]);
  for (let k = 1; k < stops.length; k++) {
    await app.press(stops[k - 1], app.id('slider-k'));
    await app.slide(stops[k - 1], stops[k]);
    await expect(app.id(/^verdict-/)).toHaveCount(0);
    await app.touch('touchEnd');
  }
  await expect(app.id('verdict-sound')).toBeVisible();
  const [, y] = (await app.id('answer').textContent()).match(/y\(10\) = ([\d.]+)/);
  expect(Number(y)).toBeCloseTo(Math.exp(-10 * Number(await app.id('value-k').inputValue())), 5);

  await app.press(stops.at(-1), app.id('slider-k'));
  await app.slide(stops.at(-1), stops[0]);
  await page.goBack();
  await app.touch('touchEnd');
  await expectOnlySmallRun(app);
});

test('the longest text is numbered with few views, solved, read within the plot and exported', async ({
  app,
}) => {
  const equations = nineLines((i) => fullLine(`y${i}' = -y${i} + f${i}/999`, (k) => `+sin(${k}y${i})/999`));
  const formulas = Array.from({ length: 51 }, (_, i) =>
    fullLine(`f${i + 1} = x`, (k) => `+cos(${k}.${i}y${(k % 9) + 1})/99`),
  );
  await app.fill({ equations: [equations, ...formulas].join('\n'), 'x-end': '1' });
  await expect(app.drawn('line-wrap')).toHaveCount(60 * 8);
  await app.solve();
  await expect(app.id('verdict-sound')).toBeVisible();
  await app.tap('tool-read', 'cursor-previous', 'tool-read');
  await app.settle();
  const [card, plot] = await Promise.all(['readout', 'plot'].map((id) => app.id(id).boundingBox()));
  expect(card.y).toBeGreaterThanOrEqual(plot.y);
  expect(card.y + card.height).toBeLessThanOrEqual(plot.y + plot.height);
  await expect(app.id('readout')).toContainText(/y9\s=.*f1\s=/);
  const { lines } = await app.exportCsv();
  expect(lines.at(-1).split(',').filter(Boolean)).toHaveLength(1 + 9 + 51);
});
