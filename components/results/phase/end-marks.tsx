import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { pointAt, type Curve } from '@/lib/plot/curves/trace';
import { toPixels } from '@/lib/plot/view/viewport';
import { plot, radius, size, space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { centred, Pinned } from '../../plot/pinned';
import { useDrawing } from '../../plot/surface-context';
import { Text } from '../../ui/text';

/** A dot where the run starts and a square where it ends. One is named above and one below, as they may coincide. */
export function EndMarks({ orbit }: { orbit: Curve }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { resting } = useDrawing();
  const { stepsTaken, stopX } = usePlots().run;
  const isStopped = stopX !== null;
  return [0, stepsTaken].map((row, isEnd) => {
    const at = pointAt(orbit, row);
    const isNearRight = toPixels(resting, at).x > resting.width - size.target;
    return (
      <Pinned key={isEnd} testID={isEnd ? 'orbit-end' : 'orbit-start'} {...at}>
        <View style={isEnd ? [styles.end, isStopped && styles.stop] : styles.start} />
        <View style={[styles.name, isEnd ? styles.below : styles.above, isNearRight && styles.before]}>
          <Text
            variant="tab"
            tone={isEnd && isStopped ? 'error' : 'ink'}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.word}
          >
            {t(isEnd ? (isStopped ? 'plot.stop' : 'phase.end') : 'phase.start')}
          </Text>
        </View>
      </Pinned>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  start: {
    position: 'absolute',
    ...centred(plot.marker - plot.curve),
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
  end: { position: 'absolute', ...centred(plot.stepDot + plot.curve), backgroundColor: colors.ink },
  stop: { backgroundColor: colors.error },
  name: { position: 'absolute', left: space.s, width: size.field, alignItems: 'flex-start' },
  above: { top: -text.tab.lineHeight - space.xs },
  below: { top: space.xs },
  before: { left: -size.field - space.s, alignItems: 'flex-end' },
  word: { paddingHorizontal: space.hair, borderRadius: space.xs, backgroundColor: colors.veil },
}));
