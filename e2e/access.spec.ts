import { expect } from '@playwright/test';
import stored from '../lib/fixtures/stored-format-1.json';
import { test } from './app';

const CONTROLS =
  'input, textarea, a, button, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';

async function expectUsable(page) {
  const faults = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const name = control.ariaLabel || control.innerText;
        const isCut = [...control.querySelectorAll('[dir=auto]')].some(
          // A list row shortens its equation on purpose.
          (text) => text.scrollWidth > text.clientWidth + 1 && !text.textContent.includes('='),
        );
        return name && width >= 43.9 && height >= 43.9 && !isCut
          ? []
          : `${control.dataset.testid} “${name}” ${width}×${height}`;
      }),
    );
  expect(faults).toEqual([]);
}

for (const language of ['en', 'bg', 'de', 'fr', 'es']) {
  test(`at 320 px in ${language}, every control has a name, a 44 pt target and its whole label`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.open({ problems: stored.problems, settings: { language } });
    const tour = [
      ['tab-settings'],
      ['tab-examples'],
      ['tab-saved'],
      ['saved-row', 'helper'],
      ['helper-right-side'],
      ['key-more'],
      ['helper-cancel', 'save'],
      ['dialog-cancel', 'solve'],
      ['tool-read'],
      ['tool-vary'],
      ['tool-compare', 'halve-h'],
      ['tool-view'],
      ['view-phase', 'pick-vertical'],
      ['view-table'],
    ];
    for (const taps of tour) {
      await app.tap(...taps);
      await page.waitForTimeout(200);
      await expectUsable(page);
    }
  });
}
