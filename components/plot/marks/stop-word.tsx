import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { Pinned } from '../pinned';
import { useDrawing } from '../surface-context';

/** It stands on the side of the stop's line where the plot has room. */
export function StopWord({ x, word }: MarkOf<'stop'>): ReactNode {
  const styles = useStyles();
  const { view, height } = useDrawing().frame;
  return (
    <Pinned x={x} style={[styles.after, x >= view.x.centre && styles.before, { top: height / 2 }]}>
      <Text
        style={styles.word}
        variant="note"
        tone="error"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {word}
      </Text>
    </Pinned>
  );
}

const useStyles = themedStyles((colors) => ({
  after: { width: size.field, paddingHorizontal: space.xs, alignItems: 'flex-start' },
  before: { left: -size.field, alignItems: 'flex-end' },
  word: { borderRadius: space.xs, backgroundColor: colors.veil },
}));
