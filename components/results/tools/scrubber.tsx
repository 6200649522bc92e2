import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCursor } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { rowNearestX } from '@/lib/plot/curves/nearest';
import { size, space } from '@/lib/theme';
import { Button } from '../../ui/button';

/** Moves the cursor over a run's `xs`, freely or point by point. */
export function Scrubber({ xs }: { xs: Float64Array }): ReactNode {
  const t = useTranslate();
  const colors = useColors();
  const last = xs.length - 1;
  const { x, setX } = useCursor();
  const row = x === null ? null : rowNearestX(xs, x);
  const setRow = (next: number): void => setX(xs[next]);
  return (
    <View style={styles.row}>
      <Button
        testID="cursor-previous"
        kind="bare"
        iconOnly
        icon="chevron-left"
        label={t('plot.previousPoint')}
        disabled={row === 0}
        onPress={() => setRow(row === null ? last : row - 1)}
      />
      <Slider
        testID="scrubber"
        accessibilityLabel={t('plot.cursor')}
        // Counted from 1, because the slider ignores a value of 0. With a `step` it would list every row at each render.
        minimumValue={1}
        maximumValue={Math.max(1, last) + 1}
        disabled={last === 0}
        value={(row ?? 0) + 1}
        onValueChange={(value) => Math.round(value) - 1 !== (row ?? 0) && setRow(Math.round(value) - 1)}
        tapToSeek
        minimumTrackTintColor={colors.chosen}
        maximumTrackTintColor={colors.rule}
        thumbTintColor={row === null ? colors.outline : colors.chosen}
        style={styles.slider}
      />
      <Button
        testID="cursor-next"
        kind="bare"
        iconOnly
        icon="chevron-right"
        label={t('plot.nextPoint')}
        disabled={row === last}
        onPress={() => setRow(row === null ? 0 : row + 1)}
      />
      <Button
        testID="cursor-hide"
        kind="bare"
        iconOnly
        icon="x"
        label={t('plot.hideCursor')}
        disabled={row === null}
        onPress={() => setX(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  slider: { flex: 1, height: size.target },
});
