import type { Locale } from 'date-fns';
import { bg as bgDates } from 'date-fns/locale/bg';
import { de as deDates } from 'date-fns/locale/de';
import { enGB as enDates } from 'date-fns/locale/en-GB';
import { es as esDates } from 'date-fns/locale/es';
import { fr as frDates } from 'date-fns/locale/fr';
import { bg } from './bg';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';
import type { StringTable } from './translate';

/** Each language under its own name, so that a reader can find it from any other. */
export const LOCALES: Record<Language, { name: string; strings: StringTable; dates: Locale }> = {
  en: { name: 'English', strings: en, dates: enDates },
  bg: { name: 'Български', strings: bg, dates: bgDates },
  de: { name: 'Deutsch', strings: de, dates: deDates },
  fr: { name: 'Français', strings: fr, dates: frDates },
  es: { name: 'Español', strings: es, dates: esDates },
};
