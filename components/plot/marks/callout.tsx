import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import { toPixels, type Point } from '@/lib/plot/view/viewport';
import { radius, size, space } from '@/lib/theme';
import { LIVE_IN_BROWSER, useAnnouncement } from '../../ui/announcement';
import { useDrawing } from '../surface-context';

interface Props extends PropsWithChildren {
  testID: string;
  /** The point that it describes, and keeps away from. */
  about: Point;
  spoken: string;
}

/** Clear of the zoom buttons above, and of the axis's name below. */
const ABOVE = size.target + space.xs;
const BELOW = space.xl;

/** The height that a card has for its content, on a plot of this height. */
export const calloutRoom = (height: number): number => height - ABOVE - BELOW - 2 * (space.xs + size.border);

/** A card over the plot. Touches pass through it. */
export function Callout({ testID, about, spoken, children }: Props): ReactNode {
  const styles = useStyles();
  const { resting } = useDrawing();
  const { x, y } = toPixels(resting, about);
  useAnnouncement(spoken);
  return (
    <View
      style={[
        styles.layer,
        {
          alignItems: x > resting.width / 2 ? 'flex-start' : 'flex-end',
          justifyContent: y < resting.height / 2 ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View testID={testID} accessible aria-live={LIVE_IN_BROWSER} aria-label={spoken} style={styles.card}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: space.xs,
    paddingTop: ABOVE,
    paddingBottom: BELOW,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.box - space.xs,
    borderWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.veil,
  },
}));
