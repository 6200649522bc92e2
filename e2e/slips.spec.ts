import { expect } from '@playwright/test';
import stored from '../lib/fixtures/stored-format-1.json';
import { LORENZ, SLOW_RUN, test } from './app';

const LONG_TITLE = 'damped_pendulum_large_amplitude_run_2027_01_06';
const MANY = [...'ABCDEFGHIJ'];

const saved = (titles) => ({
  problems: titles.map((title) => ({ ...stored.problems[0], id: title, title })),
});
const titlesIn = (page) =>
  page.evaluate(() =>
    JSON.parse(localStorage.problems)
      .map(({ title }) => title)
      .sort(),
  );
const row = (app, title) => app.id('saved-row').filter({ has: app.page.getByText(title, { exact: true }) });
const menuItem = (page, name) => page.getByRole('button', { name, exact: true });

async function swipeAway(app, title) {
  await app.gesture([[290, 30]], [[40, 30]], row(app, title));
  await expect(row(app, title)).toHaveCount(0);
}

async function centreOf(target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The second tap lands a little off, as soon as the screen has changed. Then it waits to see what that did. */
async function doubleTap(page, [x, y], hasChanged, tap = (...at) => page.touchscreen.tap(...at)) {
  await tap(x, y);
  await hasChanged();
  await tap(x + 5, y + 3);
  await page.waitForTimeout(700);
}
const appears = (page, selector) => () =>
  page.waitForFunction((css) => document.querySelector(css), selector);
const goes = (page, selector) => () => page.waitForFunction((css) => !document.querySelector(css), selector);
const DIALOG = '[data-testid=dialog]';

test.describe('the second half of a double tap', () => {
  for (const pointer of ['finger', 'mouse']) {
    test(`by ${pointer} does not answer the question that the first raised`, async ({ app, page }) => {
      await app.open();
      await app.fill({ equations: "y' = x" });
      await app.example('Lorenz');
      const discard = await centreOf(app.id('dialog-choice-0'));
      await app.tap('dialog-cancel');
      await page.waitForTimeout(700);
      const click = pointer === 'mouse' ? (...at) => page.mouse.click(...at) : undefined;
      await doubleTap(page, discard, appears(page, DIALOG), click);
      await expect(app.id('dialog')).toBeVisible();
      await page.touchscreen.tap(...discard);
      await expect(app.id('equations')).not.toHaveValue("y' = x");
    });
  }

  test('on Cancel does not reach the list', async ({ app, page }) => {
    await app.open();
    await app.fill({ equations: "y' = x" });
    await app.example('Lorenz');
    await doubleTap(page, await centreOf(app.id('dialog-cancel')), goes(page, DIALOG));
    await expect(app.id('dialog')).toHaveCount(0);
  });

  test('on Undo does not open a problem', async ({ app, page }) => {
    await app.open(saved(MANY));
    await app.tap('tab-saved');
    await swipeAway(app, 'A');
    await doubleTap(page, await centreOf(app.id('toast-action')), goes(page, '[data-testid=toast]'));
    await expect(page).toHaveURL(/saved/);
    expect(await titlesIn(page)).toEqual(MANY);
  });

  test('on the menu’s Delete does not open a problem', async ({ app, page }) => {
    await app.open(saved(MANY));
    await app.tap('tab-saved');
    await app.longPress([100, 30], row(app, 'A'));
    await doubleTap(page, await centreOf(menuItem(page, 'Delete')), goes(page, '[aria-label=Duplicate]'));
    await expect(page).toHaveURL(/saved/);
    expect(await titlesIn(page)).toEqual(MANY.slice(1));
  });

  test('on an example does not change its method', async ({ app, page }) => {
    await app.open();
    await app.example('Exponential growth');
    const chip = await centreOf(app.id('method-trapezoid'));
    await app.tap('tab-examples');
    await page.waitForTimeout(700);
    await doubleTap(page, chip, () => page.waitForFunction(() => location.pathname === '/'));
    await app.tap('new');
    await expect(app.id('equations')).toHaveValue('');
  });
});

test('a quick tap elsewhere counts, and so does each quick tap on a button that stays', async ({
  app,
  page,
}) => {
  await app.open();
  await app.fill({ equations: "y' = x" });
  await app.tap('new');
  const discard = await centreOf(app.id('dialog-choice-0'));
  await app.tap('dialog-cancel', 'new');
  await page.touchscreen.tap(...discard);
  await expect(app.id('equations')).toHaveValue('');
  await page.waitForTimeout(700);
  await app.tap('equations');
  const key = await centreOf(app.id('key-7'));
  for (let taps = 0; taps < 2; taps++) await page.touchscreen.tap(...key);
  await expect(app.id('equations')).toHaveValue('77');
});

test('a row whose menu was cancelled opens at the next tap', async ({ app, page }) => {
  await app.open(saved(['A']));
  await app.tap('tab-saved');
  await app.longPress([100, 30], row(app, 'A'));
  await menuItem(page, 'Cancel').tap();
  await app.tap('saved-row');
  await expect(app.id('x-end')).toHaveValue('4pi');
});

test('one Undo restores every delete, whatever was said meanwhile', async ({ app, page }) => {
  await app.open(saved(['A', 'B', 'C']));
  await app.tap('tab-saved');
  await swipeAway(app, 'A');
  await swipeAway(app, 'B');
  await app.longPress([100, 30], row(app, 'C'));
  await menuItem(page, 'Duplicate').tap();
  await expect(app.id('toast')).toHaveText('Saved “C (copy)”Deleted 2 problemsUndo');
  await app.tap('toast-action');
  await expect.poll(() => titlesIn(page)).toEqual(['A', 'B', 'C', 'C (copy)']);
});

test('Return does not discard edits', async ({ app, page }) => {
  await app.open();
  await app.fill({ equations: "y' = x" });
  await app.tap('new');
  await expect(app.id('dialog').locator(':focus')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(app.id('dialog')).toHaveCount(0);
  await expect(app.id('equations')).toHaveValue("y' = x");
});

test('the title dialog opens with the old title selected', async ({ app, page }) => {
  await app.open(saved(['A']));
  await app.tap('tab-saved', 'saved-row', 'save');
  await expect(app.id('title')).toBeFocused();
  await expect(app.id('title')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('B\n');
  await expect.poll(() => titlesIn(page)).toEqual(['A', 'B']);
});

test('Undo stays on the screen beside a long title', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(saved([LONG_TITLE]));
  await app.tap('tab-saved');
  await swipeAway(app, LONG_TITLE);
  const { x, width } = await app.id('toast-action').boundingBox();
  expect(x + width).toBeLessThan(320);
});

test('a toast does not cover the menu', async ({ app, page }) => {
  await app.open(saved([LONG_TITLE, 'B']));
  await app.tap('tab-saved');
  await swipeAway(app, LONG_TITLE);
  await app.longPress([100, 30], row(app, 'B'));
  for (const name of ['Rename', 'Duplicate']) await menuItem(page, name).tap({ trial: true, timeout: 2000 });
  await expect(app.id('toast')).toBeAttached({ timeout: 100 });
});

for (const [way, open] of [
  ['an example', (app) => app.example('Lorenz')],
  ['New', (app) => app.tap('new')],
]) {
  test(`opening ${way} ends the run under way`, async ({ app, page }) => {
    await app.open({ settings: { maxPoints: 200000 } });
    await app.fill(SLOW_RUN);
    await app.tap('solve');
    await open(app);
    await app.tap('dialog-choice-0');
    await expect(app.id('solve')).toBeVisible({ timeout: 2000 });
    await page.waitForTimeout(500);
    await expect(page.getByTestId(/^(status|toast)$/)).toHaveCount(0);
    await app.solve({ equations: "y' = 1", method: 'rk4', h: '0.5', 'x-end': '2' });
    await expect(app.id('status')).toContainText('Reached x = 2');
  });

  test(`opening ${way} shows the top of the form`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await app.open();
    await app.fill({ equations: LORENZ });
    await app.fill({ exact: 'x' });
    await expect(app.id('equations')).not.toBeInViewport();
    await open(app);
    await app.tap('dialog-choice-0');
    await expect(app.id('equations')).toBeInViewport({ ratio: 1 });
  });
}

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the first export opens in Excel: semicolons, and a byte-order mark for θ', async ({ app }) => {
    await app.open();
    await app.solve({ equations: "θ' = 1", method: 'euler', h: '0.5' });
    expect((await app.exportCsv()).lines.slice(0, 3)).toEqual(['\ufeffx;θ', '0;1', '0,5;1,5']);
  });
});
