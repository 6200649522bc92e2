import type { ReactNode } from 'react';
import { useFormState } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { Text } from '../ui/text';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { fieldLabel } from './field-labels';
import { Messages } from './messages';

interface Props extends Omit<TextFieldProps, 'label'> {
  field: 'equations' | 'exactExprs';
  hint: string;
  onChangeLines: (lines: string[]) => void;
}

/** A box of statements. */
export function LinesField({ field, hint, onChangeLines, ...props }: Props): ReactNode {
  const t = useTranslate();
  const editor = useFormState();
  // An empty box gets the hint, not a reproach.
  const errors = editor.errors.filter(
    (error) => error.field === field && error.messageKey !== 'error.noEquation',
  );
  const readings = editor.readings.filter((reading) => reading.field === field);
  const doubts = editor.doubts.filter((doubt) => doubt.field === field);
  return (
    <TextField
      {...props}
      multiline
      scrollEnabled={false}
      label={fieldLabel(field, editor, t)}
      value={editor.input[field]?.join('\n') ?? ''}
      isInvalid={errors.length > 0}
      onChangeText={(text) => onChangeLines(text.split('\n'))}
    >
      <Messages errors={errors} readings={readings} doubts={doubts} onDefine={editor.addStatement} />
      {errors.length + readings.length + doubts.length === 0 && (
        <Text variant="note" tone="quiet">
          {hint}
        </Text>
      )}
    </TextField>
  );
}
