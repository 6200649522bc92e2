import { problemOf } from '../fixtures/problems';
import { draftOf, isEdited, restoredDraft, withEquations, withRewriting } from './draft';

const start = draftOf(problemOf("y1' = 1\ny2' = 2", { y0Exprs: ['10', '20'] }));
const edited = (...texts) => texts.reduce((draft, text) => withEquations(draft, text.split('\n')), start);

test.each([
  ['a right side changes', ["y1' = (\ny2' = 2"], ['10', '20']],
  ['lines swap', ["y2' = 2\ny1' = 1"], ['20', '10']],
  ['a line is added between them', ["y1' = 1\nz'\ny2' = 2"], ['10', '1', '20']],
  ['a constant is added between them', ["y1' = 1\nk\ny2' = 2", "y1' = 1\nk = 3\ny2' = 2"], ['10', '20']],
  ['an order is raised', ["y1'' = 1\ny2' = 2"], ['10', '0', '20']],
  ['a prime is deleted and retyped', ["y1 = 1\ny2' = 2", "y1' = 1\ny2' = 2"], ['10', '20']],
  ['the notation changes', ['dy2/dt = 5, dy1/dt = 4'], ['20', '10']],
  ['the first line is removed', ["y2' = 2"], ['20']],
  ['a line is cut and pasted lower', ["y2' = 2", "y2' = 2\ny1' = 1"], ['20', '10']],
  ['a name is retyped', ["y' = 1\ny2' = 2", "' = 1\ny2' = 2", "u' = 1\ny2' = 2"], ['10', '20']],
  ['a name passes through its neighbour’s', ["y2' = 1\ny2' = 2", "y23' = 1\ny2' = 2"], ['10', '20']],
  ['everything is cleared and retyped', ['', 'y', "y1' = 0", "y1' = 0\ny", "y1' = 0\ny2'"], ['10', '20']],
])('each y0 stays with its variable when %s', (_, texts, y0Exprs) => {
  expect(edited(...texts).input.y0Exprs).toEqual(y0Exprs);
});

/** Every state of a text as it is typed, from its first key to its last. */
const keystrokes = (text) => Array.from(text, (_, i) => text.slice(0, i + 1));
const y0After = (from, y0Exprs, texts) =>
  texts.reduce((draft, text) => withEquations(draft, text.split('\n')), draftOf(problemOf(from, { y0Exprs })))
    .input.y0Exprs;

describe.each([
  ["y2' = -y", "y' = y2"],
  ["vx' = -v", "v' = vx"],
  ["S2' = S", "S' = -S2"],
  ["y' = y2", "y2' = -y"],
  ["y2' = 1", "y' = 1"],
])('with %s beside %s, each y0 stays with its variable', (other, line) => {
  const above = (texts) => texts.map((text) => `${text}\n${line}`);
  const below = (texts) => texts.map((text) => `${line}\n${text}`);
  const typed = ['', ...keystrokes(other)];
  const backspaced = typed.toReversed();
  const both = `${other}\n${line}`;

  test('when it is typed above', () => expect(y0After(line, ['5'], above(typed))).toEqual(['1', '5']));
  test('when it is typed below', () => expect(y0After(line, ['5'], below(typed))).toEqual(['5', '1']));
  test('when it is typed in front, and Return comes last', () =>
    expect(y0After(line, ['5'], [...typed.map((text) => text + line), both])[1]).toBe('5'));
  test('when it is backspaced away', () =>
    expect(y0After(both, ['7', '5'], above(backspaced))).toEqual(['5']));
  test('when it is deleted from its start', () =>
    expect(y0After(both, ['7', '5'], above(typed.map((text) => other.slice(text.length))))).toEqual(['5']));
  test('when it is backspaced away and typed again', () =>
    expect(y0After(both, ['7', '5'], above([...backspaced, ...typed]))).toEqual(['7', '5']));
  test('when all is cleared and typed again', () =>
    expect(y0After(both, ['7', '5'], ['', ...keystrokes(both)])).toEqual(['7', '5']));
});

test('a pasted twin of a line can be renamed, above or below', () => {
  const twins = "y' = x\ny' = x";
  expect(y0After("y' = x", ['5'], [twins, "z' = x\ny' = x"])[1]).toBe('5');
  expect(y0After("y' = x", ['5'], [twins, "y' = x\nz' = x"])[0]).toBe('5');
});

test('equations that are replaced at once hand on their y0 by place', () => {
  expect(edited("u' = v\nv' = -u").input.y0Exprs).toEqual(['10', '20']);
});

test('an edit that is undone leaves nothing unsaved', () => {
  expect(isEdited(edited("y1' = 1"))).toBe(true);
  expect(isEdited(edited("y1' = 1", "y1' = 1\ny2' = 2"))).toBe(false);
});

describe('a text that format 1 stored with errors, and a y0 for each line,', () => {
  test.each([
    ["k = 2\ny' = k y", ['k', 'y'], ['1', '5'], ['5']],
    ["k = 2\ny'' = k y", ['k', 'y'], ['1', '5'], ['5', '0']],
    ["dy/dx = u\nu' = 1", ['dy', 'u'], ['4', '5'], ['4', '5']],
    ["y' = 1\ny' = 2", ['y', 'y'], ['4', '5'], ['4', '5']],
  ])('%j opens with each y0 at its variable', (text, variables, y0Exprs, expected) => {
    expect(draftOf(problemOf(text, { variables, y0Exprs })).input.y0Exprs).toEqual(expected);
  });

  test('keeps the y0 of a line that lacks its prime, and is not taken for edited', () => {
    const input = problemOf("u = v\nv' = -u", { y0Exprs: ['4', '5'] });
    const draft = restoredDraft({ ...start, input, baseline: input });
    expect(isEdited(draft)).toBe(false);
    expect(withEquations(draft, ["u' = v", "v' = -u"]).input.y0Exprs).toEqual(['4', '5']);
  });
});

test.each([
  ["y'' = -y", ['4', '5', '0']],
  ["y1' = y2\ny2' = -y1", ['4', '5', '0']],
  ["u' = v\nv' = u", ['4', '0', '0']],
])('the helper’s lines replace %j with the initial values %j', (text, y0Exprs) => {
  const draft = draftOf(problemOf(text, { y0Exprs: ['4', '5'], exactExprs: ['x'] }));
  expect(withRewriting(draft, ["y1' = y2", "y2' = y3", "y3' = 0"]).input).toMatchObject({
    y0Exprs,
    exactExprs: null,
  });
});
