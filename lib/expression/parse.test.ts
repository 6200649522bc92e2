import { LIMITS, problemOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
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
    ['2xy^2', 36],
    ['y(1-y)', -6],
    ['y(x)(x)', 6],
    ['xe^x', 2 * Math.E ** 2],
    ['2pix', 4 * Math.PI],
    ['xsinx', 2 * Math.sin(2)],
    ['sinxcosx', Math.sin(2) * Math.cos(2)],
    ['sin 2xy + 1', Math.sin(12) + 1],
    ['cos2x', Math.cos(4)],
    ['ln 2 sin x', Math.LN2 * Math.sin(2)],
    ['1/sin x', 1 / Math.sin(2)],
    ['sin^2(x) - cos²x', -Math.cos(4)],
    ['sin²2x', Math.sin(4) ** 2],
    ['ln|x - y - 1|', Math.LN2],
    ['y|x - y| - |x||y|', -3],
    ['√x y', 3 * Math.SQRT2],
    ['√(x + 7)/y + ∛8', 3],
    ['{x[1 - y]}^2', 16],
    ['(-8)^(1/3)', -2],
    ['(x - 10)^(2/3)', 4],
    ['(x - 10)^(-1/3)', -0.5],
    ['pow(x - 34, 3/5)', -8],
    ['sec(x) + csc(x) + cot(x)', 1 / Math.cos(2) + 1 / Math.sin(2) + 1 / Math.tan(2)],
    ['sech x + csch x + coth x', 1 / Math.cosh(2) + 1 / Math.sinh(2) + 1 / Math.tanh(2)],
    ['arcsin(1) + arccos(0) + 4arctan(1)', 2 * Math.PI],
    ['asinh(x) + acosh(y) + atanh(0.5)', Math.asinh(2) + Math.acosh(3) + Math.atanh(0.5)],
    ['atan2(x,-x)', 0.75 * Math.PI],
    ['ceil(2.1) + ceil(-2.1) + ceil(x)', 3],
    ['round(2.5) + round(-2.5) + round(0.49)', 1],
    ['mod(-7,y)', 2],
    ['mod(7, -y)', -2],
    ['xmod(7,4)', 6],
    ['step(x - 2) + 2heaviside(x - y) + 4Step(y)', 5],
    ['if(x<2,1,0) + if(x<=2,2,0) + if(x>2,4,0) + if(x≥2,8,0)', 10],
    ['if(1 < x < y, 1, 0) + if(1 < y < x, 2, 0) + if(y > x ≥ 2, 4, 0)', 5],
    ['if(x > y, ln(x - y), 7)', 7],
  ])('%s is %d', (text, value) => expect(valueOf(text)).toBeCloseTo(value, 12));
});

test('y₁ and y1 are one name', () => {
  expect(read('y₁′ = -y1').prepared.model.variables).toEqual(['y1']);
});

test.each([
  ["y' = y(x - 1)", 6, 'y*(…)'],
  ["y' = y(2)", 6, 'y*(…)'],
  ["y' = y[1 - x]", 6, 'y*(…)'],
  ["y' = sin -x", 6, 'needs brackets'],
  ["y' = sin^x(y)", 6, 'sin(…)^(…)'],
  ["y' = sin^-2(x)", 6, 'sin(…)^(…)'],
  ["y' = g(x)", 6, 'g(x) = …'],
  ["y' = ||y| - 1|", 7, 'inside bars'],
  ["y' = |2|y| - 1|", 10, 'inside bars'],
  ["y' = |y", 6, 'Add “|”'],
  ["y' = [y)", 6, 'Add “]”'],
  ["y' = x < 1", 8, 'if(a < b'],
  ["y' = if(x, 1, 2)", 6, 'if(a < b'],
  ["y' = if(x < 0,5, 1, 2)", 6, 'decimal points'],
  ["y' = max(1; 2)", 11, 'comma between arguments'],
  ["y' = u(x - 2)", 6, 'Try step(…)'],
  ["y' = ex", 6, 'Unknown name ex'],
  ["y' = x2", 6, 'Unknown name x2'],
  ["y' = step1", 6, 'Unknown name step1'],
  ["y' = logx", 6, 'ln or log10'],
  ["y' = log(y)", 6, 'ln or log10'],
  ["y' = Y", 6, 'not the same as y'],
  ["y' = х", 6, 'another alphabet'],
  ["Sin' = 1", 1, 'is taken'],
  ["π' = 1", 1, 'is taken'],
  ["y' = sin⁻¹(x)", 6, 'asin(…)'],
  ["y' = e⁻ˣ", 7, 'Write ^(…)'],
  ["y' = x : 2", 8, 'Write /'],
  ["y' = 1.5×10−3 y", 6, 'Write 1.5*10^-3 or 1.5*10 - 3'],
  ["y' = 2.10⁻³", 6, 'Write 2*10^-3 or 2.1^-3'],
  ["y' = 2.10^-3", 6, 'two ways'],
  ["y' = x²⁺¹", 8, 'Write ^(…)'],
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
  ['2xy', '2·x·y'],
  ['y(1 - y)', 'y·(1 - y)'],
  ['sin 2x cos x', 'sin(2·x)·cos(x)'],
  ['sin²x', 'sin(x)^2'],
  ['y²(x)', '(y^2)·x'],
  ['√y/2', 'sqrt(y)/2'],
  ['y^(1/3)', 'y^(1/3)'],
  ['xy sec(x) if(0 < x <= 1, mod(x, 2), step(y))', 'x·y·sec(x)·if(0 < x ≤ 1, mod(x, 2), step(y))'],
])('%s is shown as %s', (text, reading) => {
  expect(read(`y' = ${text}`).readings).toEqual([{ field: 'equations', line: 1, text: `y' = ${reading}` }]);
});

test.each(['2x + y', 'e^(-2x)', '-x^2', '(1-y^2)y', 'x²y', '8/3*y'])('%s needs no reading', (text) => {
  expect(read(`y' = ${text}`)).toMatchObject({ errors: [], readings: [] });
});

// Each cure is one of the two readings, with x = 2 and y = 3.
test.each([
  ['e^xy', Math.exp(6), 3 * Math.exp(2)],
  ['e^-xy', Math.exp(-6), 3 * Math.exp(-2)],
  ['e^-2xy', Math.exp(-12), 6 * Math.exp(-2)],
  ['e^xy^2', Math.exp(18), 9 * Math.exp(2)],
  ['1/xy', 1 / 6, 3 / 2],
  ['1/xsin(y)', 1 / (2 * Math.sin(3)), Math.sin(3) / 2],
  ['cos x/2', Math.cos(2) / 2, Math.cos(1)],
  ['sin 2x^2', Math.sin(4) ** 2, Math.sin(8)],
  ['sin x y', 3 * Math.sin(2), Math.sin(6)],
  ['sin x*y', 3 * Math.sin(2), Math.sin(6)],
  ['sin x(1 - y)', -2 * Math.sin(2), Math.sin(-4)],
  ['√2xy', 6 * Math.SQRT2, Math.sqrt(12)],
])('%s has two readings, and both are offered', (text, one, other) => {
  const [{ messageKey, params }] = read(`y' = ${text}`).errors;
  expect([messageKey, params.text]).toEqual(['error.twoReadings', text]);
  expect(valueOf(params.one)).toBeCloseTo(one, 6);
  expect(valueOf(params.other)).toBeCloseTo(other, 6);
});

test.each(['(-8)^(1/2)', '(-8)^(2/6)', '(-8)^(1/y)', '(-8)^0.2'])('%s stays undefined', (text) => {
  expect(valueOf(text)).toBeNaN();
});
