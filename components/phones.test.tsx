import { blend, wcagContrast } from 'culori';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { hide as hideSplash } from 'expo-splash-screen';
import {
  AccessibilityInfo,
  ActionSheetIOS,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { memoryStorage } from '@/lib/fixtures/memory-storage';
import { COLORS, size } from '@/lib/theme';
import { expectToast, find, pass, press, renderApp, type } from './fixtures/render-app';
import { expectTitles, saveAs, withTitles } from './fixtures/saved';

const mockInsets = { top: 24, bottom: 48, left: 0, right: 0 };
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => mockInsets,
}));

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const styleOf = (element) => StyleSheet.flatten(element.props.style) ?? {};
const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parent)] : []);

beforeEach(() => jest.clearAllMocks());

test('a dialog shields the spot that was tapped, inside its own window and for a moment only', async () => {
  await renderApp();
  await type('equations', "y' = x");
  fireEvent(await find('new'), 'touchStart', {
    nativeEvent: { changedTouches: [{ pageX: 300, pageY: 60 }] },
  });
  await press('new');
  const patch = within(screen.UNSAFE_getByType(Modal)).getByTestId('tap-shield');
  expect(patch).toHaveStyle({ left: 300, top: 60 });
  expect(styleOf(patch).borderRadius).toBeGreaterThan(0);
  await pass(600);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('the splash screen stays until the stored data is read, even if that fails', async () => {
  const storage = memoryStorage();
  storage.failing.read = true;
  const rendering = renderApp(storage);
  expect(hideSplash).not.toHaveBeenCalled();
  await rendering;
  expect(hideSplash).toHaveBeenCalledTimes(1);
});

test('a toast stands above the keyboard', async () => {
  const { storage } = await renderApp();
  storage.failing.write = true;
  await type('equations', "y' = x");
  await expectToast('Could not keep a copy');
  const area = screen.getByTestId('toast-area');
  const layout = { x: 0, y: 0, width: 390, height: 844 - styleOf(area).bottom };
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => {
    fireEvent(area, 'layout', { persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates,
    });
  });
  expect(layout.height - styleOf(area).paddingBottom).toBe(endCoordinates.screenY);
});

describe('on a phone that lies on its side', () => {
  const upright = Dimensions.get('window');
  const [width, height] = [800, 360];
  beforeEach(() => Dimensions.set({ window: { ...upright, width, height } }));
  afterEach(() => act(() => Dimensions.set({ window: upright })));

  test('the maths keys clear the system’s bar when no keyboard stands under them', async () => {
    await renderApp();
    fireEvent(await find('equations'), 'focus');
    expect(screen.queryByTestId('tab-saved')).toBeNull();
    expect(ancestorsOf(await find('maths-keys')).map((view) => styleOf(view).paddingBottom)).toContain(
      mockInsets.bottom,
    );
  });

  test('the bar with Save gives way by what the keyboard really covers', async () => {
    await renderApp();
    fireEvent(await find('equations'), 'focus');
    const least = mockInsets.top + size.leastForm + size.solveBar + size.target;
    for (const screenY of [least, least - 1]) {
      const reported = height - screenY - (Platform.OS === 'android' ? mockInsets.bottom : 0);
      await act(async () => {
        DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
          endCoordinates: { screenX: 0, screenY, width, height: reported },
        });
      });
      expect(screen.queryByTestId('save') !== null).toBe(screenY === least);
    }
  });
});

test('a screen reader hears a field’s error once typing rests, and each toast', async () => {
  const heard = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  await renderApp();
  for (const text of ["y' = (", "y' = k"]) await type('equations', text);
  await pass(1000);
  expect(heard()).toEqual([expect.stringContaining('Unknown name k')]);
  await saveAs('A');
  await expectToast('Saved');
  await pass(1000);
  expect(heard().slice(1)).toEqual(['Saved “A”']);
});

test('selected equations stay readable, and the cursor stays chalk', async () => {
  await renderApp();
  const { selectionColor, cursorColor } = (await find('equations')).props;
  expect(Platform.OS === 'ios' ? selectionColor : cursorColor).toBe(COLORS.light.chalk);
  if (Platform.OS !== 'android') return;
  for (const { board, onBoard } of Object.values(COLORS)) {
    expect(wcagContrast(onBoard, blend([board, selectionColor]))).toBeGreaterThanOrEqual(4.5);
  }
});

test('the title takes the focus once its dialog shows, not before', async () => {
  await renderApp();
  await type('equations', "y' = x");
  await press('save');
  expect((await find('title')).props).toMatchObject({ selectTextOnFocus: true });
  expect((await find('title')).props.autoFocus).toBeUndefined();
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props.testID)).toEqual(['title']);
});

test('the menu deletes; on Android it clears the system bar and leaves the screens where they are', async () => {
  const iosSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
  const { storage } = await renderApp(withTitles('A'));
  await press('tab-saved');
  const row = await find('saved-row');
  await act(async () => fireEvent(row, 'longPress'));
  await pass(500);
  if (Platform.OS === 'ios') {
    const [{ options, destructiveButtonIndex }, choose] = iosSheet.mock.lastCall;
    expect(destructiveButtonIndex).toEqual([options.indexOf('Delete')]);
    await act(async () => choose(options.indexOf('Delete')));
  } else {
    const item = screen.getByRole('button', { name: 'Delete' });
    expect(ancestorsOf(item).map((view) => styleOf(view).paddingBottom)).toContain(mockInsets.bottom);
    // This property gives a view that was flattened away a native view, and so its children a new parent.
    expect(ancestorsOf(row).map(({ props }) => props.importantForAccessibility)).not.toContain(
      'no-hide-descendants',
    );
    fireEvent.press(item);
    await pass(500);
  }
  await expectTitles(storage, []);
});
