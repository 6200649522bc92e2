import { expect } from '@playwright/test';
import { COLORS } from '../lib/theme';
import { OSCILLATOR, test } from './app';

test.beforeEach(({ app }) => app.open());

/** Shares the picture, and tells what the captured view said and where each colour lies in the file. */
async function pictureOf(app, colors) {
  const { page } = app;
  await app.tap('share');
  const download = page.waitForEvent('download');
  const shown = page.waitForFunction(() => {
    const figure = document.querySelector('[data-testid=figure]');
    if (!figure?.querySelector('[data-testid=tick-x]')) return null;
    const origin = figure.getBoundingClientRect();
    const texts = [...figure.querySelectorAll('[dir=auto]')].filter((text) =>
      text.checkVisibility({ opacityProperty: true }),
    );
    return texts.map((text) => {
      const { x, y, width, height } = text.getBoundingClientRect();
      return {
        words: text.textContent.replaceAll('\u00a0', ' '),
        box: [x - origin.x, y - origin.y, width, height],
      };
    });
  });
  await app.tap('share-picture');
  const texts = await (await shown).jsonValue();
  const file = await download;
  const bytes = [...Buffer.concat(await (await file.createReadStream()).toArray())];
  const seen = await page.evaluate(
    async ([png, wanted, boxes]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(png)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixelsIn = (...box) => new Uint32Array(context.getImageData(...box).data.buffer);
      const all = pixelsIn(0, 0, image.width, image.height);
      const packed = (hex) => Number(`0xff${hex.slice(1).match(/../g).reverse().join('')}`);
      return {
        width: image.width,
        counts: wanted.map(packed).map((color) => all.filter((pixel) => pixel === color).length),
        inked: boxes.map((box) => new Set(pixelsIn(...box.map((side) => side * devicePixelRatio))).size > 2),
      };
    },
    [bytes, colors, texts.map(({ box }) => box)],
  );
  const words = texts.filter((_, k) => seen.inked[k]).map((text) => text.words);
  return { name: file.suggestedFilename(), words, ...seen };
}

test('Share offers three choices, the CSV first, and closes without one', async ({ app, page }) => {
  await app.solve({ equations: "y' = y" });
  await app.tap('share');
  await expect(page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ })).toContainText([
    'Export CSV',
    'Share the plot as a picture',
    'Share the problem as text',
  ]);
  await app.tap('share-cancel');
  await expect(app.id('export-csv')).toHaveCount(0);
});

test('the picture has the curves that are shown, with axes, legend and equations', async ({ app }) => {
  const { series } = COLORS.light;
  await app.solve({ ...OSCILLATOR, exact: 'cos(x)\n-sin(x)' });
  const both = await pictureOf(app, series.slice(0, 2));
  expect([both.name, both.width]).toEqual(['solution_rk4.png', 1280]);
  expect(both.words).toEqual(
    expect.arrayContaining([
      "y1' = y2",
      "y2' = -y1",
      'y1(0) = 1, y2(0) = 0',
      'y1',
      'y2',
      'exact',
      'x',
      '10',
      '-1.0',
    ]),
  );
  for (const count of both.counts) expect(count).toBeGreaterThan(3000);

  await app.tap('legend-1', 'view-table');
  const one = await pictureOf(app, series.slice(0, 2));
  expect(one.words).not.toContain('y2');
  expect([one.counts[0] > 1000, one.counts[1]]).toEqual([true, 0]);

  await app.tap('view-phase');
  expect((await pictureOf(app, [])).words).toEqual(expect.arrayContaining(['y1', 'y2', 'start']));
});

test('the picture of a comparison names each run alike, and from the table it is the graph', async ({
  app,
}) => {
  await app.solve({ equations: "y' = y", 'y0-0': '1', 'x-end': '1', method: 'euler' });
  await app.tap('tool-compare', 'compare-rk4', 'halve-h');
  await expect(app.id('compare-row')).toHaveCount(4);
  await app.tap('show-convergence', 'view-table');
  const { words } = await pictureOf(app, []);
  expect(words).toContain('x');
  expect(words.filter((word) => word.startsWith('Euler'))).toEqual(['Euler, h = 0.1', 'Euler, h = 0.05']);
});

test('the shared text restores the problem when it is pasted', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const fields = {
    equations: "y'' = -k y  # spring\nk = 4",
    'y0-0': '0',
    'y0-1': '2',
    x0: 'pi',
    'x-end': '2pi',
    h: '0.05',
    exact: 'sin(2x)',
  };
  await app.solve({ ...fields, method: 'heun' });
  const before = await app.exportCsv();
  await app.tap('share', 'share-text');
  await expect(app.id('toast')).toContainText('Copied');

  await app.tap('back', 'new', 'dialog-choice-0');
  await expect(app.id('equations')).toHaveValue('');
  await app.id('equations').focus();
  await page.keyboard.press('Control+V');
  for (const [testId, value] of Object.entries(fields)) await expect(app.id(testId)).toHaveValue(value);
  await app.solve();
  expect(await app.exportCsv()).toEqual(before);
});

test('what is shared has the values that were varied, and the plot of errors if that is open', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.solve({ equations: "y' = k y\nk = 1", 'x-end': '1', method: 'heun', h: '0.1' });
  await app.tap('tool-vary');
  await app.id('value-k').fill('1.5');
  await app.id('value-k').press('Enter');
  await app.tap('share', 'share-text');
  await expect(app.id('toast')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^y' = k y\nk = 1\.5\n/);

  await app.tap('tool-compare', 'halve-h', 'show-convergence');
  await app.drawn('convergence').waitFor();
  const { words, counts } = await pictureOf(app, [COLORS.light.series[0]]);
  expect(words).toEqual(
    expect.arrayContaining(['k = 1.5', 'h', 'error', expect.stringMatching(/^Heun.*2$/)]),
  );
  expect(counts[0]).toBeGreaterThan(500);
});

test('the picture is on white paper in the dark theme too', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.solve(OSCILLATOR);
  const { counts } = await pictureOf(app, [
    COLORS.light.surface,
    COLORS.light.series[0],
    COLORS.dark.surface,
  ]);
  expect([counts[0] > 1e6, counts[1] > 3000, counts[2]]).toEqual([true, true, 0]);
});

test('Share names the rows that are off, and the CSV keeps its columns', async ({ app }) => {
  await app.solve({ equations: "y' = 1 - t + 4y", 'x-end': '1', method: 'euler', h: '0.1' });
  await app.tap('tool-compare', 'compare-rk4', 'share');
  await expect(app.id('csv-note')).toHaveText(/unconfirmed:\st = 0\.5 … 1 \(Euler, h = 0\.1\)$/);
  await app.tap('share-cancel', 'compare-rk4');
  expect((await app.exportCsv()).lines[0]).toBe('t,y');
  await app.tap('solve-automatic');
  await app.id('verdict-sound').waitFor();
  await app.tap('share');
  await expect(app.id('export-csv')).toBeVisible();
  await expect(app.id('csv-note')).toHaveCount(0);
});
