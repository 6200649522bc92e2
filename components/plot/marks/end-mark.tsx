import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { toPixels } from '@/lib/plot/view/viewport';
import { plot, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { Pinned } from '../pinned';
import { useDrawing } from '../surface-context';

/** A named pointer to where the run starts or ends. It leaves the point itself free, as an equilibrium often lies there. */
export function EndMark({ kind, at, word, isStop, isAbove }: MarkOf<'start' | 'end'>): ReactNode {
  const styles = useStyles();
  const { resting } = useDrawing();
  const { x } = toPixels(resting, at);
  const nearSide = x < size.tapSlop ? styles.after : x > resting.width - size.tapSlop ? styles.before : null;
  return (
    <Pinned testID={`orbit-${kind}`} {...at}>
      <View style={[styles.pointer, isStop && styles.stop, isAbove ? styles.down : styles.up]} />
      <View style={[styles.name, isAbove ? styles.above : styles.below, nearSide]}>
        <Text
          variant="tab"
          tone={isStop ? 'error' : 'ink'}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.word}
        >
          {word}
        </Text>
      </View>
    </Pinned>
  );
}

const HALF_BASE = plot.pointer / 2;
const REACH = space.hair + plot.pointer;

const useStyles = themedStyles((colors) => ({
  pointer: {
    position: 'absolute',
    left: -HALF_BASE,
    borderLeftWidth: HALF_BASE,
    borderRightWidth: HALF_BASE,
    borderLeftColor: colors.clear,
    borderRightColor: colors.clear,
    borderTopColor: colors.ink,
    borderBottomColor: colors.ink,
  },
  stop: { borderTopColor: colors.error, borderBottomColor: colors.error },
  down: { top: -REACH, borderTopWidth: plot.pointer },
  up: { top: space.hair, borderBottomWidth: plot.pointer },
  name: { position: 'absolute', left: -size.field / 2, width: size.field, alignItems: 'center' },
  above: { bottom: REACH },
  below: { top: REACH },
  after: { left: -HALF_BASE, alignItems: 'flex-start' },
  before: { left: HALF_BASE - size.field, alignItems: 'flex-end' },
  word: { paddingHorizontal: space.hair, borderRadius: space.xs, backgroundColor: colors.veil },
}));
