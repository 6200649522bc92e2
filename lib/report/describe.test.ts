import answers from '../fixtures/answers.json';
import { LIMITS, runOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { LOCALES } from '../i18n/locales';
import { translator } from '../i18n/translate';
import { check, solve } from '../index';
import { digitsThatHold } from './answer';
import { describeRun } from './describe';
import { automaticHelps } from './verdict';

const t = translator(en);
const plain = (text) => text.replace(/\u00a0/g, ' ');

function header(text, fields, limits) {
  const run = runOf(text, fields, limits);
  const checked = check(run);
  const { answers, verdict, ...rest } = describeRun(run, checked, t);
  return {
    ...rest,
    run,
    checked,
    answer: answers.map(({ name, rest }) => name + rest).join(', '),
    isSound: verdict.isSound,
    words: plain(verdict.words),
    offers: automaticHelps(run, checked),
  };
}

const auto = { method: 'auto' };
const euler = (hExpr, xEndExpr = '10') => ({ method: 'euler', hExpr, xEndExpr });

describe('the answer', () => {
  test('has no digits and no verdict before the check', () => {
    const { answers, verdict } = describeRun(runOf("y' = y", auto), null, t);
    expect([answers, verdict]).toEqual([[{ name: 'y', rest: '(10) = …' }], null]);
  });

  test('of Automatic has the digits that hold', () => {
    expect(header("y' = y", { ...auto, xEndExpr: '1' })).toMatchObject({
      answer: 'y(1) = 2.71828',
      isSound: true,
      offers: false,
    });
  });

  test.each([
    ['euler', 2.59374],
    ['heun', 2.71408],
  ])('of %s is its own value, with an error that reaches the truth', (method, value) => {
    const { answer } = header("y' = y", { method, xEndExpr: '1' });
    const [shown, error] = answer
      .match(/^y\(1\) = (\S+) ± (\S+)$/)
      .slice(1)
      .map(Number);
    expect(shown).toBe(value);
    expect(error / (Math.E - value)).toBeGreaterThanOrEqual(1);
    expect(error / (Math.E - value)).toBeLessThan(1.2);
  });

  test.each([
    [2.718, 0.004, 3],
    [2.718, 0.006, 2],
    [101325, 40, 4],
    [1e-9, 1e-8, 0],
    [0, 1e-8, 0],
    [0, 0, 6],
  ])('%d ± %d has %d digits that hold', (value, error, digits) => {
    expect(digitsThatHold(value, error)).toBe(digits);
  });

  test.each(answers.filter(({ expect }) => expect.status === 'done' && expect.yLast))(
    'to “$name” is right in every digit shown',
    ({ problem, expect: { yLast } }) => {
      const run = solve(problem, LIMITS);
      describeRun(run, check(run), t).answers.forEach(({ rest }, i) => {
        const [, digits, exponent = 0, error] = rest.match(/= -?([\d.]+)(?:e(-?\d+))?(?: ± (\S+))?$/);
        const unit = 10 ** (exponent - (digits.split('.')[1] ?? '').length);
        expect(Math.abs(parseFloat(rest.split('= ')[1]) - yLast[i])).toBeLessThanOrEqual(
          Number(error ?? unit),
        );
      });
    },
  );

  test('is not said not to exist where the start has no slope', () => {
    expect(header("y y' = x", { ...auto, y0Exprs: ['0'] }).answer).toBe('y(10) is not known');
  });

  test('is 0 with a bound where its error is the larger', () => {
    const { answer } = header("y' = -x/y", { ...auto, xEndExpr: '1' });
    expect(answer).toMatch(/^y\(1\) = 0 ± [\d.]+e-[5-9]$/);
  });

  test.each([
    ["y' = 3y^(2/3)", '0', true],
    ["y' = sqrt(y)(x - 3)", '1', true],
    ["y' = sqrt(1 - y^2)", '-1', true],
    ["y' = sign(y)", '0', true],
    ["y' = -cos(x/4)sign(y)", '1', true],
    ["y' = sqrt(abs(cos(y)))", '0', true],
    ["y' = y^0.9", '0', true],
    ["y' = ceil(y)", '0', true],
    ["y' = -floor(y)", '0', false],
    ["y'' = sqrt(y)\ny'(0) = 0", '0', true],
    ["y'' = -cbrt(y)\ny'(0) = 0", '0', false],
    ["y' = -sqrt(y - z)\nz' = sqrt(y - z)\nz(0) = 0.3", '2', false],
    ["y' = sqrt(1 - y^2)", '0', false],
    ["y' = -sqrt(y)", '1', false],
    ["y' = -sign(y)", '0', false],
    ["y' = abs(y)", '0', false],
    ["y' = y^0.9", '1e-30', false],
  ])('to %s from %s is said to be one of several: %s', (text, y0, isOneOfSeveral) => {
    const { notes, isSound } = header(text, { ...auto, y0Exprs: [y0] });
    expect([isSound, notes]).toEqual([true, isOneOfSeveral ? [t('results.manySolutions')] : []]);
  });

  test('of a cancelled run claims nothing', () => {
    const run = { ...runOf("y' = y", euler('1')), status: 'cancelled', stopX: 4 };
    expect(describeRun(run, null, t)).toMatchObject({
      answers: [{ rest: '(10) not reached' }],
      status: 'Cancelled at x = 4',
      verdict: null,
      notes: [expect.stringContaining('not checked')],
    });
  });
});

// prettier-ignore
const FAULTS = [
  ['a coarse step', "y' = y", euler('0.25', '3'), /^Off by over 5% of the range past x = [\d.]+\. Try a smaller h\.$/, true],
  ['growing swings', "y' = -50y", euler('0.05', '1'), /^Off by over 5% of the range past x = 0\. Euler is unstable at this h\./, true],
  ['a rough start', "y' = -50y", { method: 'trapezoid', xEndExpr: '2' }, /^Off by over 5% of the range between x = 0 and [\d.]+\. /, true],
  ['a loose atol', "y' = (x-10)y", { xEndExpr: '20' }, /^Off by over 5% .* Tighten the tolerances\.$/, true],
  ['a pole that is stepped over', "y' = 1 + y^2", { ...euler('0.1', '2'), y0Exprs: ['0'] }, /ends at x = 1\.5708, where y blows up\. Values past it mean nothing\.$/, true],
  ['a blow-up', "y' = y^2", auto, /ends at x = 1, where y blows up\./, false],
  ['a vertical slope', "y' = -1/y", auto, /ends at x = 0\.5, where the slope of y becomes vertical\./, false],
  ['the domain’s end', "y' = sqrt(1 - x)", auto, /ends at x = 1: sqrt\(1 - x\) with x = 1\.0*\d+ is undefined\./, false],
  ['a pole at 0', "y' = 1/x", { ...auto, x0Expr: '-1' }, /ends at x = 0, where y blows up\./, false],
  ['a pole that no double hits', "y' = -y tan(x)", auto, /ends at x = 1\.5708: tan\(x\) is undefined\./, false],
  ['a part with pi in it', "y' = 1/(pi x)", auto, /: 1\/\(3\.14159·x\) with x = 0 is undefined\./, false],
  ['a number that is none', "y' = asin(3)", auto, /^No single solution can be followed from x = 0: y' is undefined\./, false],
  ['cancellation', "y' = cosh(x)^2 - sinh(x)^2", { ...auto, xEndExpr: '30' }, /^Terms .* cancel .* past x = 1\d/, false],
  ['a start on the edge', "u' = 1\nv' = asin(v)", auto, /from x = 0: asin\(v\) with v = 1\.0+\d+ is undefined\./, false],
  ['no solution at all', "y' = 1/x", auto, /^No single solution .* from x = 0.* Start from another point\.$/, false],
  ['a root too steep to start on', "y' = x^-0.9", auto, /^No single solution can be followed from x = 0: x\^\(-0\.9\)/, false],
  ['0/0 on the way', "y' = x/y", { ...auto, x0Expr: '1', xEndExpr: '-1' }, /values past x = 0 may be off\./, false],
  ['another solution', "y' = 3y^(2/3)", { method: 'rk4', y0Exprs: ['-1'], xEndExpr: '3' }, /^This problem has more than one solution\. Past x = 1\.\d the run leaves/, true],
  ['a step out of the domain', "y' = -y\nz' = sqrt(y)", euler('1.5'), /sqrt\(y\) with y = -[\d.e-]+ is undefined\. Use Automatic\.$/, true],
  ['an undefined start', "y' = sin(x)/x", euler('0.1'), /^sin\(x\)\/x with x = 0 is undefined, but only at the start/, true],
  ['an unstable step', "y' = -20y", euler('0.25', '200'), /^Euler is unstable at this h\. Try a smaller h\.$/, true],
  ['stiffness', "y' = -1e6(y - cos(x))", {}, /^The problem is stiff/, true],
  ['an overflow', "y' = exp(x)/(1 + exp(x))", { method: 'rk4', hExpr: '1', xEndExpr: '800' }, /^exp\(x\) with x = [\d.]+ overflows/, false],
  ['chaos', "u' = 10(v - u)\nv' = u*(28 - w) - v\nw' = u v - 8/3*w", { xEndExpr: '40' }, /values hold up to x = \d+(\.\d)?, and after that only the shape\.$/, true],
];

test.each(FAULTS)('%s gets one cause and one cure', (_, text, fields, words, offers) => {
  const found = header(text, fields);
  expect({ words: found.words, isSound: found.isSound, offers: found.offers }).toEqual({
    words: expect.stringMatching(words),
    isSound: false,
    offers,
  });
  for (const { strings } of Object.values(LOCALES))
    expect(describeRun(found.run, found.checked, translator(strings)).verdict.words).not.toMatch(
      /NaN|= undefined|[{}]/,
    );
});

test('a value past the true solution’s end is said not to exist, and the status stays the method’s', () => {
  expect(header("y' = y^2", euler('0.01', '2'))).toMatchObject({
    answer: 'y(2) does not exist',
    status: 'Divergence after x = 1.13',
    method: 'Euler · h = 0.01 · steps:\u00a0113',
  });
});

test('the point limit is named', () => {
  const { words, answer } = header("y' = cos(100x)", {}, { maxPoints: 100 });
  expect([words, answer]).toEqual([expect.stringContaining('more than 100 steps'), 'y(10) not reached']);
});

test('a wrong exact solution is blamed, and the method keeps its tick', () => {
  const { isSound, notes } = header("y' = -y", { method: 'rk4', exactExprs: ['exp(-2x)'] });
  expect([isSound, notes]).toEqual([true, [expect.stringContaining('Correct the formula')]]);
});

test('Automatic without its five digits shows only those that hold, and says so', () => {
  const { run, checked } = header("y' = y", { ...auto, xEndExpr: '1' });
  const { answers, verdict } = describeRun(run, { ...checked, isSound: false, endErrors: [0.003] }, t);
  expect([answers[0].rest, verdict.words]).toEqual([
    '(1) = 2.72',
    expect.stringContaining('Only the digits shown hold'),
  ]);
});
