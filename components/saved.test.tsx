import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import stored from '@/lib/fixtures/stored-format-1.json';
import { expectToast, find, pass, press, renderApp, type } from './fixtures/render-app';
import { actOnRow, expectTitles, saveAs, titlesIn, withProblems, withTitles } from './fixtures/saved';

const pressReturn = () => act(async () => fireEvent(screen.getByTestId('title'), 'submitEditing'));

async function openSaved(...titles) {
  const { storage } = await renderApp(withTitles(...titles));
  await press('tab-saved');
  return storage;
}

test('a failed write shows a toast and changes neither the list nor the editor', async () => {
  const { storage } = await renderApp(withProblems());
  await type('equations', "y' = x");
  await waitFor(() => expect(storage.items.has('draft')).toBe(true));
  storage.failing.write = true;
  await saveAs('Lost?');
  await expectToast('Could not save');
  expect(await find('equations')).toHaveDisplayValue("y' = x");
  expect(screen.getByText('New problem')).toBeOnTheScreen();
  await press('tab-saved');
  expect(await find('saved-row')).toHaveTextContent(/Махало/);
});

test('after a failed read the list is empty, and a later save keeps what was stored', async () => {
  const storage = withProblems();
  storage.failing.read = true;
  await renderApp(storage);
  await press('tab-saved');
  expect(await screen.findByText('Save a problem from the Solve tab')).toBeOnTheScreen();
  await press('tab-solve');
  await type('equations', "y' = x");
  await saveAs('Second');
  await expectToast('Could not save');
  expect([...storage.items.keys()]).toEqual(['problems']);
  storage.failing.read = false;
  await saveAs('Second');
  await waitFor(() => expect(titlesIn(storage)).toEqual(['Second', stored.problems[0].title]));
});

test('a save past 1.5 MB is refused with its reason', async () => {
  const { storage } = await renderApp(
    withProblems(JSON.stringify([{ ...stored.problems[0], hExpr: '1'.repeat(1_499_500) }])),
  );
  await type('equations', "y' = x");
  await saveAs('One more');
  await expectToast('1.5 MB');
  expect(titlesIn(storage)).toHaveLength(1);
});

test('deleting leaves the editor alone, and saving then creates the problem again', async () => {
  const { storage } = await renderApp(withProblems());
  await press('tab-saved', 'saved-row');
  await waitFor(() => expect(screen.getByTestId('x-end')).toHaveDisplayValue('4pi'));
  await press('tab-saved');
  await actOnRow('delete');
  await waitFor(() => expect(titlesIn(storage)).toEqual([]));
  await press('tab-solve');
  expect(await find('x-end')).toHaveDisplayValue('4pi');
  await press('save', 'dialog-choice-0');
  await waitFor(() => expect(titlesIn(storage)).toEqual([stored.problems[0].title]));
});

test('a loaded problem can be saved as new', async () => {
  const { storage } = await renderApp(withProblems());
  await press('tab-saved', 'saved-row', 'save');
  await type('title', 'Variant');
  await press('dialog-choice-1');
  await waitFor(() => expect(titlesIn(storage)).toEqual(['Variant', stored.problems[0].title]));
});

test('an undo that fails is offered again', async () => {
  const { storage } = await renderApp(withProblems());
  await press('tab-saved');
  await actOnRow('delete');
  await expectToast('Deleted');
  storage.failing.write = true;
  await press('toast-action');
  await expectToast('Could not restore');
  storage.failing.write = false;
  await press('toast-action');
  await waitFor(() => expect(JSON.parse(storage.items.get('problems'))).toEqual(stored.problems));
});

test('one Undo restores every pending delete, and outlasts other messages and a dialog', async () => {
  const storage = await openSaved('A', 'B', 'C');
  await actOnRow('delete', 'A');
  await pass(6000);
  await actOnRow('delete', 'B');
  await actOnRow('duplicate', 'C');
  await expectToast('Saved “C (copy)”');
  await actOnRow('rename', 'C');
  await pass(20_000);
  await press('dialog-cancel');
  await expectToast('Deleted 2 problems');
  await press('toast-action');
  await expectTitles(storage, ['A', 'B', 'C', 'C (copy)']);
});

test('a delete whose offer has run out is not restored with a later one', async () => {
  const storage = await openSaved('A', 'B');
  await actOnRow('delete', 'A');
  await expectToast('Deleted “A”');
  await pass(9000);
  await actOnRow('delete', 'B');
  await press('toast-action');
  await expectTitles(storage, ['B']);
});

test('Return never overwrites a saved problem', async () => {
  const storage = await openSaved('A');
  const [original] = JSON.parse(storage.items.get('problems'));
  await press('saved-row');
  await type('h', '0.25');
  await press('save');
  await pressReturn();
  await type('title', 'B');
  await pressReturn();
  await expectTitles(storage, ['A', 'B']);
  expect(JSON.parse(storage.items.get('problems'))).toContainEqual(original);
});

test('each duplicate has its own title', async () => {
  const storage = await openSaved('A');
  for (let copies = 0; copies < 3; copies++) await actOnRow('duplicate', 'A');
  await expectTitles(storage, ['A', 'A (copy 2)', 'A (copy 3)', 'A (copy)']);
});

test('the editor keeps the new title of a problem that is renamed, then deleted', async () => {
  const storage = await openSaved('A');
  await press('saved-row', 'tab-saved');
  await actOnRow('rename');
  await type('title', 'B');
  await pressReturn();
  await actOnRow('delete');
  await expectTitles(storage, []);
  await press('tab-solve');
  expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
});

test('a failed delete says so', async () => {
  const storage = await openSaved('A');
  storage.failing.write = true;
  await actOnRow('delete');
  await expectToast('Could not delete');
});

test.each([
  ['save', () => press('saved-row', 'save'), () => press('save')],
  ['rename', () => actOnRow('rename'), () => actOnRow('rename')],
])('a failed %s remembers the typed title', async (_, begin, again) => {
  const storage = await openSaved('A');
  await begin();
  await type('title', 'Typed with care');
  storage.failing.write = true;
  await press('dialog-choice-0');
  await expectToast('Could not save');
  await again();
  expect(await find('title')).toHaveDisplayValue('Typed with care');
});
