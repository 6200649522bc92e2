import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { formatNumber } from '@/lib/format';
import type { Study } from '@/lib/plot/scenes/study';
import { numberIn, roundedUp } from '@/lib/problem/prepare';
import { leastSpacing, roundSpacing, type Spacing } from '@/lib/report/rows';
import { size, space } from '@/lib/theme';
import { Chip } from '../../ui/chip';
import { FieldNote } from '../../ui/field-note';
import { TextField } from '../../ui/text-field';

interface Props extends PropsWithChildren {
  study: Study;
  spacing: Spacing;
  onSpacing: (spacing: Spacing) => void;
}

const DIGITS = 15;

/** Rows at the solver's steps or every Δ. The children stand at the end of its line. */
export function RowChooser({ study, spacing, onSpacing, children }: Props): ReactNode {
  const t = useTranslate();
  const isEvery = spacing !== 'steps';
  const [delta, setDelta] = useState(() => (isEvery ? spacing : roundSpacing(study)));
  const [typed, setTyped] = useState(formatNumber(delta, DIGITS));
  const [isRefused, setRefused] = useState(false);
  const least = leastSpacing(study);

  function submit(): void {
    const value = numberIn(typed);
    const isValid = typeof value === 'number' && value > 0 && value >= least;
    setRefused(!isValid);
    if (!isValid) return;
    setDelta(value);
    onSpacing(value);
  }

  return (
    <View style={styles.chooser}>
      <View style={styles.line}>
        <View role="radiogroup" aria-label={t('table.rows')} style={styles.line}>
          <Chip
            testID="rows-steps"
            label={t('table.steps')}
            isOn={!isEvery}
            onPress={() => onSpacing('steps')}
          />
          <Chip
            testID="rows-every"
            label={t('table.every')}
            isOn={isEvery}
            onPress={() => onSpacing(delta)}
          />
        </View>
        <View style={styles.field}>
          {isEvery && (
            <TextField
              testID="row-spacing"
              label={t('table.spacing')}
              isLabelHidden
              selectTextOnFocus
              value={typed}
              isInvalid={isRefused}
              onChangeText={setTyped}
              onSubmitEditing={submit}
              onBlur={submit}
            />
          )}
        </View>
        {children}
      </View>
      {isEvery && isRefused && (
        <FieldNote testID="error-row-spacing" isError>
          {t('table.spacingRule', { least: roundedUp(least) })}
        </FieldNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { paddingHorizontal: space.l, paddingVertical: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  field: { flex: 1, minWidth: size.target },
});
