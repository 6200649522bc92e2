import { expect } from '@playwright/test';
import { LORENZ, nineLines, SLOW_RUN, test } from './app';

test.beforeEach(({ app }) => app.open({ settings: { maxPoints: 200000 } }));

test('Lorenz is drawn, computed by generated code', async ({ app, page }) => {
  await page.evaluate(() => {
    window.sources = [];
    window.Function = new Proxy(Function, {
      construct: (Target, args) => (window.sources.push(args.at(-1)), new Target(...args)),
    });
  });
  await app.solve({ equations: LORENZ, method: 'dopri54' });
  for (const i of [0, 1, 2]) await expect(app.id(`curve-${i}`)).toBeVisible();
  expect((await page.evaluate(() => window.sources)).join()).toMatch(/while[^]*\(28 - t\d+\)/);
});

test('errors and readings stand under their fields', async ({ app }) => {
  await app.fill({ equations: "a' = b\nb' = 2*k", 'x-end': '1,000', exact: 'e^-2x\n0' });
  await expect(app.id('error-equations')).toContainText('Line 2, column 8: Unknown name k');
  await expect(app.id('error-xEndExpr')).toContainText('1000 or 1.000');
  await expect(app.id('reading-exactExprs')).toHaveText('Read as e^(-2)·x');
});

test('a y0 follows its variable while lines are typed', async ({ app }) => {
  await app.fill({ equations: "v' = -u", 'y0-0': '7' });
  await app.id('equations').press('Control+Home');
  await app.id('equations').press('Enter');
  await app.id('equations').press('ArrowUp');
  await app.id('equations').pressSequentially("u' = v");
  await expect(app.id('y0-0')).toHaveValue('1');
  await expect(app.id('y0-1')).toHaveValue('7');
});

test('the field in use and Solve stay in sight when a keyboard takes half the screen', async ({
  app,
  page,
}) => {
  await app.fill({ equations: LORENZ, method: 'dopri54', 'h-min': '1e-9' });
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(app.id('h-min')).toBeInViewport({ ratio: 1 });
  await expect(app.id('solve')).toBeInViewport({ ratio: 1 });
});

test('Cancel ends a slow run and keeps its points, and Solve works again', async ({ app }) => {
  await app.fill(SLOW_RUN);
  await app.tap('solve', 'cancel');
  await expect(app.id('status')).toContainText(/Cancelled at x = \d/);
  await expect(app.drawn('curve-8')).toBeAttached();
  await app.tap('back');
  await app.solve({ h: '0.5', 'x-end': '1', method: 'rk4' });
  await expect(app.id('status')).toContainText('Reached x = 1');
});

test('editing and leaving during a run lose nothing, and the result is offered', async ({ app }) => {
  await app.fill({ ...SLOW_RUN, 'x-end': '1.5' });
  await app.tap('solve');
  await app.fill({ 'x-end': '3' });
  await app.tap('tab-settings');
  await app.id('toast-action').tap({ timeout: 80_000 });
  await expect(app.id('status')).toContainText('Reached x = 1.5');
  await app.tap('back');
  await expect(app.id('x-end')).toHaveValue('3');
});

test('a double tap on Solve opens Results once', async ({ app, page }) => {
  await app.fill({ equations: "y' = y" });
  await app.id('solve').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByTestId('status')).toHaveCount(1);
  await app.tap('back');
  await expect(page.getByTestId('status')).toHaveCount(0);
});

test('reloading Results returns to the editor with the form as it was', async ({ app, page }) => {
  await app.solve({ equations: "y' = x", method: 'rk4', h: '0.3' });
  await page.reload();
  await expect(app.id('equations')).toHaveValue("y' = x");
  await expect(app.id('h')).toHaveValue('0.3');
});

test('New and an example ask before discarding edits', async ({ app }) => {
  await app.fill({ equations: "y' = x" });
  await app.example('Lorenz');
  await app.tap('dialog-cancel', 'tab-solve');
  await expect(app.id('equations')).toHaveValue("y' = x");
  await app.tap('new', 'dialog-choice-0');
  await expect(app.id('equations')).toHaveValue('');
});

test('a saved problem can be renamed and duplicated from its menu', async ({ app, page }) => {
  await app.fill({ equations: "y' = x" });
  await app.saveAs('<b>First</b>');
  await app.tap('tab-saved');
  await app.longPress([100, 30], app.id('saved-row'));
  await page.getByRole('button', { name: 'Rename' }).tap();
  await app.fill({ title: 'Махало/1' });
  await app.tap('dialog-choice-0');
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeHidden();
  await app.longPress([100, 30], app.id('saved-row'));
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await expect(app.id('saved-row')).toHaveText([/^Махало\/1 \(copy\)/, /^Махало\/1y/]);
  await app.tap('tab-solve');
  await app.solve();
  expect((await app.exportCsv()).name).toBe('Махало_1_auto.csv');
});

test('settings change the table and the CSV', async ({ app }) => {
  await app.tap('tab-settings', 'csvStyle-comma', 'sigDigits-4');
  await app.fill({ 'max-points': '100' });
  await app.tap('tab-solve');
  await app.fill({ equations: "y' = 1/3", method: 'euler', h: '0.05' });
  await expect(app.id('error-hExpr')).toContainText('limit of 100 steps. Use h = 0.1 or more');
  await app.solve({ h: '0.5' });
  expect((await app.exportCsv()).lines[2]).toBe('0,5;1,1666666666666667');
  await app.tap('view-table');
  await expect(app.id('table-row').nth(1)).toHaveText(/^\s*0\.5\s+1\.167$/);
});

test('200,000 points of nine equations with exact solutions reach every view', async ({ app }) => {
  await app.solve({
    equations: nineLines((i) => `y${i}' = -${i}y${i}/10`),
    exact: nineLines((i) => `exp(-${i}x/10)`),
    method: 'rk4',
    h: '5e-5',
  });
  await app.tap('view-phase');
  await expect(app.id('orbit')).toBeVisible();
  await app.tap('view-table');
  await expect(app.id('table-header')).toContainText('error_9');
  await expect(async () => {
    await app.id('table').evaluate((list) => list.scrollTo({ y: list.scrollHeight, animated: false }));
    await expect(app.id('table-row').last()).toHaveText(/^\s*10\s+0\.36787944/, { timeout: 500 });
  }).toPass();
  expect(await app.id('table-row').count()).toBeLessThan(150);
});

test('nine lines at the length limit solve', async ({ app }) => {
  await app.solve({ equations: nineLines((i) => `y${i}' = 0${` - y${i}/900`.repeat(221)}`.padEnd(2000)) });
  await expect(app.id('status')).toContainText('Reached x');
});

test('typing after a tap on a number replaces it', async ({ app, page }) => {
  const end = app.id('x-end');
  await end.tap();
  await expect.poll(() => end.evaluate((box) => box.selectionEnd - box.selectionStart)).toBe(2);
  await page.keyboard.type('2');
  await app.tap('key-/');
  await page.keyboard.type('3');
  await expect(end).toHaveValue('2/3');
});
