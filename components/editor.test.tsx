import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { find, press, renderApp, type } from './fixtures/render-app';

const showKeyboard = (room) =>
  act(async () => {
    const { width, height } = Dimensions.get('window');
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: room, width, height: height - room },
    });
  });

test('a maths key replaces the selection and leaves the cursor after it, once', async () => {
  await renderApp();
  await type('equations', "y' = abc + y");
  const box = await find('equations');
  const select = (start, end) =>
    fireEvent(box, 'selectionChange', { nativeEvent: { selection: { start, end } } });
  fireEvent(box, 'focus');
  select(5, 8);
  await press('key-4', 'key-2');
  expect(box.props).toMatchObject({ value: "y' = 42 + y", selection: { start: 7, end: 7 } });
  select(7, 7);
  expect(box.props.selection).toBeUndefined();
});

test('a maths key types at the cursor after the app has changed the text, which iOS does not report', async () => {
  await renderApp();
  const box = await find('equations');
  const select = (at) =>
    fireEvent(box, 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });
  const define = (name) => act(async () => fireEvent.press(screen.getByTestId(`define-${name}`)));
  fireEvent(box, 'focus');
  await type('equations', "y' = k");
  expect(box.props.selection).toBeUndefined();
  select(5);
  await define('k');
  expect(box.props.selection).toMatchObject({ start: box.props.value.length });
  await press('key-5');
  expect(box.props.value).toBe("y' = k\nk = 15");

  await type('equations', "y' = c");
  select(5);
  fireEvent(box, 'blur');
  await define('c');
  fireEvent(box, 'focus');
  expect(box.props.selection).toBeUndefined();
  await press('key-5');
  expect(box.props.value).toBe("y' = c\nc = 15");
});

test('the bars give way to a keyboard that leaves little room, and Solve stays', async () => {
  await renderApp();
  await type('equations', "y' = x");
  fireEvent(await find('equations'), 'focus');
  const shown = () => ['new', 'save', 'solve', 'maths-keys'].filter((id) => screen.queryByTestId(id));
  await showKeyboard(600);
  expect(shown()).toEqual(['new', 'save', 'solve', 'maths-keys']);
  await showKeyboard(140);
  expect(shown()).toEqual(['solve', 'maths-keys']);
  fireEvent(await find('equations'), 'blur');
  expect(shown()).toEqual(['new', 'save', 'solve']);
});
