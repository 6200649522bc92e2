import { memo, use, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormState } from '@/contexts/editor';
import { useHandler } from '@/contexts/handler';
import { useTranslate } from '@/contexts/settings';
import type { Field } from '@/lib/problem/input';
import { MONO_WIDTH, size, space, text } from '@/lib/theme';
import { FocusContext } from '../ui/form';
import { Text } from '../ui/text';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { fieldLabel } from './field-labels';
import { Messages } from './messages';

export interface NumberField {
  field: Field;
  testID: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Typing in one field leaves the others alone. */
const Cell = memo(function Cell({
  field,
  minWidth,
  onEdit,
  ...props
}: TextFieldProps & {
  field: Field;
  minWidth: number;
  onEdit: (field: Field, text: string) => void;
}): ReactNode {
  return (
    <View style={[styles.cell, { minWidth }]}>
      <TextField {...props} selectTextOnFocus onChangeText={(typed) => onEdit(field, typed)} />
    </View>
  );
});

/** Up to three short fields side by side; one with a long value takes more room. Their messages take the whole width below. */
export function NumberFields({ fields }: { fields: NumberField[] }): ReactNode {
  const t = useTranslate();
  const editor = useFormState();
  const { errors, readings, doubts, stated } = editor;
  const row = useRef<View>(null);
  const tellForm = use(FocusContext);
  // The row stands in for its fields, so that their messages are kept in sight too.
  const focusRow = useMemo(() => (field: View | null) => tellForm(field && row.current), [tellForm]);
  const onEdit = useHandler((edited: Field, typed: string) =>
    fields.find(({ field }) => field === edited)?.onChangeText(typed),
  );
  const { width, fontScale } = useWindowDimensions();
  const widest = Math.min(width, size.readingWidth) - 2 * space.l;
  // One more character leaves room for the cursor.
  const widthOf = (value: string): number =>
    (value.length + 1) * MONO_WIDTH * text.input.fontSize * fontScale + 2 * space.m;

  return (
    <View ref={row} style={styles.block}>
      <View style={styles.row}>
        <FocusContext value={focusRow}>
          {fields.map(({ field, value, testID }) => {
            const label = fieldLabel(field, editor, t);
            const shown = stated.get(field) ?? value;
            return (
              <Cell
                key={field}
                field={field}
                testID={testID}
                minWidth={Math.min(widthOf(shown), widest)}
                onEdit={onEdit}
                label={field === 'xEndExpr' ? t('editor.to') : label}
                aria-label={label}
                value={shown}
                readOnly={stated.has(field)}
                isInvalid={errors.some((error) => error.field === field)}
              />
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
