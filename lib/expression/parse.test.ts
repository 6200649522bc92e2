import * as fc from 'fast-check';
import { LIMITS, problemOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { solve } from '../index';
import { prepare } from '../problem/prepare';
import { evaluate } from './evaluate';

const t = translator(en);
const read = (text) => prepare(problemOf(text), LIMITS);
const valueOf = (rightSide) =>
  evaluate(read(`y' = ${rightSide}`).prepared.model.rightSides[0], { x: 2, y: [3] });

describe('with x = 2 and y = 3', () => {
  test.each([
    ['-x^2', -4],
    ['1/2x', 1],
    ['2^-x^2', 1 / 16],
    ['x(1-y)', -4],
    ['x y', 6],
    ['2 - -y', 5],
    ['x²y', 12],
    ['y²(1-y)', -18],
    ['x⁻¹', 0.5],
    ['x¹⁰', 1024],
    ['2e^x', 2 * Math.E ** 2],
    ['2e-x', 2 * Math.E - 2],
    ['2e−1', 0.2],
    ['πx', 2 * Math.PI],
    ['xπ', 2 * Math.PI],
    ['2𝜋𝑥', 4 * Math.PI],
    ['max((0,5), 0)', 0.5],
    ['max(abs(-2,5),1)', 2.5],
    ['MAX(1,000)', 1],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1,5e2', 150],
    ['x ⋅ y\u200b\t', 6],
    ['x – y', -1],
    ['2*10-3', 17],
    ['1.5×10⁻¹', 0.15],
    ['1.10^x', 1.21],
  ])('%s is %d', (text, value) => expect(valueOf(text)).toBeCloseTo(value, 12));
});

test('y₁ and y1 are one name', () => {
  expect(read('y₁′ = -y1').prepared.model.variables).toEqual(['y1']);
});

test.each([
  ["y' = y(1-y)", 6, 'y*(…)'],
  ["y' = 2xy", 7, 'Try x*y'],
  ["y' = xsinx", 6, 'Try x*sin(x)'],
  ["y' = t", 6, 'independent variable is x'],
  ["y' = log(y)", 6, 'ln or log10'],
  ["y' = arctan(y)", 6, 'atan(…)'],
  ["y' = Y", 6, 'Try y'],
  ["y' = х", 6, 'another alphabet'],
  ["x' = 1", 1, 'is taken'],
  ["Sin' = 1", 1, 'is taken'],
  ["π' = 1", 1, 'is taken'],
  ["y'' = -y", 1, 'higher-order helper'],
  ['y” = -y', 1, 'higher-order helper'],
  ['d²y/dx² = -y', 1, 'higher-order helper'],
  ['  dy/dx = y', 3, "y' = …"],
  ['k = 0.5', 1, 'put its value in the equation'],
  ['y(0) = 1', 1, 'own fields'],
  ["y' + y = x", 1, 'alone on the left'],
  ["y' = sin x", 6, 'sin(x)'],
  ["y' = sin^2(x)", 6, 'sin(x)^2'],
  ["y' = sin²(x)", 6, 'sin(x)^2'],
  ["y' = sin⁻¹(x)", 6, 'asin(…)'],
  ["y' = e⁻ˣ", 7, 'Write ^(…)'],
  ["y' = x : 2", 8, 'Write /'],
  ["u' = v, v' = -u", 12, 'start a new line'],
  ["y' = 1.5×10−3 y", 6, 'Write 1.5*10^-3 or 1.5*10 - 3'],
  ["y' = 2.10⁻³", 6, 'Write 2*10^-3 or 2.1^-3'],
  ["y' = 2.10^-3", 6, 'two ways'],
  ["y' = x²⁺¹", 8, 'Write ^(…)'],
  ["y' = cos2x", 6, 'Try cos(2*x)'],
  ["y' = 10 000", 6, 'Write 10000'],
  ["y' = x\u00ady", 7, 'U+00AD'],
  ["y' = 2 3", 8, 'operator is missing'],
  ["y' = 1,000y", 6, 'Write 1000 or 1.000'],
  ["y' = 1.000,5", 6, 'decimal mark'],
  ["E' = 2E-3E", 6, 'exponent or a product'],
  ["e1' = 2e1", 7, 'exponent or a product'],
  ["y' = 1—y", 7, 'signs apart'],
  ["y' = max(0,5,y)", 6, 'two arguments'],
  ["y' = sin(x, y)", 6, 'one argument'],
  ["y' = (y + 1", 6, 'never closed'],
  ["y' = y + 1)", 11, 'never opened'],
  ["y' = y +", 9, 'ends too early'],
  ["y' = * y", 6, 'missing before “*”'],
  ["y' = y'", 7, 'derivative cannot'],
  ["y' = |y|", 6, 'abs(…)'],
  ["y' = [y]", 6, 'round brackets'],
  ["y' = eˣ", 7, '“ˣ”'],
  ["y' = 1e999", 6, 'not a finite number'],
  ["y' = 𝑥 + 😀", 10, '“😀”'],
  [`y' = ${'-'.repeat(101)}y`, 106, '100 deep'],
  [`y' = ${'y^'.repeat(101)}y`, 207, '100 deep'],
  [`y' = ${'y+'.repeat(1000)}y`, 2001, '2000 characters'],
])('%s is refused at column %d with “%s”', (text, column, words) => {
  const [error] = read(text).errors;
  expect(error).toMatchObject({ field: 'equations', line: 1, column });
  expect(t(error.messageKey, error.params)).toContain(words);
});

test.each([
  ['e^-2x', 'e^(-2)·x'],
  ['e^2x', '(e^2)·x'],
  ['1/2x', '(1/2)·x'],
  ['x e−2x', 'x·e - 2·x'],
  ['0.5 e-3', '0.5·e - 3'],
  ['y/2(x+1)', '(y/2)·(x + 1)'],
  ['x^1/2', '(x^1)/2'],
  ['-2^2', '-(2^2)'],
  ['2^3^2', '2^(3^2)'],
])('%s is shown as %s', (text, reading) => {
  expect(read(`y' = ${text}`).readings).toEqual([{ field: 'equations', line: 1, text: `y' = ${reading}` }]);
});

test.each(['2x + y', 'e^(-2x)', '-x^2', '(1-y^2)y', 'x²y', '8/3*y'])('%s needs no reading', (text) => {
  expect(read(`y' = ${text}`)).toMatchObject({ errors: [], readings: [] });
});

test('no text makes validation or solving throw, and every error has a place and a full message', () => {
  const pieces = [..."y'=+-*/^(),.  \n019xe²⁻π—;", 'sin', 'max', 'E', '1e', "y' = ", '\ud835', '\0'];
  const nearMath = fc.array(fc.constantFrom(...pieces), { maxLength: 24 }).map((parts) => parts.join(''));
  const text = fc.oneof(nearMath, fc.string({ unit: 'binary' }));
  const problems = text.chain((typed) =>
    fc.constantFrom(
      problemOf(typed),
      problemOf(`y' = ${typed}`),
      problemOf("y' = -y", { xEndExpr: typed, method: 'rk4' }),
      problemOf("y' = -y", { exactExprs: [typed] }),
    ),
  );
  fc.assert(
    fc.property(problems, (problem) => {
      for (const error of solve(problem, { maxPoints: 100 }).errors ?? []) {
        expect(Math.min(error.line, error.column)).toBeGreaterThanOrEqual(1);
        expect(t(error.messageKey, error.params)).not.toMatch(/\bundefined\b(?! function)/);
      }
    }),
    { seed: 2, numRuns: Number(process.env.FUZZ_RUNS ?? 5000) },
  );
});
