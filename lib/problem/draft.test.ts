import { problemOf } from '../fixtures/problems';
import { draftOf, isEdited, withEquations } from './draft';

const start = draftOf(problemOf("y1' = 1\ny2' = 2", { y0Exprs: ['10', '20'] }));
const edited = (...texts) => texts.reduce((draft, text) => withEquations(draft, text.split('\n')), start);

test.each([
  ['a right side changes', ["y1' = (\ny2' = 2"], ['10', '20']],
  ['lines swap', ["y2' = 2\ny1' = 1"], ['20', '10']],
  ['a line is added between them', ["y1' = 1\nz\ny2' = 2"], ['10', '1', '20']],
  ['the first line is removed', ["y2' = 2"], ['20']],
  ['a line is cut and pasted lower', ["y2' = 2", "y2' = 2\ny1' = 1"], ['20', '10']],
  ['a name is retyped', ["y' = 1\ny2' = 2", "' = 1\ny2' = 2", "u' = 1\ny2' = 2"], ['10', '20']],
  ['a name passes through its neighbour’s', ["y2' = 1\ny2' = 2", "y23' = 1\ny2' = 2"], ['10', '20']],
  ['everything is cleared and retyped', ['', 'y', "y1' = 0", "y1' = 0\ny", "y1' = 0\ny2"], ['10', '20']],
])('each y0 stays with its variable when %s', (_, texts, y0Exprs) => {
  expect(edited(...texts).input.y0Exprs).toEqual(y0Exprs);
});

test('an edit that is undone leaves nothing unsaved', () => {
  expect(isEdited(edited("y1' = 1"))).toBe(true);
  expect(isEdited(edited("y1' = 1", "y1' = 1\ny2' = 2"))).toBe(false);
});
