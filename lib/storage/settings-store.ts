import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';
import { StoredValue, type Storage } from './stored-value';

export const SIG_DIGITS = { min: 4, max: 12 };
export const MAX_POINTS = { min: 100, max: 200_000 };

const wholeNumber = ({ min, max }: typeof SIG_DIGITS): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const settingsSchema = v.object({
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'en'),
  csvStyle: v.fallback(v.picklist(['dot', 'comma']), 'dot'),
  sigDigits: v.fallback(wholeNumber(SIG_DIGITS), 8),
  maxPoints: v.fallback(wholeNumber(MAX_POINTS), 20_000),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const settingsOf = (stored: object | null): Settings => v.parse(settingsSchema, stored ?? {});
const isObject = (value: unknown): value is object => value instanceof Object && !Array.isArray(value);

export const DEFAULT_SETTINGS = settingsOf(null);

/** Reads a typed point limit, whose thousands may be grouped in any language's way. Null if it is not allowed. */
export function readMaxPoints(typed: string): number | null {
  const text = typed.trim();
  const value = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  return v.is(wholeNumber(MAX_POINTS), value) ? value : null;
}

export class SettingsStore {
  private readonly value: StoredValue<object>;

  constructor(storage: Storage) {
    this.value = new StoredValue(storage, 'settings', isObject);
  }

  async read(): Promise<Settings> {
    return settingsOf(await this.value.read());
  }

  async change(changes: Partial<Settings>): Promise<Settings> {
    return settingsOf(await this.value.update((stored) => ({ ...DEFAULT_SETTINGS, ...stored, ...changes })));
  }
}
