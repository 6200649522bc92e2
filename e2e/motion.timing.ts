// npm run bench:browser. These print figures; they assert only that the work was done.
import { expect } from '@playwright/test';
import { LORENZ, test } from './app';
import { HIGHEST_LIMIT, watchStalls, waves } from './meter';

test.beforeEach(({ page }) => page.addInitScript(watchStalls));

/** Prints how many frames were on time while `act` ran. */
async function framesDuring(page, name, act) {
  await page.evaluate(() => {
    window.watch.longest = 0;
    window.frameTimes = [];
    const note = (time) => window.frameTimes.push(time) && requestAnimationFrame(note);
    requestAnimationFrame(note);
  });
  await act();
  const [times, stall] = await page.evaluate(() => [window.frameTimes, window.watch.longest]);
  const gaps = times
    .slice(1)
    .map((time, k) => time - times[k])
    .sort((a, b) => a - b);
  // Frame times come in whole refreshes, jittering by a tenth of a millisecond.
  const onTime = (100 * gaps.filter((gap) => gap < 17).length) / gaps.length;
  const p95 = gaps[Math.floor(0.95 * gaps.length)];
  console.log(
    `| ${name} | ${gaps.length} frames, ${onTime.toFixed(1)}% on time, p95 ${p95.toFixed(1)} ms | longest stall ${stall.toFixed(0)} ms |`,
  );
}

const GESTURE_CASES = {
  'graph, 20,000 × 9': [waves(20000), []],
  'six runs of 20,000 points': [
    { equations: LORENZ, method: 'rk4', h: '5e-4' },
    [
      'tool-compare',
      ...['euler', 'heun', 'midpoint', 'abm4', 'trapezoid'].map((method) => `compare-${method}`),
      'tool-compare',
    ],
  ],
  'Lorenz orbit, 20,000 points': [
    { equations: LORENZ, method: 'rk4', 'x-end': '100', h: '0.005' },
    ['view-phase'],
  ],
  'pendulum with every layer': [
    { equations: "u' = v\nv' = -sin(u)" },
    ['view-phase', 'tool-view', 'layer-nullclines', 'layer-separatrices', 'fill', 'tool-view'],
  ],
};

for (const [name, [fields, taps]] of Object.entries(GESTURE_CASES)) {
  test(`gestures: ${name}`, async ({ app, page }) => {
    await app.open(HIGHEST_LIMIT);
    await app.solve(fields);
    await app.tap(...taps);
    await app.settle();
    const before = await app.scales();
    const plot = await app.id('plot').elementHandle();
    await framesDuring(page, name, async () => {
      // prettier-ignore
      for (const [from, to] of [
      [[[120, 240], [190, 170]], [[50, 310], [260, 100]]],
      [[[260, 300]], [[40, 100]]],
    ]) {
      await app.press(from, plot);
      await app.slide(from, to, 100);
      await app.touch('touchEnd');
    }
    });
    expect((await app.scales()).perUnit[0] / before.perUnit[0]).toBeCloseTo(3, 1);
  });
}

/** Times a drag of the first slider. */
async function slideDuring(app, page, name) {
  await app.id(/^verdict-/).waitFor();
  await app.settle();
  const slider = app.id(/^slider-/).first();
  const { width } = await slider.boundingBox();
  const [start, left, right] = [0.5, 0.2, 0.8].map((share) => [[share * width, 22]]);
  await app.press(start, slider);
  await framesDuring(page, name, async () => {
    await app.slide(start, left, 50);
    await app.slide(left, right, 100);
  });
}

for (let example = 0; example < 13; example++) {
  test(`slider: example ${example + 1}`, async ({ app, page }) => {
    await app.open();
    await app.tap('tab-examples');
    await app.id('example-row').nth(example).tap();
    await app.solve();
    await app.tap('tool-vary');
    await slideDuring(app, page, await app.id('results-title').textContent());
    await expect(app.drawn('ghost-curve-0')).toBeAttached();
  });
}

const PORTRAITS = {
  'Van der Pol': "u' = v\nv' = m*(1 - u^2)v - u\nm = 1",
  'Lotka–Volterra': "u' = m*u - 0.5u v\nv' = 0.25u v - 0.75v\nm = 1",
  'damped pendulum': "u' = v\nv' = -sin(u) - m*v\nm = 0.2\nu(0) = -9\nv(0) = 3",
};

for (const [name, equations] of Object.entries(PORTRAITS)) {
  test(`slider: every layer of ${name}`, async ({ app, page }) => {
    await app.open();
    await app.solve({ equations });
    await app.tap('view-phase', 'tool-view', 'layer-nullclines', 'layer-separatrices', 'tool-vary');
    await slideDuring(app, page, `${name} with every layer`);
    await expect(app.drawn('ghost-orbit')).toBeAttached();
  });
}

test('memory over fifty runs', async ({ app, page }) => {
  await app.open(HIGHEST_LIMIT);
  await app.fill(waves(20000));
  const session = await page.context().newCDPSession(page);
  for (let run = 1; run <= 50; run++) {
    await app.solve({ 'y0-0': `${run}` });
    await app.tap('back');
    if (![10, 30, 50].includes(run)) continue;
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
    console.log(
      `| after run ${run} | heap ${(usedSize / 1e6).toFixed(1)} MB | buffers ${(backingStorageSize / 1e6).toFixed(1)} MB |`,
    );
  }
  await expect(app.id('y0-0')).toHaveValue('50');
});
