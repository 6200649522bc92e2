import { expect } from '@playwright/test';
import { distance, OSCILLATOR, SLOW_RUN, test } from './app';

const DECAY = { equations: "y' = -ky\nk = 1  # per hour", 'x-end': '4' };

async function enter(app, testId, text) {
  await app.id(testId).fill(text);
  await app.id(testId).press('Enter');
}

const expectNumber = (app, testId, value, digits) =>
  expect.poll(async () => Number(await app.id(testId).inputValue())).toBeCloseTo(value, digits);

/** The last point of a drawn curve is at these values. */
async function expectEnd(app, testId, values) {
  await app.settle();
  const { pixelOf } = await app.scales();
  expect(distance((await app.pointsOn(testId)).at(-1), pixelOf(values))).toBeLessThan(1.5);
}

test.beforeEach(({ app }) => app.open());

test.describe('Read', () => {
  test('finds when a tank reaches 50 g, and the value at a typed x', async ({ app }) => {
    await app.solve({ equations: "Q' = 5 - Q/20", 'y0-0': '0', 'x-end': '60' });
    await app.tap('tool-read');
    await enter(app, 'read-y-0', '50');
    await expectNumber(app, 'read-x', 20 * Math.LN2, 4);
    await enter(app, 'read-x', '2*10');
    await expectNumber(app, 'read-y-0', 100 * (1 - 1 / Math.E), 4);
    await expect(app.id('readout')).not.toContainText('interpolated');

    for (const [field, text, message] of [
      ['read-y-0', '200', 'Q is never 200'],
      ['read-x', '61', 'runs from x = 0 to 60'],
      ['read-x', '2+', 'ends too early'],
    ]) {
      await enter(app, field, text);
      await expect(app.id('tool-fault')).toContainText(message);
    }
  });

  test('steps to extrema, shows a formula, and marks what is interpolated', async ({ app }) => {
    await app.solve({ ...OSCILLATOR, equations: `${OSCILLATOR.equations}\nE = y1^2 + y2^2` });
    await app.tap('tool-read', 'next-minimum');
    await expectNumber(app, 'read-x', Math.PI, 4);
    await expectNumber(app, 'read-y-2', 1, 5);
    await expect(app.id('readout')).toContainText(/E = 0\.99999.*interpolated/);
    await app.tap('next-maximum');
    await expectNumber(app, 'read-x', 2 * Math.PI, 4);
    await enter(app, 'read-x', '0.3');
    await expect(app.id('readout')).not.toContainText('interpolated');
  });

  test('finds the peak of the same quantity after a value has moved it behind the cursor', async ({
    app,
  }) => {
    await app.solve({ equations: "a' = -k a\nb' = k (a - b)\nk = 0.25\na(0) = 1, b(0) = 0" });
    await app.tap('tool-read', 'read-y-1', 'next-maximum');
    await expectNumber(app, 'read-x', 4, 3);
    await app.tap('tool-vary');
    await enter(app, 'value-k', '0.5');
    await app.tap('tool-read', 'next-maximum');
    await expectNumber(app, 'read-x', 2, 3);
  });

  test('on a backward run › moves right', async ({ app }) => {
    await app.solve({ equations: "y' = 1", 'x-end': '-5', method: 'euler', h: '1' });
    await app.tap('tool-read');
    await enter(app, 'read-x', '-2.5');
    await app.tap('cursor-next', 'cursor-next');
    await expect(app.id('read-x')).toHaveValue('-1');
  });

  test('the readout shortens a name and no number, and keeps off its point', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const name = 'concentration_of_the_first_reagent';
    await app.solve({ equations: `${name}' = -${name}`, 'x-end': '15', exact: 'exp(-x)' });
    await app.tap('tool-read', 'cursor-previous', 'tool-read');
    await app.settle();
    const [number, card, cursor] = await Promise.all(
      [app.id('readout').getByText(/=\s3\.059\d+e-7/), app.id('readout'), app.id('cursor')].map((part) =>
        part.boundingBox(),
      ),
    );
    expect(number.x + number.width).toBeLessThanOrEqual(card.x + card.width);
    expect(card.x + card.width).toBeLessThanOrEqual(320);
    expect(card.y + card.height).toBeLessThan(cursor.y);

    await app.tap('tool-vary');
    await expect(app.id('cursor')).toBeVisible();
    await expect(app.id('readout')).toHaveCount(0);
  });
});

