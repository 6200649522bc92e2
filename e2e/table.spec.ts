import { expect } from '@playwright/test';
import { nineLines, test } from './app';

test.beforeEach(({ app }) => app.open());

const cellsOf = async (row) => (await row.innerText()).trim().split(/\s+/);
const rowAt = (app, x) =>
  app.id('table-row').filter({ has: app.page.getByTestId('table-x').getByText(x, { exact: true }) });

async function tableOf(app, fields) {
  await app.solve(fields);
  await app.tap('view-table');
}

async function every(app, delta) {
  await app.tap('rows-every');
  await app.id('row-spacing').fill(delta);
  await app.id('row-spacing').press('Enter');
}

test('Automatic has round rows with y(1) among them, and the CSV holds the rows shown', async ({ app }) => {
  await tableOf(app, { equations: "y' = y", 'x-end': '2' });
  await expect(app.id('row-spacing')).toHaveValue('0.1');
  expect(Number((await cellsOf(rowAt(app, '1')))[1])).toBeCloseTo(Math.E, 5);
  await expect(app.id('table-key')).toHaveCount(0);

  await every(app, 'pi/4');
  await expect(app.id('table-x')).toHaveText(['0', '0.78539816', '1.5707963', '2']);
  await app.tap('view-graph');
  const [header, ...lines] = (await app.exportCsv()).lines;
  expect([header, ...lines.map((line) => line.split(',').map(Number))]).toEqual([
    'x,y',
    ...[0, Math.PI / 4, Math.PI / 2, 2].map((x) => [x, expect.closeTo(Math.exp(x), 4)]),
  ]);

  await app.tap('view-table', 'rows-steps');
  const steps = await app.id('table-row').count();
  expect(steps).toBeGreaterThan(4);
  expect((await app.exportCsv()).lines).toHaveLength(steps + 1);
});

test('a fixed-step method starts at its steps, and values between them are marked', async ({ app }) => {
  await tableOf(app, { equations: "y' = 2\nE = y^2", x0: '-0.3', 'x-end': '0.1', method: 'euler', h: '0.1' });
  await expect(app.id('table-header')).toHaveText(/^\s*x\s+y\s+E$/);
  await expect(app.id('table-x')).toHaveText(['-0.3', '-0.2', '-0.1', '0', '0.1']);
  await every(app, '0.025');
  expect(await cellsOf(rowAt(app, '0.025'))).toEqual(['0.025', '≈1.6500000', '≈2.7225000']);
  expect(await cellsOf(rowAt(app, '0'))).toEqual(['0', '1.6000000', '2.5600000']);
  await expect(app.id('table-key')).toContainText('≈ interpolated');
});

test('a Δ that cannot be used is refused with its cure, and the rows stay', async ({ app }) => {
  await tableOf(app, { equations: "y' = 1" });
  for (const delta of ['0', '-1', '1e-9', 'x', '']) {
    await every(app, delta);
    await expect(app.id('error-row-spacing')).toHaveText('Enter a number of 0.0005 or more.');
    await expect(app.id('table-x').nth(1)).toHaveText('0.5');
  }
  await every(app, '0,0005');
  await expect(app.id('table-x').nth(1)).toHaveText('0.0005');
  await expect(app.id('error-row-spacing')).toHaveCount(0);
});

test('rows that are off are set apart', async ({ app }) => {
  await tableOf(app, {
    equations: "y' = -50(y - 1)",
    'y0-0': '0',
    'x-end': '1',
    method: 'implicitEuler',
    h: '0.1',
  });
  await expect(app.id('table-off')).toHaveText(['!0.83333333']);
  await expect(app.id('table-key')).toContainText('! off or unconfirmed');
});

test('x stays in view, hidden columns are counted, and one tap reaches the last row', async ({ app }) => {
  await tableOf(app, { equations: nineLines((i) => `y${i}' = ${i}`), method: 'euler', h: '5e-4' });
  await expect(app.id('more-columns')).toHaveAccessibleName('More columns: 7');
  await app.tap('last-row');
  await expect(rowAt(app, '10').getByTestId('table-x')).toBeInViewport({ ratio: 1 });
  await expect(rowAt(app, '10')).toHaveText(/91\.000000$/);
  for (const left of [5, 3, 1]) {
    await app.tap('more-columns');
    await expect(app.id('more-columns')).toContainText(`+${left}`);
  }
  await app.tap('more-columns');
  await expect(app.id('more-columns')).toHaveCount(0);
  await expect(rowAt(app, '10').getByTestId('table-x')).toBeInViewport({ ratio: 1 });
  await app.tap('first-row');
  await expect(rowAt(app, '0').getByTestId('table-x')).toBeInViewport({ ratio: 1 });
});

test('compared runs stand side by side in the table and the CSV', async ({ app }) => {
  await app.solve({ equations: "y' = y", 'x-end': '1', method: 'euler', h: '0.5' });
  await app.tap('tool-compare', 'halve-h', 'view-table');
  await expect(app.id('table-header')).toHaveText(/Euler.*0\.5.*Euler.*0\.25/);
  await expect(rowAt(app, '1')).toHaveText(/2\.2500000.*2\.4414063$/);
  const { lines } = await app.exportCsv();
  expect([lines[0], lines.at(-1)]).toEqual([
    'x,y (euler h=0.5),y (euler h=0.25)',
    `1,${1.5 ** 2},${1.25 ** 4}`,
  ]);
});
