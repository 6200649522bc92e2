import { expect } from '@playwright/test';
import { distance, LORENZ, test } from './app';

const OVER_A_POLE = { equations: "y' = 1 + y^2", 'y0-0': '0', 'x-end': '2', method: 'euler', h: '0.05' };

test('Automatic’s answer stands under the problem, with a tick', async ({ app }) => {
  await app.open();
  await app.solve({ equations: "y' = (x-10)y", 'x-end': '20' });
  await expect(app.id('verdict-sound')).toBeVisible();
  await expect(app.id('answer')).toHaveText(/^y\(20\) = 1(\.0+)?$/);
  await expect(app.id('results-title')).toHaveText("y' = (x-10)y");
  await expect(app.id(/^(verdict-off|solve-automatic)$/)).toHaveCount(0);
});

test('a run that is off is set apart beside the true solution, and one tap cures it', async ({ app }) => {
  await app.open();
  await app.solve({ equations: "y' = y", 'x-end': '3', method: 'euler', h: '0.25' });
  await expect(app.id('verdict-off')).toContainText('Off by over 5% of the range past x =');
  await expect(app.id('verdict-sound')).toHaveCount(0);
  await expect(app.id('off-stretch')).toBeVisible();
  await app.settle();
  const { pixelOf } = await app.scales();
  expect(distance((await app.pointsOn('true-curve-0')).at(-1), pixelOf([3, Math.exp(3)]))).toBeLessThan(1);

  await app.tap('solve-automatic');
  await expect(app.id('verdict-sound')).toBeVisible();
  await expect(app.id('answer')).toHaveText('y(3) = 20.0855');
  await expect(app.drawn(/^(off-stretch|true-curve-0)$/)).toHaveCount(0);
  await app.tap('back');
  await expect(app.id('method-auto')).toBeChecked();
});

test('the first view frames the true solution, not a run that has left it', async ({ app }) => {
  await app.open();
  await app.solve(OVER_A_POLE);
  await expect(app.id('verdict-off')).toContainText('ends at x = 1.5708');
  await expect(app.id('answer')).toHaveText('y(2) does not exist');
  await app.settle();
  const { pixelOf } = await app.scales();
  expect(pixelOf([0, 0])[1] - pixelOf([1.5, Math.tan(1.5)])[1]).toBeGreaterThan(80);
});

test('Errors needs no exact solution', async ({ app }) => {
  await app.open();
  await app.solve({ equations: "y' = y", 'x-end': '1', method: 'euler', h: '0.5' });
  await app.tap('tool-view', 'show-errors');
  await app.settle();
  const { pixelOf } = await app.scales();
  expect(distance((await app.pointsOn('curve-0')).at(-1), pixelOf([1, Math.E - 2.25]))).toBeLessThan(2);
});

test('chaos is set apart on the phase plane', async ({ app }) => {
  await app.open();
  await app.solve({ equations: LORENZ, method: 'dopri54', 'x-end': '40' });
  await app.tap('view-phase');
  await expect(app.id('verdict-off')).toContainText('only the shape');
  await expect(app.id('off-stretch')).toBeVisible();
});

for (const language of ['en', 'bg', 'de', 'fr', 'es']) {
  test(`in ${language} the plot keeps its share of the screen after a stop`, async ({ app, page }) => {
    await app.open({ settings: { language } });
    await app.solve({ equations: "u' = -sqrt(u)\nv' = u", method: 'euler', exact: 'x\n1/x' });
    await expect(app.id('verdict-off')).toBeVisible();
    const expectShare = async (width, height, share) => {
      await page.setViewportSize({ width, height });
      await app.settle();
      expect((await app.id('plot').boundingBox()).height).toBeGreaterThanOrEqual(share * height);
      await expect(app.id('tool-view')).toBeInViewport({ ratio: 1 });
    };
    for (const view of ['view-phase', 'view-graph']) {
      await app.tap(view);
      await expectShare(320, 568, 0.45);
      await expectShare(390, 844, 0.6);
    }
    for (const tool of await app.id(/^tool-/).all()) {
      await tool.tap();
      await expectShare(390, 844, 0.4);
    }
  });
}
