import { nineLines } from './app';

export const HIGHEST_LIMIT = { settings: { maxPoints: 200000 } };
export const waves = (steps) => ({
  equations: nineLines((i) => `y${i}' = ${i}cos(${i}x/3)/3`),
  method: 'rk4',
  h: `${10 / steps}`,
});

/** Runs in the page. Keeps the longest gap between two turns of a timer, which is the longest stall of the JS thread. */
export function watchStalls() {
  const QUIET_MS = 300;
  const watch = (window.watch = { last: performance.now(), longest: 0, startedAt: 0, changedAt: 0 });
  setInterval(() => {
    const now = performance.now();
    watch.longest = Math.max(watch.longest, now - watch.last);
    watch.last = now;
  }, 1);
  for (const type of ['touchend', 'keydown'])
    document.addEventListener(type, () => (watch.startedAt ??= performance.now()), true);
  const changes = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver(() => (watch.changedAt = performance.now())).observe(document, changes);

  /** Waits until no job is running and the page has stopped changing. */
  watch.quiet = async () => {
    do {
      await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
      await new Promise((resolve) => requestIdleCallback(resolve));
    } while (performance.now() - watch.changedAt < QUIET_MS);
  };

  /** The time to the frame that shows `selector`, and the longest stall until all the work that follows is done. */
  watch.until = async (selector) => {
    while (watch.startedAt === null || !document.querySelector(selector))
      await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
    const time = performance.now() - watch.startedAt;
    await watch.quiet();
    return { time, stall: watch.longest };
  };
}

export const shown = (testId) => `[data-testid="${testId}"]`;
export const gone = (testId) => `body:not(:has(${shown(testId)}))`;

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** Times actions. Targets are found beforehand, so that none of the driver's scripts runs in the page meanwhile. */
export class Meter {
  constructor(app, figures) {
    Object.assign(this, { app, page: app.page, figures });
  }

  static print(figures) {
    for (const [label, rounds] of figures) {
      const [time, stall] = ['time', 'stall'].map((key) => median(rounds.map((round) => round[key])));
      console.log(`| ${label} | ${time.toFixed(0)} ms | ${stall.toFixed(0)} ms |`);
    }
  }

  async record(label, act) {
    this.figures.set(label, [...(this.figures.get(label) ?? []), await act()]);
  }

  async startUp(label) {
    await this.page.addInitScript((selector) => {
      window.watch.result = window.watch.until(selector);
    }, shown('equations'));
    await this.record(label, async () => {
      await this.page.goto('/');
      return this.page.evaluate(() => window.watch.result);
    });
  }

  async timed(label, act, selector) {
    await this.page.evaluate(() => window.watch.quiet());
    await this.record(label, async () => {
      await this.page.evaluate((wanted) => {
        Object.assign(window.watch, { longest: 0, startedAt: null });
        window.watch.result = window.watch.until(wanted);
      }, selector);
      await act();
      return this.page.evaluate(() => window.watch.result);
    });
  }

  async tap(label, target, selector) {
    const locator = typeof target === 'string' ? this.app.id(target) : target;
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    await this.timed(label, () => this.page.touchscreen.tap(x + width / 2, y + height / 2), selector);
  }

  key(label, key) {
    return this.timed(label, () => this.page.keyboard.press(key), 'body');
  }
}