test.describe('Vary', () => {
  test('the curve follows the finger under a view that stays, with a ghost and no stale tick', async ({
    app,
  }) => {
    await app.solve(DECAY);
    await app.tap('tool-vary');
    await expect(app.id('verdict-sound')).toBeVisible();
    await app.settle();
    const before = await app.scales();
    const { width } = await app.id('slider-k').boundingBox();
    await app.press([[width / 2, 22]], app.id('slider-k'));
    await app.slide([[width / 2, 22]], [[width / 5, 22]]);
    await app.settle();
    const k = Number(await app.id('value-k').inputValue());
    expect(k).toBeLessThan(0.5);
    await expectEnd(app, 'curve-0', [4, Math.exp(-4 * k)]);
    await expectEnd(app, 'ghost-curve-0', [4, Math.exp(-4)]);
    await expect(app.id(/^verdict-/)).toHaveCount(0);

    await app.touch('touchEnd');
    await expect(app.id('verdict-sound')).toBeVisible();
    expect(Number((await app.id('answer').textContent()).split('=')[1])).toBeCloseTo(Math.exp(-4 * k), 5);
    await app.settle();
    expect(distance((await app.scales()).pixelOf(before.valueAt([100, 100])), [100, 100])).toBeLessThan(1);
    await app.tap('back');
    await expect(app.id('equations')).toHaveValue(DECAY.equations);
  });

  test('values are typed, refused with a reason, reset and written back', async ({ app }) => {
    await app.solve({ ...DECAY, method: 'euler', h: '0.5' });
    await app.tap('tool-vary');
    await enter(app, 'value-k', '7');
    await app.tap('reset-values');
    await expect(app.id('value-k')).toHaveValue('1');
    await enter(app, 'value-h', '1e-9');
    await expect(app.id('tool-fault')).toContainText('limit of 20000 steps');
    for (const [name, text] of Object.entries({ h: '1', k: '1/2', y: '32' }))
      await enter(app, `value-${name}`, text);
    await expect(app.id('answer')).toContainText('y(4) = 2 ±');
    await app.tap('write-back', 'back');
    await expect(app.id('equations')).toHaveValue("y' = -ky\nk = 0.5  # per hour");
    await expect(app.id('y0-0')).toHaveValue('32');
    await expect(app.id('h')).toHaveValue('1');
  });

  test('a finger that only rests on the thumb leaves a typed value alone', async ({ app }) => {
    await app.solve({ ...DECAY, equations: "y' = -ky\nk = 0.987654" });
    await app.tap('tool-vary');
    const { width } = await app.id('slider-k').boundingBox();
    for (const x of [width / 2 - 1, width / 2 + 6]) await app.longPress([x, 22], app.id('slider-k'));
    await expect(app.id('value-k')).toHaveValue('0.987654');
    await expect(app.id('reset-values')).toBeDisabled();
    await app.id('slider-k').tap({ position: { x: width / 4, y: 22 } });
    await expect(app.id('value-k')).toHaveValue(/^0\.4\d?$/);
  });

  test('a view that was not moved widens for a larger orbit, and one that was moved stays', async ({
    app,
  }) => {
    await app.solve({ equations: "u' = v\nv' = -u\nu(0) = a, v(0) = 0\na = 1" });
    await app.tap('view-phase', 'tool-vary');
    await enter(app, 'value-a', '5');
    await app.settle();
    const { width, height } = await app.id('plot').boundingBox();
    const [orbit, ghost] = await Promise.all([
      app.pointsOn(app.drawn('orbit').first()),
      app.pointsOn('ghost-orbit'),
    ]);
    expect([...orbit, ...ghost].filter(([x, y]) => x < 0 || x > width || y < 0 || y > height)).toEqual([]);
    await expect(app.id('legend-key')).toHaveText('before (a = 1)');

    await app.tap('zoom-in');
    await app.settle();
    const { perUnit } = await app.scales();
    await enter(app, 'value-a', '50');
    await app.settle();
    expect((await app.scales()).perUnit).toEqual(perUnit.map((each) => expect.closeTo(each, 0)));
  });

  test('a slider’s range can be edited', async ({ app }) => {
    await app.solve(DECAY);
    await app.tap('tool-vary', 'range-k');
    await enter(app, 'range-k-low', '-1');
    await app.gesture([[60, 22]], [[-30, 22]], app.id('slider-k'));
    await expect(app.id('answer')).toContainText('y(4) = 54.598');
  });
});

