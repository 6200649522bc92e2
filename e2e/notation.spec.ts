import { expect } from '@playwright/test';
import { endOf, TEXTBOOK } from '../lib/fixtures/textbook';
import { test } from './app';

test.beforeEach(({ app }) => app.open());

for (const from of [0, 10, 20]) {
  test(`textbook problems ${from + 1} to ${from + 10} go through the screen as printed`, async ({ app }) => {
    await app.fill({ method: 'rk4', h: '0.01' });
    for (const [title, equations, header, start, slopes] of TEXTBOOK.slice(from, from + 10)) {
      await app.solve({ equations, 'x-end': `${start[0] + 1}` });
      const { lines } = await app.exportCsv();
      // The formulas' columns follow the variables'.
      const cellsOf = (line) => line.replace('\ufeff', '').split(',', start.length);
      expect([title, cellsOf(lines[0]).join()]).toEqual([title, header]);
      const end = cellsOf(lines.at(-1)).slice(1).map(Number);
      expect(end).toEqual(endOf(start, slopes).map((value) => expect.closeTo(value, 9)));
      await app.tap('back');
    }
  });
}

test('the fields and the results speak the problem’s letters', async ({ app, page }) => {
  await app.fill({ equations: 'd²θ/dt² = -θ', x0: '2', exact: 'cos(t - 2)' });
  await expect(page.getByLabel('θ(2)')).toHaveValue('1');
  await expect(page.getByLabel('θ′(2)')).toHaveValue('0');
  await expect(page.getByLabel('t from')).toHaveValue('2');
  await app.fill({ equations: "d²θ/dt² = -θ\nθ'(2) = 0" });
  await expect(app.id('y0-0')).toBeEditable();
  for (const id of ['y0-1', 'x0']) await expect(app.id(id)).not.toBeEditable();
  await app.solve();
  await expect(app.id('status')).toContainText('Reached t = 10');
  await expect(app.id('max-error')).toContainText(/e-(\d\d|[6-9])/);
});

test('one tap defines an unknown name, and until then the reason stands above Solve', async ({ app }) => {
  await app.fill({ equations: "my' = -ky\n" });
  await app.id('exact').tap();
  await expect(app.id('obstacle')).toContainText('Line 1: Unknown name m');
  await expect(app.id('obstacle')).toBeInViewport({ ratio: 1 });
  await app.tap('define-m', 'define-k');
  await expect(app.id('equations')).toHaveValue("my' = -ky\nm = 1\nk = 1");
  await expect(app.id('solve')).toBeEnabled();
});

test('the maths keys type at the cursor of any field, which keeps the focus', async ({ app, page }) => {
  await app.tap('equations');
  for (const key of "y'=x^2*(1-y)")
    await (/[xy]/.test(key) ? page.keyboard.type(key) : app.tap(`key-${key}`));
  await expect(app.id('equations')).toHaveValue("y'=x^2*(1-y)");
  for (let left = 0; left < 2; left++) await page.keyboard.press('ArrowLeft');
  await app.tap('key-more', 'key-sin', 'key-more', 'key-x', 'key-)');
  await page.keyboard.type(' ');
  await expect(app.id('equations')).toHaveValue("y'=x^2*(1-sin(x) y)");

  await app.id('x-end').selectText();
  await app.tap('key-2', 'key-more', 'key-π');
  await expect(app.id('x-end')).toHaveValue('2π');
  await app.fill({ 'x-end': '12' });
  await app.tap('key-5');
  await expect(app.id('x-end')).toHaveValue('125');
  await app.id('x-end').blur();
  await expect(app.id('maths-keys')).toHaveCount(0);
});

test('in a short window the bars give way to the field in use, and come back', async ({ app, page }) => {
  await app.fill({ equations: "y' = -y", 'x-end': '3' });
  await page.setViewportSize({ width: 780, height: 130 });
  for (const id of ['x-end', 'key-=', 'solve']) await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  for (const id of ['new', 'tab-saved']) await expect(app.id(id)).toHaveCount(0);
  await app.tap('key-+', 'hide-keyboard');
  await expect(app.id('obstacle')).toContainText('x to: The expression ends too early');
  await app.fill({ 'x-end': '3' });
  await app.tap('solve');
  await page.setViewportSize({ width: 780, height: 360 });
  await app.tap('back');
  for (const id of ['new', 'tab-saved', 'save']) await expect(app.id(id)).toBeVisible();
});

test('lines are numbered where they stand, and a long number is whole', async ({ app }) => {
  const equations = `y' = ${'sin(x) + '.repeat(7)}k\n\nk = 1`;
  await app.fill({ equations, 'x-end': '6.283185307179586e-10' });
  await expect(app.id('line-number')).toHaveText(['1', '2', '3']);
  const box = await app.id('equations').boundingBox();
  const last = await app.id('line-number').last().boundingBox();
  expect(box.y + box.height - last.y - last.height).toBeCloseTo(18, -1);
  await expect(app.id('line-wrap')).toHaveCount(2);
  expect(await app.id('x-end').evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(0);
});

test.describe('the higher-order helper', () => {
  test('writes the lines and their y0 fields', async ({ app, page }) => {
    await app.tap('helper', 'order-3');
    await app.fill({ 'helper-right-side': "y''' + 1" });
    await expect(app.id('error-equations')).toContainText('column 1');
    await app.fill({ 'helper-right-side': "y^(2) - y'y^2" });
    await expect(page.getByText('y^(2) is read as the derivative of order 2')).toBeVisible();
    await app.tap('helper-use');
    await expect(app.id('equations')).toHaveValue("y1' = y2\ny2' = y3\ny3' = y3 - y2 y1^2");
    await expect(app.id('y0-2')).toHaveValue('0');
    await expect(app.id('chain-legend')).toContainText('y2 = y′');
  });

  test('hides Solve, changes nothing until Apply, and leaves nothing stale', async ({ app }) => {
    await app.example('Harmonic oscillator');
    await app.tap('helper');
    await app.fill({ 'helper-right-side': '-4y' });
    await expect(app.id('solve')).toHaveCount(0);
    await app.tap('helper-cancel');
    await expect(app.id('equations')).toHaveValue(/ω²y/);
    await app.tap('helper');
    await expect(app.id('helper-right-side')).toHaveValue('');
    await app.fill({ 'helper-right-side': '-4y' });
    await app.tap('helper-use');
    await expect(app.id('equations')).toHaveValue("y1' = y2\ny2' = -4y1");
    await expect(app.id('exact')).toHaveValue('');
    await app.tap('helper', 'new', 'dialog-choice-0');
    await expect(app.id('helper-sheet')).toHaveCount(0);
  });
});
