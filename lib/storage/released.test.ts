import released from '../fixtures/released-storage.json';
import { solve, toCsv } from '../index';
import { draftOf, withStatement } from '../problem/draft';
import { DraftStore } from './draft-store';
import { ProblemStore } from './problem-store';
import { defaultSettings, SettingsStore } from './settings-store';

// The first release's web build stored these, as they were typed into it, and exported the CSVs.
const { stored, csvLines } = released;
const storage = { getItem: async (key) => JSON.stringify(stored[key]) };

async function opened(title) {
  const problems = await new ProblemStore(storage).list();
  return draftOf(problems.find((problem) => problem.title === title)).input;
}

test('the problems and the settings are whole', async () => {
  expect(await new ProblemStore(storage).list()).toEqual(stored.problems);
  expect(await new SettingsStore(storage, defaultSettings('.')).read()).toEqual(stored.settings);
});

test('the draft is whole, with the value of a line that was deleted', async () => {
  const draft = await new DraftStore(storage).read();
  expect(draft.input).toEqual(stored.draft.input);
  expect(withStatement(draft, "w' = u*v").input.y0Exprs).toEqual(['1', '1', '7']);
});

test.each(Object.entries(csvLines))('%s solves to the same numbers', async (title, [count, index, line]) => {
  const lines = toCsv(solve(await opened(title), stored.settings), 'comma')
    .trimEnd()
    .split('\r\n');
  const numbersIn = (text) => text.split(';').map((cell) => Number(cell.replace(',', '.')));
  expect(lines).toHaveLength(count);
  // Engines round sin and pow differently, and a blow-up magnifies that, so its line is an early one.
  expect(numbersIn(lines[index])).toEqual(
    numbersIn(line).map((value) => expect.closeTo(value, 8 - Math.log10(Math.abs(value) || 1))),
  );
});

test('in a problem with errors, each value stays with the variable of its line', async () => {
  expect((await opened('E errors')).y0Exprs).toEqual(['11', '12', '0', '13', '15']);
  expect((await opened('F second order error')).y0Exprs).toEqual(['11', '0', '12']);
});