test('Compare lists each run’s error and order, and plots error against h', async ({ app }) => {
  await app.solve({ equations: "y' = y", 'x-end': '1', method: 'euler', h: '0.1' });
  await app.tap('tool-compare', 'compare-rk4', 'halve-h');
  await expect(app.id('compare-row')).toHaveText([
    /^Euler, h = 0\.1 y\(1\) = 2\.5937425 error 0\.125$/,
    /^RK4, h = 0\.1 y\(1\) = 2\.7182797 error 2\.0\de-6/,
    /^Euler, h = 0\.05 y\(1\) = 2\.6532977 error 0\.0650 · order 0\.94/,
    /^RK4, h = 0\.05 .* order 3\.9\d/,
  ]);
  await expect(app.drawn('curve-0')).toHaveCount(4);
  await app.tap('halve-h');
  await expect(app.id('compare-row')).toHaveCount(6);
  await app.tap('halve-h');
  await expect(app.id('compare-row').first()).toHaveText(/^Euler, h = 0\.05 y\(1\) = 2\.6532977/);
  await expect(app.id('compare-row').last()).toHaveText(/^RK4, h = 0\.0125 .* order 3\.9\d/);
  await app.tap('show-convergence');
  await expect(app.drawn('slope-guide')).toHaveCount(2);
  await expect(app.id('axis-x')).toHaveText('h');
  await app.tap('show-convergence', 'compare-rk4');
  await expect(app.drawn('curve-0')).toHaveCount(3);
});

test('a slow solve from Vary or Compare can be cancelled', async ({ app }) => {
  await app.id('tab-settings').tap();
  await enter(app, 'max-points', '200000');
  await app.tap('tab-solve');
  await app.solve({ ...SLOW_RUN, h: '0.5', 'x-end': '1' });
  await app.tap('tool-vary');
  await app.id(/^verdict-/).waitFor();
  const answer = await app.id('answer').textContent();
  await enter(app, 'value-h', '5e-6');
  await app.tap('cancel-solving');
  await expect(app.id('value-h')).toHaveValue('0.5');
  await expect(app.id('answer')).toHaveText(answer);
  await expect(app.drawn(/^(cancel-solving|ghost-curve-0)$/)).toHaveCount(0);

  await app.tap('back');
  await app.solve({ method: 'euler', h: '5e-6' });
  await app.tap('tool-compare', 'compare-trapezoid', 'cancel-solving');
  await expect(app.id('compare-trapezoid')).not.toBeChecked();
  await expect(app.id('compare-row')).toHaveCount(1);
});

test('at 320 px the legend is clear of the offer, and a period of the plot', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.solve({ equations: "u' = v\nv' = (1 - u^2)v - u", method: 'euler' });
  const offer = await app.id('solve-automatic').boundingBox();
  const key = await app.id('legend-key').boundingBox();
  expect(key.x + key.width).toBeLessThan(offer.x);
  await app.tap('solve-automatic', 'view-phase', 'tool-vary');
  await expect(app.id('legend-key')).toHaveText('period 6.6633');
  await expect(app.id('cycle-info')).toHaveCount(0);
});

