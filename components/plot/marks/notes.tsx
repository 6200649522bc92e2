import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { Pinned } from '../pinned';
import { useDrawing } from '../surface-context';

export function OffWord({ x, word }: MarkOf<'off'>): ReactNode {
  const styles = useStyles();
  return (
    <Pinned x={x} style={[styles.centred, { top: useDrawing().frame.height - size.target }]}>
      <Text
        variant="note"
        tone="error"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.veiled}
      >
        {word}
      </Text>
    </Pinned>
  );
}

/** What is said of the first view goes when the user leaves it. */
export function HomeNote({ lines }: MarkOf<'homeNote'>): ReactNode {
  const styles = useStyles();
  if (!useDrawing().isHome) return null;
  return (
    <View style={styles.note}>
      <Text
        testID="plot-note"
        variant="note"
        tone="quiet"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.veiled}
      >
        {lines.join(' ')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { left: -size.field / 2, width: size.field, alignItems: 'center' },
  note: { position: 'absolute', left: space.xs, top: size.target, maxWidth: '60%', pointerEvents: 'none' },
  veiled: { paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: colors.veil },
}));
