import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { version } from '@/package.json';
import { useSettings } from '@/contexts/settings';
import { LANGUAGES } from '@/lib/i18n/languages';
import { LOCALES } from '@/lib/i18n/locales';
import { MAX_POINTS, readMaxPoints, SIG_DIGITS, type Settings } from '@/lib/storage/settings-store';
import { Chip, ChipGroup } from '../ui/chip';
import { FieldNote } from '../ui/field-note';
import { Form } from '../ui/form';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const DIGIT_CHOICES = Array.from(
  { length: SIG_DIGITS.max - SIG_DIGITS.min + 1 },
  (_, k) => SIG_DIGITS.min + k,
);

function MaxPointsField(): ReactNode {
  const { settings, change, t } = useSettings();
  const [typed, setTyped] = useState<string | null>(null);
  // Outlasts the typed text, to say why the field went back.
  const [isRefused, setRefused] = useState(false);
  const [before, setBefore] = useState(settings.maxPoints);

  function edit(text: string): void {
    const start = typed === null ? settings.maxPoints : before;
    const limit = readMaxPoints(text);
    setBefore(start);
    setRefused(limit === null);
    setTyped(text);
    // Otherwise 500000, which is refused, would leave behind the 50000 typed on the way.
    change({ maxPoints: limit ?? start });
  }

  return (
    <TextField
      testID="max-points"
      label={t('settings.maxPoints')}
      inputMode="numeric"
      value={typed ?? `${settings.maxPoints}`}
      isInvalid={isRefused && typed !== null}
      onChangeText={edit}
      onBlur={() => setTyped(null)}
    >
      <FieldNote isError={isRefused}>
        {t(isRefused ? 'settings.maxPointsRefused' : 'settings.maxPointsRule', {
          ...MAX_POINTS,
          kept: before,
        })}
      </FieldNote>
    </TextField>
  );
}

export const SettingsForm = memo(function SettingsForm(): ReactNode {
  const { settings, change, t } = useSettings();
  const chip = <Key extends keyof Settings>(key: Key, value: Settings[Key], label: string): ReactNode => (
    <Chip
      key={value}
      testID={`${key}-${value}`}
      label={label}
      isOn={settings[key] === value}
      onPress={() => change({ [key]: value })}
    />
  );
  return (
    <Form>
      <ChipGroup label={t('settings.language')}>
        {LANGUAGES.map((language) => chip('language', language, LOCALES[language].name))}
        {chip('language', 'system', t('settings.system'))}
      </ChipGroup>
      <ChipGroup label={t('settings.csv')}>
        {chip('csvStyle', 'dot', t('settings.csvDot'))}
        {chip('csvStyle', 'comma', t('settings.csvComma'))}
      </ChipGroup>
      <ChipGroup label={t('settings.digits')}>
        {DIGIT_CHOICES.map((digits) => chip('sigDigits', digits, `${digits}`))}
      </ChipGroup>
      <MaxPointsField />
      <View>
        <Text role="heading" variant="label">
          {t('settings.about')}
        </Text>
        <Text>{t('settings.version', { version })}</Text>
        <Text variant="note" tone="quiet">
          {t('settings.aboutText')}
        </Text>
      </View>
    </Form>
  );
});
