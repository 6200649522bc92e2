import type { Locale } from 'date-fns';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { systemLanguage } from '@/lib/i18n/languages';
import { LOCALES } from '@/lib/i18n/locales';
import { translator, type Translate } from '@/lib/i18n/translate';
import { defaultSettings, SettingsStore, type Settings } from '@/lib/storage/settings-store';
import { requiredContext } from './required-context';
import { useServices } from './services';
import { useShowToast } from './toasts';

interface SettingsState {
  settings: Settings;
  change: (changes: Partial<Settings>) => void;
  t: Translate;
  dateLocale: Locale;
}

const [SettingsContext, useSettings] = requiredContext<SettingsState>('Settings');
export { useSettings };

export function useTranslate(): Translate {
  return useSettings().t;
}

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const showToast = useShowToast();
  const locales = useLocales();
  const [store] = useState(() => new SettingsStore(storage, defaultSettings(locales[0].decimalSeparator)));
  const [settings, setSettings] = useState<Settings | null>(null);
  const deviceLanguage = systemLanguage(locales.map(({ languageCode }) => languageCode));

  useEffect(() => {
    store.read().then(setSettings, () => setSettings(store.defaults));
  }, [store]);

  const state = useMemo((): SettingsState | null => {
    if (!settings) return null;
    const { strings, dates } = LOCALES[settings.language === 'system' ? deviceLanguage : settings.language];
    return {
      settings,
      change: (changes) =>
        store.change(changes).then(setSettings, () => showToast({ message: 'storage.failed' })),
      t: translator(strings),
      dateLocale: dates,
    };
  }, [settings, deviceLanguage, store, showToast]);

  return state && <SettingsContext value={state}>{children}</SettingsContext>;
}
