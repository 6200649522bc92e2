import { useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import {
  isSameFraming,
  openingOf,
  type Framing,
  type MovedView,
  type Opening,
} from '@/lib/plot/view/opening';
import type { Size, View } from '@/lib/plot/view/viewport';

/**
 * The view, from one jump to the next. Each jump gets a shared value of its own, so that what the UI thread still
 * does or reports about the view before it cannot reach the new one.
 */
export interface Camera {
  framing: Framing;
  size: Size;
  opening: Opening;
  /** It follows the fingers on the UI thread. */
  live: SharedValue<View>;
}

function cameraOn(framing: Framing, size: Size, moved: MovedView | null): Camera {
  const opening = openingOf(framing, moved, size);
  return { framing, size, opening, live: makeMutable(opening.frame.view) };
}

/** A camera that jumps when the framing or the size changes, and the function that sends it home. */
export function useCamera(
  framing: Framing,
  size: Size,
  movedView: () => MovedView | null,
): [Camera, () => void] {
  const [camera, setCamera] = useState(() => cameraOn(framing, size, movedView()));
  if (camera.size !== size || !isSameFraming(camera.framing, framing))
    setCamera(cameraOn(framing, size, movedView()));
  return [camera, () => setCamera(cameraOn(framing, size, null))];
}
