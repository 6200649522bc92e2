import * as fc from 'fast-check';
import { MAX_LABEL_LENGTH } from './tick-labels';
import { ticksOf } from './ticks';
import { finestRadius, fitAxis, fractionOf } from './viewport';

const level = (length) => ({
  length,
  overscan: 120,
  room: (characters) => Math.max(40, 6.6 * characters + 12),
});
const upright = (length) => ({ length, overscan: 120, room: () => 32 });
const labelsOn = (axis, ruler = level(340)) => {
  const { labelled, note } = ticksOf(axis, ruler);
  return [labelled.map(({ label }) => label).join(' '), note];
};

function expectSound(axis, ruler, least) {
  const { labelled, note } = ticksOf(axis, ruler);
  const [, factor = '1', sign, offset = '0'] = /^(?:×(\S+))? ?(?:([+-]) (\S+))?$/.exec(note);
  expect(labelled.length).toBeGreaterThanOrEqual(least);
  expect(new Set(labelled.map(({ label }) => label)).size).toBe(labelled.length);
  labelled.forEach(({ at, label }, k) => {
    const read = Number(label) * Number(factor) + Number(`${sign ?? ''}${offset}`);
    const pixel = fractionOf(axis, at) * ruler.length;
    expect(label.length).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
    expect(
      Math.abs(fractionOf(axis, axis.log ? Math.log10(read) : read) * ruler.length - pixel),
    ).toBeLessThan(1);
    if (k > 0)
      expect(pixel - fractionOf(axis, labelled[k - 1].at) * ruler.length).toBeGreaterThan(
        ruler.room(label.length) - 1.5,
      );
  });
}

const lengths = fc.integer({ min: 280, max: 900 });
const mantissas = fc.integer({ min: -999_999, max: 999_999 }).map((value) => value / 1e5);
const zooms = fc.integer({ min: -10, max: 120 }).map((tenths) => 10 ** (tenths / 10));

test('labels are short, distinct, true and clear of each other at every size and zoom', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -300, max: 306 }),
      mantissas,
      zooms,
      lengths,
      (exponent, mantissa, zoom, length) => {
        const axis = { centre: mantissa * 10 ** exponent, radius: 10 ** exponent / zoom, log: false };
        axis.radius = Math.max(axis.radius, finestRadius(axis));
        expectSound(axis, level(length), 2);
        expectSound(axis, upright(length), 3);
      },
    ),
    { seed: 7, numRuns: 600 },
  );
});

test('so are those of a logarithmic axis', () => {
  fc.assert(
    fc.property(mantissas, zooms, lengths, (mantissa, zoom, length) => {
      expectSound(
        { centre: 25 * mantissa, radius: Math.max(5 / zoom, 1e-10), log: true },
        upright(length),
        2,
      );
    }),
    { seed: 8, numRuns: 600 },
  );
});

test.each([
  [0, 10, '0 2 4 6 8 10', ''],
  [-0.3, 0.3, '-0.3 -0.2 -0.1 0.0 0.1 0.2 0.3', ''],
  [0, 3.5e173, '0 1e173 2e173 3e173', ''],
  [1e-300, 2e-300, '1.0 1.2 1.4 1.6 1.8 2.0', '×1e-300'],
  [-1.79e308, 1.79e308, '-1.5 -1.0 -0.5 0.0 0.5 1.0 1.5', '×1e308'],
  [5, 5 + 4e-9, '0 1e-9 2e-9 3e-9 4e-9', '+ 5'],
])('%d to %d reads %s %s', (low, high, labels, note) => {
  expect(labelsOn(fitAxis(low, high, 0.001))).toEqual([labels, note]);
});

test('a logarithmic axis names decades, or 1, 2 and 5 where there is room', () => {
  expect(labelsOn(fitAxis(-9, -5, 0, true), upright(300))[0]).toBe('1e-9 1e-8 1e-7 1e-6 1e-5');
  expect(labelsOn(fitAxis(0, 2, 0, true), upright(300))[0]).toBe('1 2 5 10 20 50 100');
  expect(labelsOn(fitAxis(0, 173, 0, true), upright(300))[0]).toContain('1e20 1e40');
});
