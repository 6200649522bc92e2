import type { ReactNode } from 'react';
import { useTranslate } from '@/contexts/settings';
import type { ParseError, Reading } from '@/lib/problem/input';
import { FieldNote } from '../ui/field-note';
import { Text } from '../ui/text';

interface Props {
  errors: ParseError[];
  readings: Reading[];
  /** Names a one-line field, whose messages may stand below a whole row of fields. */
  label?: string;
}

/** A field's errors, and how its text was read. */
export function Messages({ errors, readings, label }: Props): ReactNode {
  const t = useTranslate();
  return (
    <>
      {errors.map(({ field, line, column, messageKey, params }, i) => (
        <FieldNote key={i} testID={`error-${field}`} isError>
          {t(label ? 'editor.atColumn' : 'editor.atLine', {
            field: label ?? '',
            line,
            column,
            message: t(messageKey, params),
          })}
        </FieldNote>
      ))}
      {readings.map(({ field, line, text }) => (
        <Text key={line} testID={`reading-${field}`} variant="figure" tone="quiet" numberOfLines={4}>
          {t('editor.readAs', { text: label ? `${label} = ${text}` : text })}
        </Text>
      ))}
    </>
  );
}
