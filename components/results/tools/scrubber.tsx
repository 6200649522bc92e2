import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCursor } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { pointBeside } from '@/lib/analysis/reading';
import { rowNearestX } from '@/lib/plot/curves/nearest';
import { space } from '@/lib/theme';
import { Button } from '../../ui/button';
import { Track } from './track';

/** Moves the cursor over a run's `xs`, point by point. Right is toward greater x, as on the graph. */
export function Scrubber({ xs }: { xs: Float64Array }): ReactNode {
  const t = useTranslate();
  const { x, setX, equilibrium } = useCursor();
  const last = xs.length - 1;
  /** Turns a row into its rank from the left, and back. */
  const turned = (row: number): number => (xs[last] < xs[0] ? last - row : row);
  const rank = x === null ? null : turned(rowNearestX(xs, x));
  const [left, right] = ([-1, 1] as const).map((way) =>
    x === null ? xs[turned(way < 0 ? last : 0)] : pointBeside(xs, x, way),
  );
  return (
    <View style={styles.row}>
      <Button
        testID="cursor-previous"
        kind="bare"
        iconOnly
        icon="chevron-left"
        label={t('plot.previousPoint')}
        disabled={left === null}
        onPress={() => setX(left)}
      />
      <Track
        testID="scrubber"
        accessibilityLabel={t('plot.cursor')}
        disabled={last === 0}
        share={(rank ?? 0) / (last || 1)}
        isIdle={x === null}
        onMove={(share) =>
          Math.round(share * last) !== (rank ?? 0) && setX(xs[turned(Math.round(share * last))])
        }
      />
      <Button
        testID="cursor-next"
        kind="bare"
        iconOnly
        icon="chevron-right"
        label={t('plot.nextPoint')}
        disabled={right === null}
        onPress={() => setX(right)}
      />
      <Button
        testID="cursor-hide"
        kind="bare"
        iconOnly
        icon="x"
        label={t('plot.hideCursor')}
        disabled={x === null && !equilibrium}
        onPress={() => setX(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
});
