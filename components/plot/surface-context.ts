import type { SharedValue } from 'react-native-reanimated';
import { requiredContext } from '@/contexts/required-context';
import type { Frame, Size, View } from '@/lib/plot/view/viewport';

export interface Drawing {
  /** What the picture is drawn for. It trails the fingers by a few frames. */
  frame: Frame;
  /** The last frame at which the view stood still, for what should not shuffle during a gesture. */
  resting: Frame;
  /** The user has not moved the view. */
  isHome: boolean;
}

export const [DrawingContext, useDrawing] = requiredContext<Drawing>('Plot surface');

/** The view that follows the fingers on the UI thread. */
export const [LiveContext, useLive] = requiredContext<{ live: SharedValue<View>; size: Size }>(
  'Plot surface',
);
