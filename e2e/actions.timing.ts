// npm run bench:browser. These print figures; they assert only that the work was done.
import { expect } from '@playwright/test';
import stored from '../lib/fixtures/stored-format-1.json';
import { LORENZ, nineLines, test as base } from './app';
import { gone, HIGHEST_LIMIT, Meter, shown, watchStalls, waves } from './meter';

const ROUNDS = Number(process.env.ROUNDS ?? 3);
const figures = new Map();

const test = base.extend({
  meter: async ({ app, page }, run) => {
    await page.addInitScript(watchStalls);
    await run(new Meter(app, figures));
  },
});
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.afterAll(() => Meter.print(figures));

/** Each round has a new page, where no code has run yet. */
function inRounds(title, body) {
  for (let round = 1; round <= ROUNDS; round++) test(`${title}, round ${round}`, body);
}

const PENDULUM = { equations: "u' = v\nv' = -sin(u) - c v\nc = 0.2", method: 'rk4' };
const FULL_LINES = nineLines((i) => `y${i}' = 0${` - y${i}/900`.repeat(221)}`);
const EXACT = nineLines((i) => `1 + sin(${i}x/3)`);

inRounds('start-up and tabs', async ({ app, meter }) => {
  await meter.startUp('start-up');
  await meter.tap('Settings', 'tab-settings', shown('max-points'));
  await meter.tap('Examples', 'tab-examples', shown('example-row'));
  await meter.tap('opening an example', app.id('example-row').filter({ hasText: 'Lorenz' }), shown('y0-2'));
  await meter.tap('Solve to picture, that example', 'solve', shown('curve-2'));
  await meter.tap('back to the editor', 'back', gone('back'));
  await expect(app.id('solve')).toBeEnabled();
});

for (const [name, equations] of Object.entries({ Lorenz: LORENZ, 'nine full lines': FULL_LINES })) {
  inRounds(`typing, ${name}`, async ({ app, meter }) => {
    await app.open();
    await meter.tap(`the maths keys, ${name}`, 'equations', shown('maths-keys'));
    await app.fill({ equations });
    await meter.key(`keystroke, ${name}`, '0');
    await app.page.keyboard.press('Backspace');
    await meter.tap(`Solve to picture, ${name}`, 'solve', shown('curve-0'));
    await expect(app.id('plot')).toBeVisible();
  });
}

for (const [order, rightSide] of [
  [2, '-y - 0.2y'],
  [9, `0${' - y/900'.repeat(240)}`],
]) {
  inRounds(`the helper, order ${order}`, async ({ app, meter }) => {
    await app.open();
    await meter.tap('opening the helper', 'helper', shown('helper-sheet'));
    await app.tap(`order-${order}`);
    await app.fill({ 'helper-right-side': rightSide });
    await meter.key(`keystroke in the helper, order ${order}`, "'");
    await app.fill({ 'helper-right-side': rightSide });
    await meter.tap(`the helper's Apply, order ${order}`, 'helper-use', shown(`y0-${order - 1}`));
    await expect(app.id('helper-sheet')).toBeHidden();
  });
}

for (const [name, fields, lastCurve] of [
  ['100 × 2', PENDULUM, 1],
  ['20,000 × 9', { ...waves(20000), exact: EXACT }, 8],
  ['200,000 × 9', { ...waves(200000), exact: EXACT }, 8],
]) {
  inRounds(`every view of ${name}`, async ({ app, page, meter }) => {
    await app.open(HIGHEST_LIMIT);
    await app.fill(fields);
    await meter.tap(`Solve to picture, ${name}`, 'solve', shown(`curve-${lastCurve}`));
    await meter.tap(`phase plane, ${name}`, 'view-phase', shown('orbit'));
    await meter.tap(`table, ${name}`, 'view-table', shown('table-row'));
    await meter.tap(`share sheet, ${name}`, 'share', shown('export-csv'));
    const download = page.waitForEvent('download', { timeout: 120_000 });
    await meter.tap(`CSV, ${name}`, 'export-csv', gone('export-csv'));
    expect((await download).suggestedFilename()).toBe('solution_rk4.csv');
  });
}

for (const [name, fields] of [
  ['100 × 2', PENDULUM],
  ['20,000 × 9', { ...waves(20000), exact: EXACT }],
]) {
  inRounds(`every tool on ${name}`, async ({ app, meter }) => {
    await app.open(HIGHEST_LIMIT);
    await app.solve(fields);
    await meter.tap(`Read, ${name}`, 'tool-read', shown('read-x'));
    await meter.tap(`Vary, ${name}`, 'tool-vary', shown('write-back'));
    await meter.tap(`View, ${name}`, 'tool-view', shown('axis-range-x-low'));
    await meter.tap(`Compare, ${name}`, 'tool-compare', shown('halve-h'));
    await meter.tap(`h ÷ 2, ${name}`, 'halve-h', shown('compare-remove'));
    await expect(app.id('compare-row')).toHaveCount(2);
  });
}

for (const [name, h] of [
  ['100 × 2', '0.1'],
  ['20,000 × 2', '5e-4'],
]) {
  inRounds(`Fill on ${name}`, async ({ app, meter }) => {
    await app.open();
    await app.solve({ ...PENDULUM, h });
    await app.tap('view-phase', 'tool-view');
    await meter.tap(`Fill, ${name}`, 'fill', shown('fill-orbits'));
    await expect(app.id('clear-orbits')).toBeEnabled();
  });
}

for (const count of [100, 1000]) {
  inRounds(`${count} saved problems`, async ({ app, meter }) => {
    await app.open({
      problems: Array.from({ length: count }, (_, id) => ({ ...stored.problems[0], id: `${id}` })),
    });
    await meter.tap(`Saved, ${count} problems`, 'tab-saved', shown('saved-row'));
    await meter.tap(`opening one of ${count}`, app.id('saved-row').first(), shown('y0-0'));
    await meter.tap(`the Save dialog, ${count} problems`, 'save', shown('dialog'));
    await meter.tap(`update, ${count} problems`, 'dialog-choice-0', shown('toast'));
    await expect(app.id('toast')).toContainText('Saved');
  });
}
