import { use, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import type { Field } from '@/lib/problem/input';
import { MONO_WIDTH, size, space, text } from '@/lib/theme';
import { FocusContext } from '../ui/form';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { fieldLabel } from './field-labels';
import { Messages } from './messages';

export interface NumberField {
  field: Field;
  testID: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Up to three short fields side by side; one with a long value takes more room. Their messages take the whole width below. */
export function NumberFields({ fields }: { fields: NumberField[] }): ReactNode {
  const t = useTranslate();
  const editor = useEditor();
  const { errors, readings, doubts, stated } = editor;
  const row = useRef<View>(null);
  const tellForm = use(FocusContext);
  // The row stands in for its fields, so that their messages are kept in sight too.
  const focusRow = useMemo(() => (field: View | null) => tellForm(field && row.current), [tellForm]);
  const { width, fontScale } = useWindowDimensions();
  const widest = Math.min(width, size.readingWidth) - 2 * space.l;
  // One more character leaves room for the cursor.
  const widthOf = (value: string): number =>
    (value.length + 1) * MONO_WIDTH * text.input.fontSize * fontScale + 2 * space.m;

  return (
    <View ref={row} style={styles.block}>
      <View style={styles.row}>
        <FocusContext value={focusRow}>
          {fields.map(({ field, value, ...props }) => {
            const label = fieldLabel(field, editor, t);
            const shown = stated.get(field) ?? value;
            return (
              <View key={field} style={[styles.cell, { minWidth: Math.min(widthOf(shown), widest) }]}>
                <TextField
                  {...props}
                  label={field === 'xEndExpr' ? t('editor.to') : label}
                  aria-label={label}
                  value={shown}
                  readOnly={stated.has(field)}
                  isInvalid={errors.some((error) => error.field === field)}
                />
              </View>
            );
          })}
        </FocusContext>
      </View>
      {fields.some(({ field }) => field !== 'x0Expr' && stated.has(field)) && (
        <Text variant="note" tone="quiet">
          {t('editor.stated')}
        </Text>
      )}
      {fields.map(({ field }) => (
        <Messages
          key={field}
          label={fieldLabel(field, editor, t)}
          errors={errors.filter((error) => error.field === field)}
          readings={readings.filter((reading) => reading.field === field)}
          doubts={doubts.filter((doubt) => doubt.field === field)}
          onDefine={editor.addStatement}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.s },
  cell: { flex: 1 },
});
