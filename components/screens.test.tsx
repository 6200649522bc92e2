import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { memoryStorage } from '@/lib/fixtures/memory-storage';
import stored from '@/lib/fixtures/stored-format-1.json';
import { find, press, renderApp, type } from './fixtures/render-app';

const withProblems = (problems = JSON.stringify(stored.problems)) => memoryStorage({ problems });
const titlesIn = ({ items }) => JSON.parse(items.get('problems')).map(({ title }) => title);
const expectToast = (words) =>
  waitFor(() => expect(screen.getByTestId('toast')).toHaveTextContent(words, { exact: false }));
const actOnRow = async (actionName) => {
  const row = await find('saved-row');
  await act(async () => void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
};

async function saveAs(title) {
  await press('save');
  await type('title', title);
  await press('dialog-choice-0');
}

async function layOutPlot() {
  fireEvent(await find('plot-area'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
}

test('a system is solved and drawn as a graph, a phase plane and a table', async () => {
  await renderApp();
  await type('equations', "u' = v\nv' = -u");
  await press('solve');
  expect(await find('status')).toHaveTextContent(/Reached x end = 10/);
  await layOutPlot();
  expect((await find('curve-1')).props.d).toMatch(/^M( -?[\d.]+){20,}$/);
  await press('view-phase');
  await layOutPlot();
  expect(await find('equilibrium')).toHaveAccessibleName(/Centre of the linearisation/);
  await press('view-table');
  expect(screen.getAllByTestId('table-row')[0]).toHaveTextContent(/0\.0000000\s+1\.0000000\s+1\.0000000/);
});

test('export shares the file, and a refusal shows a toast and can be tried again', async () => {
  const { files } = await renderApp();
  await type('equations', "y' = 2");
  await type('h', '5');
  await press('method-euler', 'solve');
  for (const operation of ['write', 'share']) {
    files.refusing = operation;
    await press('export-csv');
    await expectToast('Could not write or share');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.queryByTestId('toast')).toBeNull();
  }
  files.refusing = null;
  await press('export-csv');
  await waitFor(() =>
    expect(files.shared).toEqual([{ name: 'solution_euler.csv', text: 'x,y\r\n0,1\r\n5,11\r\n10,21\r\n' }]),
  );
});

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
  await expectToast('Could not save');
  storage.failing.write = false;
  await press('toast-action');
  await waitFor(() => expect(JSON.parse(storage.items.get('problems'))).toEqual(stored.problems));
});

test('the draft is restored, and on Android a back press asks before it exits', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await renderApp(memoryStorage({ draft: JSON.stringify(stored.draft) }));
  expect(await find('exact')).toHaveDisplayValue('5exp(-2x)');
  if (Platform.OS !== 'android') return;

  await act(async () => listen.mock.calls.forEach(([, listener]) => listener()));
  expect(await find('dialog')).toHaveTextContent(/Discard unsaved edits/);
  expect(exit).not.toHaveBeenCalled();
  await press('dialog-choice-0');
  await waitFor(() => expect(exit).toHaveBeenCalled());
});
