export const LANGUAGES = ['en', 'bg', 'de', 'fr', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the system's languages that the app speaks, or English. */
export function systemLanguage(preferred: readonly (string | null)[]): Language {
  return preferred.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
