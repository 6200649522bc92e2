import { expect } from '@playwright/test';
import { distance, OSCILLATOR, test } from './app';

const BLOW_UP = { equations: "y' = y^2", 'x-end': '2', h: '0.01' };

test.beforeEach(({ app }) => app.open());

test('1. empty start', async ({ app, page }) => {
  await app.tap('tab-saved');
  await expect(page.getByText('Save a problem from the Solve tab')).toBeVisible();
  await expect(app.id('saved-row')).toHaveCount(0);
});

test('2. exact comparison', async ({ app }) => {
  await app.solve({ equations: "y' = y", 'x-end': '1', method: 'rk4', exact: 'exp(x)' });
  await expect(app.id('end-error')).toHaveText('2.08e-6');
  await expect(app.id('exact-curve-0')).toHaveAttribute('stroke-dasharray', /\d/);
  const { pixelOf } = await app.scales();
  expect(distance((await app.pointsOn('exact-curve-0')).at(-1), pixelOf([1, Math.E]))).toBeLessThan(1);
  await app.tap('tool-read', 'cursor-previous');
  await expect(app.id('readout')).toContainText('y = 2.7182797');
});

test('3. expressions in fields and implicit multiplication', async ({ app }) => {
  await app.solve({ equations: "y' = 2x", 'x-end': '2*pi' });
  await app.tap('view-table');
  await expect(app.id('table-row').last()).toHaveText(/^\s*6\.2831853\s+40\.478418$/);
});

test('4. phase plane', async ({ app, page }) => {
  await app.solve(OSCILLATOR);
  await app.tap('view-phase');
  for (const [width, height] of [
    [390, 844],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await app.settle();
    const { pixelOf, perUnit } = await app.scales();
    const radii = (await app.pointsOn('orbit')).map((point) => distance(point, pixelOf([0, 0])) / perUnit[0]);
    expect(Math.min(...radii)).toBeGreaterThan(0.99);
    expect(Math.max(...radii)).toBeLessThan(1.01);
  }
});

test('5. too many equations', async ({ app }) => {
  await app.fill({ equations: Array.from({ length: 10 }, (_, i) => `y${i + 1}' = 1`).join('\n') });
  await expect(app.id('error-equations')).toHaveText(/Line 10.*limit is 9/);
  await expect(app.id('solve')).toBeDisabled();
});

test('6. divergence', async ({ app }) => {
  await app.solve({ ...BLOW_UP, method: 'euler' });
  await expect(app.id('status')).toContainText(/Divergence after x = 1\.13.*ends at x = 1, where y blows up/);
  await expect(app.id('exit-mark')).toBeVisible();
  await expect(app.drawn('stop-mark')).toBeAttached();
  const { pixelOf } = await app.scales();
  expect(pixelOf([0, 1])[1] - pixelOf([0.9, 10])[1]).toBeGreaterThan(100);
  expect(distance((await app.pointsOn('curve-0'))[0], pixelOf([0, 1]))).toBeLessThan(1);
});

test('7. step too small', async ({ app }) => {
  await app.solve({ ...BLOW_UP, method: 'dopri54', 'h-min': '1e-6' });
  await expect(app.id('status')).toContainText('Step too small at x = 0.9999');
});

test('8. Newton failure', async ({ app }) => {
  await app.solve({ equations: "y' = 1/(y-1)", method: 'implicitEuler' });
  await expect(app.id('status')).toContainText('Newton iteration failed after x = 0');
  await app.tap('back');
  await expect(app.id('equations')).toHaveValue("y' = 1/(y-1)");
});

test('9. save, change and delete', async ({ app, page }) => {
  const row = app.id('saved-row');
  await app.fill({ equations: "y' = -y" });
  await app.saveAs('Test');
  await expect(app.id('toast')).toContainText('Saved');
  await app.tap('new', 'tab-saved');
  const before = await row.textContent();
  await row.tap();
  await expect(app.id('equations')).toHaveValue("y' = -y");
  await app.fill({ method: 'rk4', h: '0.05' });
  await page.waitForTimeout(1000);
  await app.saveAs('Test');
  await app.tap('tab-saved');
  await expect(row).not.toHaveText(before);
  const updated = await row.textContent();

  await app.gesture([[330, 30]], [[80, 30]], row);
  await expect(row).toHaveCount(0);
  await app.tap('toast-action');
  await expect(row).toHaveText(updated);
});

test('10. CSV export', async ({ app }) => {
  await app.solve({ ...OSCILLATOR, 'x-end': '1' });
  const { name, lines } = await app.exportCsv();
  expect([name, lines[0], lines[1]]).toEqual(['solution_rk4.csv', 'x,y1,y2', '0,1,0']);
  await app.tap('view-table');
  await expect(app.id('table-row')).toHaveCount(lines.length - 1);
});

test('11. language switch', async ({ app, page }) => {
  await app.fill({ equations: "y' = 0.5y + k", method: 'rk4' });
  await app.tap('tab-settings', 'language-de');
  await expect(app.id('tab-examples')).toContainText('Beispiele');
  await app.tap('tab-solve');
  await expect(app.id('solve')).toHaveText('Lösen');
  await expect(app.id('error-equations')).toContainText('Zeile 1');
  await expect(app.id('equations')).toHaveValue("y' = 0.5y + k");
  await expect(app.id('h')).toHaveValue('0.1');
  await page.reload();
  await expect(app.id('solve')).toHaveText('Lösen');
});

test('12. examples count', async ({ app }) => {
  await app.tap('tab-examples');
  await expect(app.id('example-row')).toHaveCount(13);
  await app.example('Lorenz');
  await expect(app.id('equations')).toHaveValue(/^x' = .*\ny' = .*\nz' = .*\nσ = 10, ρ = 28, β = 8\/3$/);
  await app.solve();
  await expect(app.id('status')).toContainText('Reached t = 40');
});
