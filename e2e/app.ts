import { test as base, expect } from '@playwright/test';

export const LORENZ = "u' = 10(v - u)\nv' = u*(28 - w) - v\nw' = u*v - 8/3*w";
export const OSCILLATOR = { equations: "y1' = y2\ny2' = -y1", 'y0-0': '1', 'y0-1': '0', method: 'rk4' };

export const nineLines = (rightSide) => Array.from({ length: 9 }, (_, i) => rightSide(i + 1)).join('\n');

/** The app as a user handles it. Points on the plot are in pixels from its top left corner. */
export class App {
  constructor(page) {
    this.page = page;
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Also finds SVG lines, which count as invisible when they are level or upright. */
  drawn(testId) {
    return this.page.getByTestId(testId);
  }

  async open(stored = {}) {
    await this.page.addInitScript((values) => {
      for (const key in values) localStorage[key] ??= JSON.stringify(values[key]);
    }, stored);
    await this.page.goto('/');
    await this.id('equations').waitFor();
  }

  async tap(...testIds) {
    for (const testId of testIds) {
      await this.id(testId).tap();
      if (/^(view|tool)-/.test(testId))
        await this.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
    }
  }

  async fill({ method, ...fields }) {
    if (method) await this.tap(`method-${method}`);
    for (const [testId, text] of Object.entries(fields)) await this.id(testId).fill(text);
  }

  async solve(fields = {}) {
    await this.fill(fields);
    await this.tap('solve');
    await this.id('plot').waitFor();
  }

  async example(title) {
    await this.tap('tab-examples');
    await this.id('example-row').filter({ hasText: title }).tap();
  }

  async saveAs(title, choice = 0) {
    await this.tap('save');
    await this.id('title').fill(title);
    await this.tap(`dialog-choice-${choice}`);
  }

  /** Real touches. `fingers` lists [x, y] by finger; a `touchEnd` lifts those it lists, or all. */
  async touch(type, fingers = [], origin = this.origin, timestamp) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    const touchPoints = fingers.flatMap((at, id) =>
      at ? { id, x: origin.x + at[0], y: origin.y + at[1] } : [],
    );
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  async press(fingers, target = this.id('plot')) {
    this.origin = await target.boundingBox();
    for (let count = 1; count <= fingers.length; count++)
      await this.touch('touchStart', fingers.slice(0, count));
  }

  async slide(from, to, steps = 8) {
    for (let step = 1; step <= steps; step++) {
      const between = (at, k) =>
        at && at.map((start, axis) => start + ((to[k][axis] - start) * step) / steps);
      await this.touch('touchMove', from.map(between));
    }
  }

  /** Rests before lifting, so that nothing coasts. */
  async gesture(from, to, target) {
    await this.press(from, target);
    await this.slide(from, to);
    await this.page.waitForTimeout(150);
    await this.touch('touchEnd');
    if (!target) await this.settle();
  }

  async longPress(at, target) {
    await this.press([at], target);
    await this.page.waitForTimeout(900);
    await this.touch('touchEnd');
  }

  /** Waits until the tap can no longer become a double tap. */
  async tapPlot([x, y]) {
    await this.id('plot').tap({ position: { x, y } });
    await this.page.waitForTimeout(300);
  }

  /** Waits until the plot has been redrawn and stands still. */
  async settle() {
    for (let before = null, now = ''; now !== before;) {
      await this.page.waitForTimeout(250);
      [before, now] = [now, await this.id('plot').locator('..').innerHTML()];
    }
  }

  /** Converts between pixels and values as a reader would: by the tick labels. */
  async scales() {
    const box = await this.id('plot').boundingBox();
    const [x, y] = await Promise.all(
      ['x', 'y'].map(async (axis) => {
        const ticks = await this.page.getByTestId(`tick-${axis}`).evaluateAll((labels, along) => {
          const shown = labels.filter((label) => label.parentElement.style.opacity === '1');
          return shown.map((label) => {
            const rect = label.getBoundingClientRect();
            return [rect[along] + (along === 'x' ? rect.width : rect.height) / 2, Number(label.textContent)];
          });
        }, axis);
        const [[pixel, value], last] = [ticks[0], ticks.at(-1)];
        return { pixel: pixel - box[axis], value, perUnit: (last[0] - pixel) / (last[1] - value) };
      }),
    );
    return {
      perUnit: [x.perUnit, -y.perUnit],
      valueAt: (at) => [x, y].map((axis, k) => axis.value + (at[k] - axis.pixel) / axis.perUnit),
      pixelOf: (values) => [x, y].map((axis, k) => axis.pixel + (values[k] - axis.value) * axis.perUnit),
    };
  }

  /** Points spread along a drawn path, where they are on the screen. */
  async pointsOn(target, count = 200) {
    const box = await this.id('plot').boundingBox();
    return (typeof target === 'string' ? this.drawn(target) : target).evaluate(
      (path, { x, y, n }) =>
        Array.from({ length: n + 1 }, (_, k) => {
          const point = path
            .getPointAtLength((path.getTotalLength() * k) / n)
            .matrixTransform(path.getScreenCTM());
          return [point.x - x, point.y - y];
        }),
      { ...box, n: count },
    );
  }

  async exportCsv() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap('share', 'export-csv'),
    ]);
    const text = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
    return { name: download.suggestedFilename(), lines: text.trimEnd().split('\r\n') };
  }
}

export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Every test fails on a page error, and on any request that leaves the app's own origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => new URL(request.url()).origin !== baseURL && faults.push(request.url()));
    await run(new App(page));
    expect(faults).toEqual([]);
  },
});

/** Nine heavy equations for 200,000 implicit steps: far longer than any test waits. */
export const SLOW_RUN = {
  equations: nineLines(
    (i) =>
      `y${i}' = ${[1, 2, 3, 4, 5, 6, 7, 8, 9].map((j) => `sin(${i}y${j} + x)tanh(y${i} y${j})`).join(' - ')}`,
  ),
  method: 'trapezoid',
  h: '5e-5',
};
