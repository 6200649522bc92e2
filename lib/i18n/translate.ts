import type { en } from './en';

export type StringKey = keyof typeof en;
export type ErrorKey = Extract<StringKey, `error.${string}`>;
export type StringTable = Record<StringKey, string>;
export type Params = Record<string, string | number>;
export type Translate = (key: StringKey, params?: Params) => string;

/** Looks strings up in `table` and fills in their `{placeholders}`. */
export function translator(table: StringTable): Translate {
  return (key, params = {}) => table[key].replace(/\{(\w+)\}/g, (_, name: string) => String(params[name]));
}
