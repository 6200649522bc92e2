import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { copyTitle, MAX_TITLE_LENGTH, readTitle } from './title';

test.each(['', ' ', '\u200b', '\u200d \u2060', '\u00ad', '\u3164', '\u2800', '\ufe0f', '\u202e'])(
  'a title that shows nothing is refused: %j',
  (typed) => expect(readTitle(typed)).toBeNull(),
);

test.each(['θ', '?', '❤️', '👩‍🔬', 'می‌خواهم'])('the title %s is kept as typed', (typed) =>
  expect(readTitle(` ${typed} `)).toBe(typed),
);

test('copies of the longest title differ, and stay within the limit', () => {
  const taken = new Set<string>();
  for (let copies = 0; copies < 12; copies++)
    taken.add(copyTitle('𝔸'.repeat(MAX_TITLE_LENGTH), taken, translator(en)));
  expect([...taken].map((title) => Array.from(title).length)).toEqual(Array(12).fill(MAX_TITLE_LENGTH));
});
