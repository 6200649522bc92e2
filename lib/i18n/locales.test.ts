import { en } from './en';
import { LANGUAGES, systemLanguage } from './languages';
import { LOCALES } from './locales';
import type { StringKey } from './translate';

const keys = Object.keys(en) as StringKey[];
const placeholders = (text: string) => new Set(text.match(/\{\w+\}/g));

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const { strings } = LOCALES[language];

  test('has the same placeholders as English for each key', () => {
    for (const key of keys) {
      expect({ [key]: placeholders(strings[key]) }).toEqual({ [key]: placeholders(en[key]) });
    }
  });

  test('leaves no long sentence in English', () => {
    expect(keys.filter((key) => en[key].length > 40 && strings[key] === en[key])).toEqual([]);
  });
});

describe('systemLanguage', () => {
  test('picks the first supported code', () => {
    expect(systemLanguage(['bg', 'en'])).toBe('bg');
    expect(systemLanguage(['ja', null, 'fr', 'de'])).toBe('fr');
  });

  test('falls back to English', () => {
    expect(systemLanguage(['ja', null])).toBe('en');
    expect(systemLanguage([])).toBe('en');
  });
});
