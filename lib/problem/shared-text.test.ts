import { LIMITS, problemOf } from '../fixtures/problems';
import { draftOf } from './draft';
import { EXAMPLES } from './examples';
import { NEW_PROBLEM } from './input';
import { prepare } from './prepare';
import { sharedText, withSharedText } from './shared-text';

const OTHER = problemOf("y' = 7\nq' = 1", {
  y0Exprs: ['55', '66'],
  x0Expr: '-9',
  xEndExpr: '-8',
  hExpr: '0.7',
  rtolExpr: '0.1',
  exactExprs: ['7x', 'x'],
});
const pasted = (text, over = OTHER) => withSharedText(draftOf(over), text.split('\n'));

function expectSameProblem(input, problem) {
  const { errors, prepared } = prepare(input, LIMITS);
  expect(errors).toEqual([]);
  expect(prepared).toEqual(prepare(problem, LIMITS).prepared);
}

test('the text reads as a problem', () => {
  const problem = problemOf("y'' = -k y  # a spring\nk = 4", {
    y0Exprs: ['1', '0'],
    xEndExpr: '2pi',
    method: 'rk4',
    exactExprs: ['cos(2x)'],
  });
  expect(sharedText(problem, 'Spring').split('\n')).toEqual([
    "y'' = -k y  # a spring",
    'k = 4',
    '',
    '# Ode Numerical Solver',
    '# title: Spring',
    'y(0) = 1',
    "y'(0) = 0",
    '# from: 0',
    '# to: 2pi',
    '# method: rk4',
    '# h: 0.1',
    '# exact: cos(2x)',
  ]);
});

describe.each(EXAMPLES)('$id', (example) => {
  const text = sharedText(example, 'Опит #1: θ');

  test.each([
    ['a new problem', NEW_PROBLEM],
    ['another problem', OTHER],
  ])('is restored, field by field, over %s', (_, over) => {
    const { input, title } = pasted(text, over);
    const { equations, y0Exprs, x0Expr, xEndExpr, method, exactExprs } = draftOf(example).input;
    expect(input).toMatchObject({ equations, y0Exprs, x0Expr, xEndExpr, method, exactExprs });
    expect(title).toBe('Опит #1: θ');
    expectSameProblem(input, example);
  });

  test.each([
    ['CRLF', (line) => `${line}\r`],
    ['indents and blank lines', (line) => `  ${line} \n`],
    ['curled primes', (line) => line.replaceAll("'", '’')],
    ['hard spaces', (line) => line.replace(/^(# \w+:) /, '$1\u00a0')],
  ])('survives a messenger’s %s', (_, mangle) => {
    expectSameProblem(pasted(text.split('\n').map(mangle).join('\n')).input, example);
  });
});

test.each([
  ["y'' = -y\ny(pi/2) = 3", { y0Exprs: ['', '2'] }],
  ['dy/dt = k y; k = 0,5\ny(1) = k', { y0Exprs: [''], hExpr: 'k/5', method: 'heun' }],
  ["y' = y", { x0Expr: 'ln(2)', y0Exprs: ['max(1, 2)'], xEndExpr: '-1,5', atolExpr: '1e-3' }],
  ["# Ode Numerical Solver\n# to: 99\ny' = y", { y0Exprs: ['4'] }],
])('%j is restored', (equations, fields) => {
  const problem = problemOf(equations, fields);
  const { input } = pasted(sharedText(problem, ''));
  expect(input.equations).toEqual(problem.equations);
  expectSameProblem(input, problem);
});

test('a title cannot add a line', () => {
  const { input, title } = pasted(sharedText(problemOf("y' = y"), "A\nz' = 1\u2028# to: 5"));
  expect([title, input.equations, input.xEndExpr]).toEqual(["A z' = 1 # to: 5", ["y' = y"], '10']);
});

test('a line that fills no field stays in the box', () => {
  const text = sharedText(problemOf("y' = y"), '').replace('y(0) = 1', 'y(2) = 5');
  expect(pasted(`${text}\nk = 3`).input.equations).toEqual(["y' = y", 'y(2) = 5', 'k = 3']);
});

test.each([
  "y' = y\n# from: 0\n# to: 1\n# method: rk4",
  "y' = y\n# Ode Numerical Solver\n# from: 0\n# method: rk4",
  "y' = y\n# Ode Numerical Solver\n# from: 0\n# to: 1\n# method: rk5",
])('%j is ordinary text', (text) => expect(pasted(text)).toBeNull());
