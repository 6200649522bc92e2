import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormState } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { chainLegend } from '@/lib/problem/higher-order';
import { useTapShield } from '@/contexts/tap-shield';
import { METHODS } from '@/lib/solver/method-table';
import { Button } from '../ui/button';
import { Form } from '../ui/form';
import { Text } from '../ui/text';
import { LinesField } from './lines-field';
import { MethodPicker } from './method-picker';
import { NumberFields, type NumberField } from './number-fields';

const FIELDS_PER_ROW = 3;

export const ProblemForm = memo(function ProblemForm({
  onOpenHelper,
}: {
  onOpenHelper: () => void;
}): ReactNode {
  const t = useTranslate();
  const { input, outline, edit, editEquations } = useFormState();
  const { shield } = useTapShield();
  const legend = chainLegend(outline);
  const { control } = METHODS[input.method];

  const scalar = (
    field: `${'x0' | 'xEnd' | 'h' | 'rtol' | 'atol' | 'hMin'}Expr`,
    testID: string,
  ): NumberField => ({
    field,
    testID,
    value: input[field],
    onChangeText: (text) => edit({ [field]: text }),
  });
  const tolerances = [scalar('rtolExpr', 'rtol'), scalar('atolExpr', 'atol'), scalar('hMinExpr', 'h-min')];
  const y0Exprs = outline.variables.map((_, i) => input.y0Exprs[i] ?? '');
  const initialValues = y0Exprs.map((value, i): NumberField => ({
    field: `y0Exprs.${i}`,
    testID: `y0-${i}`,
    value,
    onChangeText: (text) => edit({ y0Exprs: y0Exprs.map((old, k) => (k === i ? text : old)) }),
  }));

  return (
    <Form>
      <LinesField
        field="equations"
        testID="equations"
        onBoard
        placeholder={t('editor.equationsPlaceholder')}
        hint={t('editor.equationsHint')}
        onChangeLines={editEquations}
      />
      <Button
        testID="helper"
        icon="layers"
        label={t('helper.open')}
        onPress={() => {
          Keyboard.dismiss();
          shield();
          onOpenHelper();
        }}
        style={styles.helper}
      />
      {legend && (
        <Text testID="chain-legend" variant="figure" tone="quiet">
          {legend}
        </Text>
      )}
      {initialValues.map(
        (_, i) =>
          i % FIELDS_PER_ROW === 0 && (
            <NumberFields key={i} fields={initialValues.slice(i, i + FIELDS_PER_ROW)} />
          ),
      )}
      <NumberFields fields={[scalar('x0Expr', 'x0'), scalar('xEndExpr', 'x-end')]} />
      <MethodPicker method={input.method} onChange={edit} />
      {control !== 'none' && (
        <NumberFields fields={[scalar('hExpr', 'h'), ...(control === 'tolerances' ? tolerances : [])]} />
      )}
      <LinesField
        field="exactExprs"
        testID="exact"
        hint={t('editor.exactHint', { letter: outline.independent })}
        onChangeLines={(lines) => edit({ exactExprs: lines.join('\n') === '' ? null : lines })}
      />
    </Form>
  );
});

const styles = StyleSheet.create({ helper: { alignSelf: 'flex-start' } });
