import { lastY, LIMITS, problemOf, runOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { rewriteHigherOrder } from './higher-order';
import { prepare } from './prepare';
import { withValues } from './rewrite-values';

// Text as it comes from books, PDFs, other programs and phone keyboards.

const t = translator(en);
const FIELDS = {
  y0Exprs: ['3', '0.3', '0.4', '0.2'],
  x0Expr: '2',
  xEndExpr: '3',
  method: 'euler',
  hExpr: '1',
};
const read = (text, fields) => prepare(problemOf(text, { ...FIELDS, ...fields }), LIMITS);
const endOf = (text) => lastY(runOf(text, FIELDS));
const wordsOf = (faults) => faults.map(({ messageKey, params }) => t(messageKey, params));

test.each([
  ['𝑑𝑦/𝑑𝑥 = 𝑒^𝑥', "y' = exp(x)"],
  ["y' = sin(x).", "y' = sin(x)"],
  ["y' = y, y(0) = 0.5. # from the book", "y' = y, y(0) = 0.5"],
  ["y^{(4)} + y'' = y^{(3)}", "y'''' = y''' - y''"],
  ['yʺ = x ✕ y ➖ 1', "y'' = x*y - 1"],
  ["y' = 2·10^2 y + x²·3", "y' = 200*y + 3*x^2"],
  ["y' = 1e-3t + 2e-3y + 1/2t + y/2 t", "y' = 0.001*t + 0.002*y + 0.5*t + 0.5*y*t"],
  ["y' = e^t/2 + 1/(e-1) + e - t", "y' = exp(t)/2 + 1/(exp(1) - 1) + exp(1) - t"],
  ["y' = a atan(y) + 2(3), a = 2", "y' = 2*atan(y) + 6"],
  ["y' = F, F = 2mg, m = 2, g = 3", "y' = 12"],
  ["y' = -y, y(2) = 0.5 N, N = 6", "y' = -y"],
  ["y' = 10^-3t + k/m(y - 1) + 1/y(t) + 1/y²(t), k = 4, m = 2", "y' = t/1000 + 2*(y - 1) + 1/y + 1/y^2"],
  ["y' = 1/f(t, y) + 10.000, f(t, y) = t y", "y' = 1/(t*y) + 10"],
  ["T' = t - T", "y' = t - y"],
  ['dT/dt = t', "y' = t"],
  ["y' + y^(2) = 0", "y' = -y^2"],
])('%s is %s', (typed, plain) =>
  expect(endOf(typed)).toEqual(endOf(plain).map((y) => expect.closeTo(y, 12))),
);

// The slope with x = 2 and y = 3, by the rules and as it was most likely meant.
describe.each([
  ['e^2x', 2 * Math.exp(2), Math.exp(4)],
  ['e^-2x^2', 4 * Math.exp(-2), Math.exp(-8)],
  ['e^-x/4', Math.exp(-2) / 4, Math.exp(-0.5)],
  ['3e−2x', 0.06, 3 * Math.exp(-4)],
  ['5e2x', 1000, 5 * Math.exp(4)],
  ['y e−2x', 3 * Math.E - 4, 3 * Math.exp(-4)],
  ['1.5 e-3', 1.5 * Math.E - 3, 0.0015],
  ['y/2x', 3, 0.75],
  ['x²/2y²', 18, 2 / 9],
  ['y/2(x + 1)', 4.5, 0.5],
  ['y/x(1 + x)', 4.5, 0.5],
  ['1/(x + 1)(x + 2)', 4 / 3, 1 / 12],
  ['y/2√x', 1.5 * Math.SQRT2, 1.5 / Math.SQRT2],
  ['x/2y(x)', 3, 1 / 3],
  ['2^-3x', 0.25, 1 / 64],
  ['e^2(x + 1)', 3 * Math.exp(2), Math.exp(6)],
  ['e^-(x + 1)/2', Math.exp(-3) / 2, Math.exp(-1.5)],
  ['e(-x)', -2 * Math.E, Math.exp(-2)],
  ['0,5y + 10.000', 11.5, 10001.5],
  ['y^1/2', 1.5, Math.sqrt(3)],
  ['y^-1/2', 1 / 6, 1 / Math.sqrt(3)],
  ['9·81', 729, 9.81],
  ['3 × 104', 312, 30000],
  ['2.10³', 2.1 ** 3, 2000],
  ['10−3', 7, 0.001],
  ['y + x   (5)', 13, 5],
])('%s', (typed, byRule, meant) => {
  const slopeOf = (rightSide) => endOf(`y' = ${rightSide}, y(2) = 3`)[0] - 3;

  test('is refused with both readings', () => {
    const [{ messageKey, params }] = read(`y' = ${typed}, y(2) = 3`).errors;
    expect(messageKey).toBe('error.twoReadings');
    expect(slopeOf(typed.replace(params.text, params.one))).toBeCloseTo(byRule, 9);
    expect(slopeOf(typed.replace(params.text, params.other))).toBeCloseTo(meant, 9);
  });

  test('is read by the rules in a plain problem, with a note', () => {
    expect(endOf(`y' = ${typed}`)[0] - 3).toBeCloseTo(byRule, 9);
    expect(read(`y' = ${typed}`).doubts).toMatchObject([{ messageKey: 'error.readOneWay' }]);
  });
});

test('a slip is refused in the exact box and in a field too, and passes the helper in x', () => {
  const { errors } = read("y' + 2y = t", { exactExprs: ['e^-2t'], y0Exprs: ['9·81'] });
  expect(errors.map(({ field, params }) => `${field} ${params.other}`)).toEqual([
    'y0Exprs.0 9.81',
    'exactExprs e^(-2t)',
  ]);
  expect(rewriteHigherOrder(2, 'e^2x').equations).toEqual(["y1' = y2", "y2' = e^2x"]);
});

test.each([
  // These could be read, as another problem.
  ["X'' = -4x", "Write d^2X/dx^2 or x''"],
  ["х'' + x = 0", "or x''"],
  ["y' = (x² + y²)/2xy", '(x^2 + y^2)/(2xy)'],
  ["y^(2) + 3y' + 2y = 0", "Write y'' or y^2"],
  ["y'' + sinxy' = 0", "Write sin(x)*y'"],
  ["y' = √1-y²", '√(1-y^2)'],
  ["y' = √x(1 - y)", '√(x*(1 - y))'],
  ["V' = E - V, E = 12 V", 'no units'],
  ["y' = sqrt[3]{x}", 'LaTeX'],
  ["y' = acos t, a = 2", 'Write a cos for a product, or remove a'],
  ["N' = LN(1 - N), L = 2", 'Write L N for a product'],
  ["y' = Asin(t)", 'Write asin or A sin'],
  ["I' = p - pI, p = 2", 'Write π or p I'],
  ["12. y' = y", '“12.” looks like text'],
  ["(3) y' = y", '“(3)” looks like text'],
  ["m y'' = -y, m = 2, y(0) = 0.1 m", 'no units'],
  ["m y' = -ky - g, m = 2kg, k = 4, g = 9.8", 'no units'],
  // These fail, and the first symptom is not the cause.
  ["y' = ky, k = 0.1 /day", 'Write # before /day'],
  ["Y'' + 2y' = 0", 'Try Y'],
  ["y' = x\nY(0) = 2", 'Try y'],
  ['Dy/dx = y', 'Write dy/dx'],
  ['dydt = -2*y;', 'no derivative yet'],
  ['(x + y)dx - dy = 0', 'no derivative yet'],
  ['(d^2 y)/(dx^2) = -y', 'Write d^2 y/dx^2'],
  ['d^{2}y/dx^{2} = -y', 'Write d^2'],
  ["y'' = -y, dy(0)/dt = 2", "Write y'(0)"],
  ['y′₁ = 1', 'Write y₁′'],
  ['y′1 = 1', 'Write y1′'],
  ['x˙ = -x', "Write '"],
  ['\\frac{dy}{dx} = y', 'LaTeX'],
  ["y_{1}' = 1", 'LaTeX'],
  ["y' = x2 + y", 'Try x^2'],
  ["y' = xe−x", 'Try xe^(…)'],
  ["y' = 20e−0.1t", 'Write e^(…)'],
  ["y'' = -y, y(0) = 1 = y'(0)", 'one too many'],
  ["y'' = f', f = t^2", 'Expand the derivative'],
  ["y' = sin2 x", 'sin^2(…)'],
  ["y' = tan−1(x)", 'Write atan'],
  ["y' = y.^2", 'Write ^'],
  ["y' = x.y", 'Write x*y'],
  ["y' = np.sin(x)", 'Write sin'],
  ["y' = -y // decay", 'comment with #'],
  ["y' = power(y, 2)", 'Try pow'],
  ["y' = senx", 'Try sin'],
  ["y' = sinc(x)", 'Unknown name sinc'],
  ["y' = log_10(y)", 'ln or log10'],
  ["y' = δ(t - 1)", 'no Dirac delta'],
  ["y' = ху", 'another alphabet'],
  ["y' = ¼y", 'Write (1/4)'],
  ["y' = sin 30°", 'Write *pi/180'],
  ["y' = ky, k := 2", 'Write ='],
  ["y' = ky, k -> 2", 'Write ='],
  ["y' = ky, k = 3x10^-2", 'Write *10'],
  ["y' = ky, k = 1.5*^-3", 'Write 1.5e-3'],
  ["y' = ky, k = 1,000,000", 'Write 1000000.'],
  ["y' = ky, k = 1.000.000", 'Write 1000000.'],
  ["y' = ky, k = 12,500.25", 'Write 12500.25'],
  ["y' = y and y(0) = 2", '“and” looks like text'],
  ["{y' = z, z' = -y}", '“{” looks like text'],
  ["y' = y, 0 ≤ t ≤ 2", 'interval goes in its own fields'],
  ["y' = f(y), f(u) = u^2", 'Replace u'],
])('%j is refused with “%s” alone', (text, words) => {
  expect(wordsOf(read(text).errors)).toEqual([expect.stringContaining(words)]);
});

test.each([
  ["X' = -x", "X' is read as dX/dx. If you mean x', write that."],
  ["y' = y + x, x = 0", 'x is read as a constant, and t as the independent variable.'],
])('%s is solved with a note', (text, words) => {
  expect(wordsOf(read(text).doubts)).toEqual([expect.stringContaining(words)]);
});

test('a limit is named whatever else the line holds', () => {
  expect(read(`y' = \\${'y'.repeat(2000)}`).errors).toMatchObject([{ messageKey: 'error.lineTooLong' }]);
});

test.each(['\u2028', '\r', '\r\n'])('a constant after the line end %j can be varied', (end) => {
  const problem = { ...problemOf(''), ...FIELDS, equations: [`y' = k + m${end}k = 1`, 'm = 2'] };
  const varied = withValues(problem, { named: new Map([['k', 5]]), h: null });
  expect(varied.equations).toEqual(["y' = k + m", 'k = 5', 'm = 2']);
});

test('a line that stays is read anew when the lines around it change', () => {
  expect(read("y' = k").errors).toHaveLength(1);
  expect(endOf("y' = k\nk = 2")).toEqual([5]);
  expect(endOf("y' = dy/dx\ndy' = 0\ndx' = 0")[0]).toBe(3.75);
  expect(read("y' = dy/dx").errors).toMatchObject([{ messageKey: 'error.cancels' }]);
});