test.describe('View', () => {
  test('takes typed ranges', async ({ app }) => {
    await app.solve(DECAY);
    await app.tap('tool-view');
    await enter(app, 'axis-range-x-low', '10');
    await enter(app, 'axis-range-x-high', '12');
    await app.settle();
    const { width } = await app.id('plot').boundingBox();
    const { valueAt } = await app.scales();
    expect([0, width].map((pixel) => valueAt([pixel, 0])[0])).toEqual(
      [10, 12].map((x) => expect.closeTo(x, 1)),
    );
    await app.tap('reset-view');
    await expectNumber(app, 'axis-range-x-high', 4.12, 2);
  });

  test('on log–log axes a power is a straight line', async ({ app }) => {
    await app.solve({ equations: "y' = 3y/x", x0: '0.01', 'x-end': '100' });
    await app.tap('tool-view', 'log-x', 'log-y');
    await app.settle();
    const points = await app.pointsOn('curve-0', 40);
    const [first, last] = [points[0], points.at(-1)];
    const between = (k) => first.map((start, axis) => start + ((last[axis] - start) * k) / 40);
    expect(Math.max(...points.map((point, k) => distance(point, between(k))))).toBeLessThan(1);
    expect(distance(first, last)).toBeGreaterThan(300);
  });

  test('draws one equation’s slope field, and more solutions that follow a constant', async ({ app }) => {
    await app.solve(DECAY);
    await app.tap('tool-view', 'layer-field');
    await expect(app.id('field')).toBeVisible();
    await app.settle();
    await app.longPress((await app.scales()).pixelOf([2, 0.5]));
    await expect(app.drawn('extra-curve')).toHaveCount(2);
    await app.tap('tool-vary');
    await enter(app, 'value-k', '0.25');
    await app.settle();
    const { pixelOf, valueAt } = await app.scales();
    for (const point of await app.pointsOn(app.drawn('extra-curve').last(), 10)) {
      const [x] = valueAt(point);
      expect(distance(point, pixelOf([x, 0.5 * Math.exp((2 - x) / 4)]))).toBeLessThan(2);
    }
    await app.tap('tool-view', 'clear-orbits');
    await expect(app.drawn('extra-curve')).toHaveCount(0);
  });

  test('gives a tiny variable a scale of its own', async ({ app }) => {
    await app.solve({ equations: "q' = i\ni' = -1e12q", 'y0-0': '1e-6', 'y0-1': '0', 'x-end': '1e-5' });
    await app.tap('tool-view');
    await expect(app.id('axis-range-y-low')).toHaveAccessibleName('Least value');
    await app.tap('own-scales');
    await app.settle();
    for (const i of [0, 1]) expect((await app.id(`curve-${i}`).boundingBox()).height).toBeGreaterThan(250);
    await expect(app.id('legend-1')).toHaveText('i: -1 … 1');
  });

  test('says that it is the error that leaves the frame, and only in the first view', async ({ app }) => {
    await app.example('Blow-up');
    await app.solve();
    await app.tap('tool-view', 'show-errors');
    await expect(app.id('plot-note')).toHaveText('The error of y leaves the frame and reaches 0.56.');
    await app.tap('zoom-out');
    await expect(app.id('plot-note')).toHaveCount(0);
  });
});

test('the ranges in View are those of the plot, however late it is drawn', async ({ app, page }) => {
  await app.solve({ equations: "y' = cos(x)" });
  await app.tap('tool-view');
  await enter(app, 'axis-range-x-high', '4');
  await app.settle();
  await app.tap('view-table');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await app.tap('view-graph');
  await expect(app.id('axis-range-x-high')).toHaveValue('4');
});
