import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCursor, usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { size, space } from '@/lib/theme';
import { Button } from '../ui/button';

/** Moves the cursor along the run, freely or point by point. */
export function Scrubber(): ReactNode {
  const t = useTranslate();
  const colors = useColors();
  const last = usePlots().run.stepsTaken;
  const { row, setRow } = useCursor();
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
        onPress={() => setRow(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.l },
  slider: { flex: 1, height: size.target },
});
