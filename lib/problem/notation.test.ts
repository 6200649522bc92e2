import { systemOf } from '../codegen/system';
import { evaluate } from '../expression/evaluate';
import { print } from '../expression/print';
import { share } from '../expression/share';
import { lastY, LIMITS, problemOf, runOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { prepare } from './prepare';

const t = translator(en);
const ONES = Array(9).fill('1');
const read = (text, fields) => prepare(problemOf(text, { y0Exprs: ONES, ...fields }), LIMITS);

/** The independent variable, then each equation solved for its highest derivative. */
function summary(text, fields) {
  const { prepared, errors } = read(text, fields);
  expect(errors).toEqual([]);
  const { model } = prepared;
  const lines = model.variables.map((name, i) => `${name}' = ${print(model.rightSides[i], model)}`);
  return `${model.independent}: ${lines.filter((line) => !/^(.+) = \1$/.test(line)).join('; ')}`;
}

test.each([
  ['d²y/dt² = -y', "t: y'' = -y"],
  ['d^2 y / d z^2 = z', "z: y'' = z"],
  ['d2y/dx2 = -y', "x: y'' = -y"],
  ['d/dt y = y, d(u)/d(t) = 1', "t: y' = y; u' = 1"],
  ['dy(t)/dt = y²(t)', "t: y' = y^2"],
  ['dr/dtheta = theta', "theta: r' = theta"],
  ["y'(s) = s y(s)", "s: y' = s·y"],
  ['Ldi/dt + Ri = 1, L = R = 2', "t: i' = (1 - R·i)/L"],
  ['dx/dt = -x; dy/dt = dxy - dy; d = 2', "t: x' = -x; y' = d·x·y - d·y"],
  ["y' = drag/density; drag = 1; density = 2", "x: y' = drag/density"],
  ["d[A]/dt = -[A][B]\n[B]' = [A]^2", "t: A' = -A·B; B' = A^2"],
  ['mẍ + ẋ = 0, m = 2', "t: x'' = -x'/m"],
  ['θ̈ = -sin θ; ẋ₁ = θ̇', "t: θ'' = -sin(θ); x1' = θ'"],
  ["y' = höhe, höhe = 2", "x: y' = höhe"],
  ["y^(4) + y'' = y^(3)", "x: y'''' = y''' - y''"],
  ['y⁽⁵⁾ = y‴', "x: y''''' = y'''"],
  ["y^(3) y' = x", "x: y' = x/y^3"],
  ["x^2y'' + xy' = y", "x: y'' = (y - x·y')/x^2"],
  ["2f''' + ff'' = 0", "x: f''' = -(f·f'')/2"],
  ["x'' - 2(1 - x²)x' + x = 0", "t: x'' = 2·(1 - x^2)·x' - x"],
  ["y'/y = x", "x: y' = x·y"],
  ["yy'' = 1", "x: y'' = 1/y"],
  ["9yy' + 4x = 0", "x: y' = -(4·x)/(9·y)"],
  ["yy' = x, y(0) = 1", "x: y' = x/y"],
  ["mx'' = -kx, m = k = 2", "t: x'' = -k·x/m"],
  ["my'' = -mg, m = g = 2", "x: y'' = -m·g/m"],
  ["tx' = x + t", "t: x' = (x + t)/t"],
  ["v = x', mv' = -x, m = 2", "t: x' = v; v' = -x/m"],
  ["ky = -y'', k = 2", "x: y'' = -(k·y)"],
  ["k(y' + y) = 1, k = 2", "x: y' = (1 - k·y)/k"],
  ["y' = 2y' - y", "x: y' = y"],
  ["y'' = -E; E = y'^2 + y", "x: y'' = -E"],
  ["x' = vx; vx' = -v vx; v = |vx|", "t: x' = vx; vx' = -v·vx"],
  ["y' = f(x, y), f(x, y) = x + y", "x: y' = f"],
  ["y' = E(t) - y\nE(t) = 10", "t: y' = E - y"],
  ["y' = Acos(t) + acos(y), A = 2", "t: y' = A·cos(t) + acos(y)"],
  ["y' = mod sec, mod = 2, sec = 3", "x: y' = mod·sec"],
  ["y' = x, x = 3", "t: y' = x"],
  ["x' = t, t' = x", "s: x' = t; t' = x"],
  ["# nothing\ny' = 1,5,  # y' = 2, k = 3\n;", "x: y' = 1.5"],
])('%j is read as %s', (text, expected) => expect(summary(text)).toBe(expected));

test.each([
  ["y' = x + t", 1, 10, 'The independent variable is x'],
  ["dy/dt = 1\nz'(x) = 1", 2, 1, 'Both t and x'],
  ['dy/dt = 1, t = 2', 1, 12, 't is the independent variable'],
  ['d²y/dt = 1', 1, 1, 'derivative of one variable'],
  ["d/dt(xy') = x", 1, 1, 'derivative of one variable'],
  ['d(x + y)/dt = 1', 1, 1, 'derivative of one variable'],
  ["(xy')' = y", 1, 6, 'derivative of one variable'],
  ["y'' + y^(3) = 0", 1, 7, "Write y''' or y^3"],
  ["mv' = mg, m = g = 2", 1, 1, "Write m v', or rename mv"],
  ["yy' = -t", 1, 1, "Write y y', or rename yy"],
  ["y' y' = 1", 1, 1, "not linear in y'"],
  ["sin(y') = y", 1, 1, "not linear in y'"],
  ["1/y' = y", 1, 1, "not linear in y'"],
  ["m y'' + y = 0\nm = 0", 1, 1, "factor of y'' is 0"],
  ["u' = v\nv' = u'", 2, 6, "u' cannot stand here"],
  ["y' = z'", 1, 6, 'Give z an equation'],
  ["y' = 1\ny = 2", 2, 1, 'write y(0) = …'],
  ["y' = 1\ny' = 2", 2, 1, 'y is given twice'],
  ["y' = a\na = 2a", 2, 6, 'in terms of itself'],
  ["y' = a\na = 1/0", 2, 1, 'not a finite number'],
  ["y' = e\ne = 0.5", 2, 1, 'is taken'],
  ["y' = k(t)\nk = 2", 1, 6, '“k of”'],
  ["y' = f(y)\nf(t) = sin t", 1, 6, 'only as it is defined: f(t)'],
  ["y' = r(t - 1)\nr = t y", 1, 6, '“r of”'],
  ["y' = m\nm = 2 kg, k = 1, g = 9.8", 2, 7, 'no units'],
  ["y' = 2E-3\nE = 5", 1, 6, 'Write 2*10^-3 or 2*E - 3'],
  ["y'' = -y\ny(0) = 0, y'(1) = 0", 2, 11, 'boundary-value problem'],
  ["y' = y\ny(0) = 1, y(0) = 2", 2, 11, 'y(0) is given twice'],
  ["y' = y\ny'(0) = 1", 2, 1, 'takes no initial value'],
  ["y' = y\nz(0) = 1", 2, 1, 'No equation has the variable z'],
  ["y' = y\ny(0) = x", 2, 8, 'x varies'],
  ["y' = y\n2k = 4", 2, 1, 'Write an equation such as'],
  ['y = x', 1, 1, "y' = …"],
  ['y(0) = 1', 1, 1, 'no derivative yet'],
  [`y' = 1\n${Array.from({ length: 70 }, (_, i) => `k${i} = 1`).join('\n')}`, 61, 1, 'limit is 60'],
])('%j is refused at %d:%d alone, with “%s”', (text, line, column, words) => {
  const { errors } = read(text);
  expect(errors).toMatchObject([{ field: 'equations', line, column }]);
  expect(t(errors[0].messageKey, errors[0].params)).toContain(words);
});

test.each([
  ["my'' + cy' + ky = 0", ['m', 'c', 'k']],
  ["my' = -ky", ['m', 'k']],
  ["P' = rP(1 - P/K)", ['r', 'K']],
  ["y' = rate*y + tau", ['rate', 'tau']],
  ["y' = Fcos(ωt)", ['F', 'ω']],
  ["y' = log(y)", []],
  ["y' = δ(t - 1)", []],
  ["y' = x + t", []],
])('%s lacks %j', (text, names) => expect(read(text).errors[0].missing).toEqual(names));

test.each([
  ["yy' = -x", "yy is read as one name. For a product, write y y'."],
  ["y' = Asin(x)", 'Asin is read as asin. If you mean A sin, write that.'],
  ["y' = y, y0 = 3", 'Nothing uses the constant y0.'],
])('%s is solved, with a doubt', (text, words) => {
  const { errors, doubts } = read(text);
  expect([errors, doubts.map(({ messageKey, params }) => t(messageKey, params))]).toEqual([[], [words]]);
});

test('a rearranged equation and a split definition are shown, and plain ones are not', () => {
  const { readings } = read("2y' + y = k\nz' = -z\nk = ab, a = 2, b = 3");
  expect(readings.map(({ line, text }) => `${line}: ${text}`).sort()).toEqual([
    "1: y' = (k - y)/2",
    '3: k = a·b',
  ]);
});

test('an unfinished 1e is shown with its value', () => {
  const { readings } = read("y' = y", { method: 'dopri54', rtolExpr: '1e' });
  expect(readings).toEqual([{ field: 'rtolExpr', line: 1, text: '1·e = 2.71828' }]);
});

test('initial values in the text take the place of their fields, and of no other', () => {
  const text = "x'' = y, y' = x\nx'(t0) = y(t = t0) = 2a\nt0 = π, a = 4";
  const { prepared, stated } = read(text, { x0Expr: '?', y0Exprs: ['a + 1', '?', ''] });
  expect(prepared.spec).toMatchObject({ x0: Math.PI, y0: [5, 8, 8] });
  expect(Object.fromEntries(stated)).toEqual({ x0Expr: 't0', 'y0Exprs.1': '2a', 'y0Exprs.2': '2a' });
});

describe('constants', () => {
  const spring = (k) => read(`y'' = -ω²y\nω = sqrt(k/m)\nk = ${k}, m = 2`).prepared;

  test('come after those that they use', () => {
    const { model, spec } = spring(8);
    expect(model.constants.map(({ name }) => name)).toEqual(['k', 'm', 'ω']);
    expect(spec.parameters).toEqual([8, 2, 2]);
    expect(evaluate(model.constants[2].tree, { parameters: [18, 2] })).toBe(3);
  });

  test('change without compiling', () => {
    expect(systemOf(spring(8).model.rightSides)).toBe(systemOf(spring(50).model.rightSides));
  });
});

test('formulas that double at each line stay small, in memory and in print', () => {
  const chain = Array.from({ length: 58 }, (_, i) => `f${i + 1} = (f${i} + f${i})/2`).reverse();
  const text = ["2y' + f58 = 0", ...chain, 'f0 = 2y'].join('\n');
  const { model } = read(text).prepared;
  expect(share(model.rightSides).steps.length).toBeLessThan(130);
  expect(print(model.rightSides[0], model)).toBe('-f58/2');
  expect(print(model.rightSides[0], { ...model, formulas: [] }).length).toBeLessThan(20000);
  expect(lastY(runOf(text, { xEndExpr: '1' }))[0]).toBeCloseTo(Math.exp(-1), 5);
});

describe('the exact box', () => {
  const exactOf = (text, ...exactExprs) => {
    const { model, exact } = read(text, { exactExprs }).prepared;
    return exact.map((tree) => print(tree, model)).join('; ');
  };

  test('gives the independent variable when the equations do not', () => {
    expect(summary("y' = -y", { exactExprs: ['e^(-t)'] })).toBe("t: y' = -y");
  });

  test.each([
    ["y'' = -y", ['sin t'], 'sin(t); cos(t)'],
    ["y'' = -y", ["y'(t) = 2, y(t) = sin t"], 'sin(t); 2'],
    ["u'' = 0, v' = k, k = 2", ['3x', 'kx'], '3·x; 3; k·x'],
    ["u'' = 0, v' = 1", ['x', '5', '2x'], 'x; 5; 2·x'],
    ["y' = f, f = cos t", ['f + 1'], 'f + 1'],
  ])('of %j reads %j as %s', (text, lines, expected) => expect(exactOf(text, ...lines)).toBe(expected));

  test.each([
    ["y'' = -y", ["y' = cos x"], 'error.exactCount'],
    ["y' = r, r = 2y", ['r'], 'error.variableInExact'],
    ["y' = t", ['x'], 'error.otherLetter'],
  ])('of %j refuses %j', (text, exactExprs, messageKey) => {
    expect(read(text, { exactExprs }).errors).toMatchObject([{ field: 'exactExprs', messageKey }]);
  });
});
