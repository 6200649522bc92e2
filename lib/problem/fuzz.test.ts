import * as fc from 'fast-check';
import { evaluate } from '../expression/evaluate';
import { LIMITS, problemOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { solve } from '../index';
import { draftOf, withEquations } from './draft';
import { rewriteHigherOrder } from './higher-order';
import { prepare } from './prepare';

const t = translator(en);
const numRuns = Number(process.env.FUZZ_RUNS ?? 5000);

const PIECES = [
  ..."yy''==+-*/^(()),.   \n019xtked²⁻π—;|√[]{}<≥#ẋ‴",
  ...[
    'sin',
    'max',
    'if(',
    'step',
    'mod(',
    'E',
    '1e',
    '\ud835',
    '\0',
    '⁽⁴⁾',
    '^(2)',
    '^(1/3)',
    '(t)',
    '(0)',
    'f(t)',
    '^{(4)}',
    'e^',
    '/2',
    '10',
    '·',
    '−',
    ' m',
    'Asin',
    'X',
  ],
  ...["y' = ", "y'' ", 'dy/dt', '/dt', 'd²y/dt²', 'd/dx', '\nk = ', '\nk = 2\n', '\ny(0) = ', "ky'", "xy'"],
];

test('no text makes reading or solving throw, and every error has a place and a full message', () => {
  const nearMath = fc.array(fc.constantFrom(...PIECES), { maxLength: 16 }).map((parts) => parts.join(''));
  const texts = fc.oneof({ weight: 5, arbitrary: nearMath }, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(texts, (typed) => {
      const problems = [
        problemOf(typed),
        problemOf(`y' = ${typed}`),
        problemOf(`${typed} y'' = k\nk = 2`),
        problemOf("y' = -ky\nk = 2", { xEndExpr: typed }),
        problemOf("y'' = -y", { y0Exprs: ['1', '0'], exactExprs: [typed] }),
      ].map((problem) => ({ ...problem, method: 'rk4', hExpr: '2' }));
      withEquations(draftOf(problems[0]), problems[1].equations);
      const errors = problems.flatMap((problem) => solve(problem, { maxPoints: 100 }).errors ?? []);
      for (const { line, column, messageKey, params } of [
        ...errors,
        ...rewriteHigherOrder(2, typed).errors,
      ]) {
        if (!(Math.min(line, column) >= 1) || /\bundefined\b(?! function)/.test(t(messageKey, params)))
          throw new Error(`${line}:${column} ${t(messageKey, params)}`);
      }
    }),
    { seed: 2, numRuns },
  );
});

// Terms are put together with their values, and then written as tightly or as loosely as print might.
const AT = { t: 0.7, y: 1.3, "y'": -0.4, k: 2, ω: 3, c1: 5 };
const letters = fc.array(fc.constantFrom('t', 'y', 'k', 'ω', 'c1'), { minLength: 1, maxLength: 3 });
const productOf = (names) => names.reduce((product, name) => product * AT[name], 1);
const factor = fc.oneof(
  letters.map((names) => [names.join(''), productOf(names)]),
  letters.map((names) => [`${names.join('')}²`, productOf(names) * AT[names.at(-1)]]),
  letters.map((names) => [`sin(${names.join(' ')})`, Math.sin(productOf(names))]),
  letters.map((names) => [`cos 2${names.join('')}`, Math.cos(2 * productOf(names)), 'open']),
  letters.map((names) => [`(1 - ${names.join('')})`, 1 - productOf(names)]),
  letters.map((names) => [`|${names.join('')} - 2|`, Math.abs(productOf(names) - 2)]),
  letters.map((names) => [`e^(-${names.join('')})`, Math.exp(-productOf(names))]),
  fc.constantFrom("y'", 'dy/dt', 'ẏ', "y'(t)").map((text) => [text, AT["y'"]]),
);
const term = fc
  .tuple(fc.array(factor, { minLength: 1, maxLength: 3 }), fc.constantFrom('', ' ', '·'))
  // What follows an argument without brackets, or a dt, would become part of it.
  .filter(
    ([factors, gap]) =>
      gap !== '' || factors.slice(0, -1).every(([text, , open]) => !open && text !== 'dy/dt'),
  )
  .map(([factors, gap]) => [
    factors.map(([text]) => text).join(gap),
    factors.reduce((all, [, value]) => all * value, 1),
  ]);

test('an equation in any notation is read as it was meant, or refused', () => {
  let accepted = 0;
  const highest = fc.constantFrom("y''", 'd²y/dt²', 'ÿ', "y''(t)", 'y″', 'd^2y/dt^2');
  fc.assert(
    fc.property(
      letters,
      fc.constantFrom('', ' '),
      highest,
      term,
      term,
      (names, gap, derivative, left, right) => {
        const text = `${names.join('')}${gap}${derivative} + ${left[0]} = ${right[0]} + y t\nk = 2, ω = 3, c1 = 5`;
        const { prepared } = prepare(problemOf(text, { y0Exprs: ['1', '1'] }), LIMITS);
        if (!prepared) return;
        accepted++;
        const { model, spec } = prepared;
        const meant = (right[1] + AT.y * AT.t - left[1]) / productOf(names);
        const value = evaluate(model.rightSides[1], {
          x: AT.t,
          y: [AT.y, AT["y'"]],
          parameters: spec.parameters,
        });
        if (`${model.variables}` !== "y,y'" || !(Math.abs(value - meant) <= 1e-9 * (1 + Math.abs(meant))))
          throw new Error(`${text} gives ${value}, not ${meant}`);
      },
    ),
    { seed: 5, numRuns },
  );
  expect(accepted).toBeGreaterThan(numRuns / 2);
});
