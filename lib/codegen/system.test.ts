import { NEW_PROBLEM } from '../problem/input';
import { prepare } from '../problem/prepare';
import { systemOf } from './system';

/** Read afresh each time, so that only the key can find an earlier System. */
function systemFor(seed, terms) {
  const sum = (i) => Array.from({ length: terms }, (_, k) => `sin(${seed}.${k}1y${i})`).join('+');
  const equations = Array.from({ length: 9 }, (_, i) => `y${i}' = ${sum(i)}`);
  const input = { ...NEW_PROBLEM, equations, y0Exprs: Array(9).fill('1') };
  return systemOf(prepare(input, { maxPoints: 100 }).prepared.model.rightSides);
}

test.each([
  ['short systems are kept', 1, true],
  ['long systems make way for each other', 120, false],
])('%s', (_, terms, isKept) => {
  const [first, ...later] = Array.from({ length: 10 }, (_, seed) => systemFor(seed, terms));
  expect(systemFor(9, terms) === later.at(-1)).toBe(true);
  expect(systemFor(0, terms) === first).toBe(isKept);
});
