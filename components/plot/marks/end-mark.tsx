import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { toPixels } from '@/lib/plot/view/viewport';
import { plot, radius, size, space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { centred, Pinned } from '../pinned';
import { useDrawing } from '../surface-context';
import { Text } from '../../ui/text';

/** A dot where the run starts and a square where it ends. One is named above and one below, as they may coincide. */
export function EndMark({ kind, at, word, isStop }: MarkOf<'start' | 'end'>): ReactNode {
  const styles = useStyles();
  const { resting } = useDrawing();
  const isEnd = kind === 'end';
  const isNearRight = toPixels(resting, at).x > resting.width - size.target;
  return (
    <Pinned testID={`orbit-${kind}`} {...at}>
      <View style={isEnd ? [styles.end, isStop && styles.stop] : styles.start} />
      <View style={[styles.name, isEnd ? styles.below : styles.above, isNearRight && styles.before]}>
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
