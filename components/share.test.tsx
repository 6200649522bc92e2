import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { expectToast, find, pass, press, renderApp, type } from './fixtures/render-app';

const HIDDEN = { includeHiddenElements: true };

async function solved(h = '5', yieldToUi) {
  const app = await renderApp(undefined, yieldToUi);
  await type('equations', "y' = 2");
  await press('method-euler');
  await type('h', h);
  await press('solve');
  return app;
}

test('the picture is captured once its plot is drawn, and shared once', async () => {
  const { files } = await solved();
  await press('view-table', 'share', 'share-picture', 'share-picture');
  await pass(1000);
  fireEvent(await find('plot-area', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 570, height: 400 } },
  });
  expect(files.shared).toEqual([]);
  expect(await find('figure', HIDDEN)).toHaveTextContent(/y' = 2.*Euler, h = 5/);
  expect((await find('curve-0', HIDDEN)).props.d).toMatch(/^M/);
  await pass(1000);
  expect(files.shared).toEqual([{ name: 'solution_euler.png', text: 'png of figure' }]);
  expect(screen.queryByTestId('share-picture')).toBeNull();
});

test('text goes to the system’s sheet, and a refusal shows a toast', async () => {
  const { files } = await solved();
  files.refusing = 'share';
  await press('share', 'share-text');
  await expectToast('Could not share the text');
  files.refusing = null;
  await press('share', 'share-text');
  await waitFor(() =>
    expect(files.shared).toEqual([{ text: expect.stringMatching(/^y' = 2\n[^]*# h: 5$/) }]),
  );
});

test('closing the menu drops a CSV that is half written', async () => {
  let pause = async () => {};
  const { files } = await solved('0.002', () => pause());
  await press('share');
  const paused = [];
  pause = () => new Promise((resume) => paused.push(resume));
  await press('export-csv');
  await press('share-cancel');
  pause = async () => {};
  expect(paused).not.toHaveLength(0);
  paused.forEach((resume) => resume());
  await pass(1000);
  expect(files.shared).toEqual([]);

  await press('share', 'export-csv');
  await waitFor(() => expect(files.shared.map(({ text }) => text.split('\n').length)).toEqual([5003]));
});
