import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { memoryStorage } from '@/lib/fixtures/memory-storage';
import stored from '@/lib/fixtures/stored-format-1.json';
import { expectToast, find, pass, press, renderApp, type } from './fixtures/render-app';

async function layOutPlot() {
  fireEvent(await find('plot-area'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
}

test('a system is solved and drawn as a graph, a phase plane and a table', async () => {
  await renderApp();
  await type('equations', "u' = v\nv' = -u");
  await press('solve');
  expect(await find('status')).toHaveTextContent(/Reached x = 10/);
  await layOutPlot();
  expect((await find('curve-1')).props.d).toMatch(/^M( -?[\d.]+){20,}$/);
  await press('view-phase');
  await layOutPlot();
  expect(await find('equilibrium')).toHaveAccessibleName(/Centre of the linearisation/);
  await press('view-table');
  expect(screen.getAllByTestId('table-row')[0]).toHaveTextContent(/^\s*0\s+1\.0000000\s+1\.0000000/);
});

test('export shares the file, and a refusal shows a toast and can be tried again', async () => {
  const { files } = await renderApp();
  await type('equations', "y' = 2");
  await press('method-euler');
  await type('h', '5');
  await press('solve');
  for (const operation of ['write', 'share']) {
    files.refusing = operation;
    await press('share', 'export-csv');
    await expectToast('Could not write or share');
    await pass(5000);
    expect(screen.queryByTestId('toast')).toBeNull();
  }
  files.refusing = null;
  await press('share', 'export-csv');
  await waitFor(() =>
    expect(files.shared).toEqual([{ name: 'solution_euler.csv', text: 'x,y\r\n0,1\r\n5,11\r\n10,21\r\n' }]),
  );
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

test('a run that ends behind a question is offered, not opened', async () => {
  const pauses = [];
  await renderApp(memoryStorage(), () => new Promise((resume) => pauses.push(resume)));
  await type('equations', "y' = x");
  await press('method-trapezoid');
  await type('h', '5e-4');
  // The warm-up has paused too.
  pauses.length = 0;
  // Each slice seems to use up its time at once.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  await press('solve');
  clock.mockRestore();
  await press('new');
  expect(pauses).toHaveLength(1);
  await act(async () => pauses[0]());
  await expectToast('The results are ready');
  expect(screen).toHavePathname('/');
});

test('an example keeps its name while one of its equations is left', async () => {
  await renderApp();
  await press('tab-examples');
  await act(async () => void fireEvent.press(await screen.findByText('Lorenz system')));
  await type('equations', "x'=σ(y-x)\nv' = -u");
  expect(screen.getByRole('heading', { name: 'Lorenz system' })).toBeOnTheScreen();
  await type('equations', "y' = x");
  expect(screen.getByRole('heading', { name: 'New problem' })).toBeOnTheScreen();
});

test('a refused point limit says which one stays', async () => {
  await renderApp();
  await press('tab-settings');
  for (const text of ['50000', '500000']) await type('max-points', text);
  await act(async () => fireEvent(await find('max-points'), 'blur'));
  await waitFor(() => expect(screen.getByTestId('max-points')).toHaveDisplayValue('20000'));
  expect(screen.getByText(/The limit stays at 20000/)).toBeOnTheScreen();
  await type('max-points', '500');
  expect(screen.queryByText(/The limit stays/)).toBeNull();
});
