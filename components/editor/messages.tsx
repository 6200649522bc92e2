import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import type { ParseError, Reading } from '@/lib/problem/input';
import { space } from '@/lib/theme';
import { Button } from '../ui/button';
import { FieldNote } from '../ui/field-note';
import { Text } from '../ui/text';
import { placedMessage } from './field-labels';

const MOST_OFFERS = 6;

interface Props {
  errors: ParseError[];
  readings: Reading[];
  doubts?: ParseError[];
  /** Names a one-line field, whose messages may stand below a whole row of fields. */
  label?: string;
  /** Adds a statement such as `k = 1`. */
  onDefine: (definition: string) => void;
}

/** A field's errors, and how its text was read. One-tap cures come first, where a keyboard leaves them in view. */
export function Messages({ errors, readings, doubts = [], label, onDefine }: Props): ReactNode {
  const t = useTranslate();
  const { shield } = useTapShield();
  const missing = [...new Set(errors.flatMap((error) => error.missing ?? []))].slice(0, MOST_OFFERS);
  return (
    <>
      {missing.length > 0 && (
        <View style={styles.offers}>
          {missing.map((name) => (
            <Button
              key={name}
              testID={`define-${name}`}
              icon="plus"
              label={`${name} = 1`}
              aria-label={t('editor.define', { definition: `${name} = 1` })}
              onPress={() => {
                shield();
                onDefine(`${name} = 1`);
              }}
            />
          ))}
        </View>
      )}
      {errors.map((error, i) => (
        <FieldNote key={i} testID={`error-${error.field}`} isError>
          {placedMessage(error, t, label)}
        </FieldNote>
      ))}
      {doubts.map((doubt, i) => (
        <Text key={i} testID={`doubt-${doubt.field}`} variant="note">
          {placedMessage(doubt, t, label)}
        </Text>
      ))}
      {[...readings]
        .sort((a, b) => a.line - b.line)
        .map(({ field, text }, i) => (
          <Text key={i} testID={`reading-${field}`} variant="figure" tone="quiet" numberOfLines={4}>
            {t('editor.readAs', { text: label ? `${label}: ${text}` : text })}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ offers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
