import { runOf } from '../../fixtures/problems';
import { en } from '../../i18n/en';
import { translator } from '../../i18n/translate';
import { exitNote, readingAt } from './words';

test('a value that is crossing 0 reads as 0, and a small one keeps its digits', () => {
  const run = runOf("u' = v\nv' = -u\nw' = -10w", { method: 'auto', y0Exprs: ['0', '1', '1'] });
  expect(readingAt(run, Math.PI, 4).values).toEqual(['0', '-1', '2.271e-14']);
  expect(readingAt(run, 3.14, 4).values[0]).toBe('0.001593');
});

test.each([
  [934, '930'],
  [6.12e103, '6.1e103'],
])('a curve that leaves the frame for %d is said to reach %s', (reaches, text) => {
  expect(exitNote('y', { reaches }, translator(en))).toContain(`reaches ${text}.`);
});
