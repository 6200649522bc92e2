import { requiredContext } from '@/contexts/required-context';
import type { Frame } from '@/lib/plot/view/viewport';
import type { Camera } from './use-camera';

export interface Drawing {
  /** What the picture is drawn for. During a gesture it trails the fingers. */
  frame: Frame;
  /** The last frame at which the view stood still, for what should not shuffle during a gesture. */
  resting: Frame;
  /** The user has not moved the view. */
  isHome: boolean;
}

export const [DrawingContext, useDrawing] = requiredContext<Drawing>('Plot surface');
export const [CameraContext, useLive] = requiredContext<Camera>('Plot surface');
