import { memoryStorage } from '../fixtures/memory-storage';
import { LIMITS, problemOf } from '../fixtures/problems';
import stored from '../fixtures/stored-format-1.json';
import storedInFormat2 from '../fixtures/stored-format-2.json';
import { solve } from '../index';
import { draftOf } from '../problem/draft';
import { DraftStore } from './draft-store';
import { ProblemStore } from './problem-store';
import { defaultSettings, readMaxPoints, SettingsStore } from './settings-store';
import { MAX_BYTES, TooLargeError } from './stored-value';

const DEFAULTS = defaultSettings('.');
const input = problemOf("y' = y");
const [old] = stored.problems;
const storageWith = (values) =>
  memoryStorage(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );
const titles = (problems) => problems.map(({ title }) => title).sort();

test.each([
  [1, stored],
  [2, storedInFormat2],
])('format %d opens whole, and still solves', async (_, sample) => {
  const storage = storageWith(sample);
  expect(await new ProblemStore(storage).list()).toEqual(sample.problems);
  expect(await new SettingsStore(storage, DEFAULTS).read()).toEqual(sample.settings);
  expect(await new DraftStore(storage).read()).toEqual(sample.draft);
  expect(solve(sample.problems[0], LIMITS).status).toBe('done');
});

test('a saved problem has exactly the fields of format 1', async () => {
  const [problem] = await new ProblemStore(memoryStorage()).save('a', 'A', {
    ...input,
    equations: ['', "y' = y"],
  });
  expect(Object.keys(problem).sort()).toEqual(Object.keys(old).sort());
  expect(problem).toMatchObject({ equations: ["y' = y"], variables: ['y'] });
});

test('an update keeps the creation date and fields that this version does not know', async () => {
  const store = new ProblemStore(storageWith({ problems: [{ ...old, colour: 'red' }] }));
  const [updated, ...others] = await store.save(old.id, 'New title', input);
  expect(others).toEqual([]);
  expect(updated).toMatchObject({
    title: 'New title',
    createdAt: old.createdAt,
    colour: 'red',
    method: input.method,
  });
  expect(updated.updatedAt).not.toBe(old.updatedAt);
});

test('undo restores a problem as it was, but not over a newer save', async () => {
  const store = new ProblemStore(storageWith(stored));
  expect(await store.remove(old.id)).toEqual([]);
  expect(await store.restore([old])).toEqual([old]);
  await store.save(old.id, 'Newer', input);
  expect(titles(await store.restore([old]))).toEqual(['Newer']);
});

test.each(['read', 'write'])('a failed %s changes nothing, and the next change works', async (operation) => {
  const storage = storageWith(stored);
  const before = new Map(storage.items);
  const store = new ProblemStore(storage);
  storage.failing[operation] = true;
  await expect(store.save('a', 'A', input)).rejects.toThrow('refused');
  await expect(store.remove(old.id)).rejects.toThrow('refused');
  await expect(new SettingsStore(storage, DEFAULTS).change({ sigDigits: 5 })).rejects.toThrow('refused');
  expect(storage.items).toEqual(before);

  storage.failing[operation] = false;
  expect(titles(await store.save('a', 'A', input))).toEqual(['A', old.title]);
});

test.each(['[{"id": "cut sho', '{"not": "a list"}'])(
  'corrupt text %s is copied aside before it is replaced',
  async (text) => {
    const storage = memoryStorage({ problems: text, 'problems.backup.1': 'an earlier backup' });
    const store = new ProblemStore(storage);
    expect(await store.list()).toEqual([]);
    expect(storage.items.get('problems')).toBe(text);
    expect(titles(await store.save('a', 'A', input))).toEqual(['A']);
    expect(storage.items.get('problems.backup.1')).toBe('an earlier backup');
    expect(storage.items.get('problems.backup.2')).toBe(text);
  },
);

test('corrupt text stays in place if its backup cannot be written', async () => {
  const storage = memoryStorage({ problems: '[oops' });
  const setItem = (key, value) =>
    key === 'problems' ? storage.setItem(key, value) : Promise.reject(new Error('full'));
  await expect(new ProblemStore({ ...storage, setItem }).save('a', 'A', input)).rejects.toThrow('full');
  expect(storage.items.get('problems')).toBe('[oops');
});

test('a malformed entry neither hides the others nor is dropped', async () => {
  const malformed = [null, 7, { ...old, id: 'b', method: 'future' }, { ...old, id: 'c', updatedAt: 'soon' }];
  const storage = storageWith({ problems: [...malformed, old] });
  const store = new ProblemStore(storage);
  expect(await store.list()).toEqual([old]);
  await store.remove(old.id);
  expect(JSON.parse(storage.items.get('problems'))).toEqual(malformed);
});

test('of two entries with one id, deleting one keeps the other', async () => {
  const store = new ProblemStore(storageWith({ problems: [old, { ...old, title: 'Twin' }] }));
  expect(await store.list()).toEqual([old]);
  expect(titles(await store.remove(old.id))).toEqual(['Twin']);
});

test('quick successive changes all land, in order', async () => {
  const store = new ProblemStore(memoryStorage());
  await Promise.all([
    store.save('a', 'A', input),
    store.save('b', 'B', input),
    store.rename('a', 'A2'),
    store.save('c', 'C', input),
    store.remove('b'),
    store.rename('a', 'A3'),
  ]);
  expect(titles(await store.list())).toEqual(['A3', 'C']);
});

test('a save past the limit in bytes is refused, while deleting still works', async () => {
  const bulky = { ...old, id: 'bulky', hExpr: 'я'.repeat(MAX_BYTES / 2) };
  const store = new ProblemStore(storageWith({ problems: [old, bulky] }));
  await expect(store.save('a', 'A', input)).rejects.toThrow(TooLargeError);
  expect(await store.list()).toHaveLength(2);
  expect(await store.remove(old.id)).toHaveLength(1);
});

test('a bad setting falls back alone, and stays stored when another changes', async () => {
  const storage = storageWith({ settings: { language: 'de', sigDigits: 40, maxPoints: '5', later: true } });
  const store = new SettingsStore(storage, DEFAULTS);
  expect(await store.read()).toEqual({ ...DEFAULTS, language: 'de' });
  await store.change({ csvStyle: 'comma' });
  expect(JSON.parse(storage.items.get('settings'))).toMatchObject({
    language: 'de',
    sigDigits: 40,
    later: true,
  });
});

test('the CSV style follows the device until one is stored', async () => {
  const styleOn = async (separator, values) =>
    (await new SettingsStore(storageWith(values), defaultSettings(separator)).read()).csvStyle;
  expect(await styleOn(',', {})).toBe('comma');
  expect(await styleOn(null, {})).toBe('dot');
  expect(await styleOn(',', { settings: { csvStyle: 'dot' } })).toBe('dot');
});

test('a draft that could not be read at start is backed up before it is replaced', async () => {
  const storage = storageWith(stored);
  const store = new DraftStore(storage);
  storage.failing.read = true;
  await expect(store.read()).rejects.toThrow('refused');
  storage.failing.read = false;
  await store.write(draftOf(input));
  await store.write(draftOf(input));
  expect(JSON.parse(storage.items.get('draft.backup.1'))).toEqual(stored.draft);
  expect(storage.items.has('draft.backup.2')).toBe(false);
});

test.each([
  [' 500 ', 500],
  ['20,000', 20000],
  ['20.000', 20000],
  ['200\u202f000', 200000],
  ['99', null],
  ['200001', null],
  ['150.5', null],
  ['', null],
])('the point limit “%s” reads as %s', (typed, value) => expect(readMaxPoints(typed)).toBe(value));
