import * as v from 'valibot';
import { LANGUAGES, type Language } from '../i18n/languages';
import type { CsvStyle } from '../report/csv';
import type { Limits } from '../solver/spec';
import { StoredValue, type Storage } from './stored-value';

export const SIG_DIGITS = { min: 4, max: 12 };
export const MAX_POINTS = { min: 100, max: 200_000 };

const wholeNumber = ({ min, max }: typeof SIG_DIGITS): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export interface Settings extends Limits {
  language: Language | 'system';
  csvStyle: CsvStyle;
  sigDigits: number;
}

/** Where decimals take a comma, spreadsheets expect semicolons between cells. */
export function defaultSettings(decimalSeparator: string | null): Settings {
  return {
    language: 'en',
    csvStyle: decimalSeparator === ',' ? 'comma' : 'dot',
    sigDigits: 8,
    maxPoints: 20_000,
  };
}

function settingsOf(stored: object | null, defaults: Settings): Settings {
  const schema = v.object({
    language: v.fallback(v.picklist(['system', ...LANGUAGES]), defaults.language),
    csvStyle: v.fallback(v.picklist(['dot', 'comma']), defaults.csvStyle),
    sigDigits: v.fallback(wholeNumber(SIG_DIGITS), defaults.sigDigits),
    maxPoints: v.fallback(wholeNumber(MAX_POINTS), defaults.maxPoints),
  });
  return v.parse(schema, stored ?? {});
}

const isObject = (value: unknown): value is object => value instanceof Object && !Array.isArray(value);

/** Reads a typed point limit, whose thousands may be grouped in any language's way. Null if it is not allowed. */
export function readMaxPoints(typed: string): number | null {
  const text = typed.trim();
  const value = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  return v.is(wholeNumber(MAX_POINTS), value) ? value : null;
}

export class SettingsStore {
  private readonly value: StoredValue<object>;

  constructor(
    storage: Storage,
    readonly defaults: Settings,
  ) {
    this.value = new StoredValue(storage, 'settings', isObject);
  }

  async read(): Promise<Settings> {
    return settingsOf(await this.value.read(), this.defaults);
  }

  async change(changes: Partial<Settings>): Promise<Settings> {
    const stored = await this.value.update((old) => ({ ...this.defaults, ...old, ...changes }));
    return settingsOf(stored, this.defaults);
  }
}
