import { use, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import type { Field } from '@/lib/problem/input';
import { space } from '@/lib/theme';
import { FocusContext } from '../ui/form';
import { TextField } from '../ui/text-field';
import { fieldLabel } from './field-labels';
import { Messages } from './messages';

export interface NumberField {
  field: Field;
  testID: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Up to four short fields side by side. Their messages take the whole width below. */
export function NumberFields({ fields }: { fields: NumberField[] }): ReactNode {
  const t = useTranslate();
  const { input, errors, readings } = useEditor();
  const row = useRef<View>(null);
  const tellForm = use(FocusContext);
  // The row stands in for its fields, so that their messages are kept in sight too.
  const focusRow = useMemo(() => (field: View | null) => tellForm(field && row.current), [tellForm]);
  return (
    <View ref={row} style={styles.block}>
      <View style={styles.row}>
        <FocusContext value={focusRow}>
          {fields.map(({ field, ...props }) => (
            <View key={field} style={styles.cell}>
              <TextField
                {...props}
                label={fieldLabel(field, input, t)}
                isInvalid={errors.some((error) => error.field === field)}
              />
            </View>
          ))}
        </FocusContext>
      </View>
      {fields.map(({ field }) => (
        <Messages
          key={field}
          label={fieldLabel(field, input, t)}
          errors={errors.filter((error) => error.field === field)}
          readings={readings.filter((reading) => reading.field === field)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  cell: { flex: 1 },
});
