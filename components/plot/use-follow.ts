import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Scene } from '@/lib/plot/scenes/scene';
import { viewShowing } from '@/lib/plot/view/follow';
import type { Grip } from '@/lib/plot/view/grip';
import type { Point } from '@/lib/plot/view/viewport';
import type { Camera } from './use-camera';
import { ZOOM_MS } from './use-gestures';
import type { Glide } from './use-glide';

/** Pans after a cursor that is moved out of view. A new scene moves no view, and nor does a finger on the cursor. */
export function useFollow(
  scene: Scene,
  cursors: Point[],
  { size, framing }: Camera,
  glide: Glide,
  grip: SharedValue<Grip | null>,
): void {
  const place = cursors.map(({ x, y }) => `${x} ${y}`).join();
  const before = useRef({ scene, place });
  useEffect(() => {
    const isMoved = before.current.scene === scene && before.current.place !== place;
    before.current = { scene, place };
    if (!isMoved || grip.get()) return;
    const view = viewShowing({ ...size, view: glide.destination() }, cursors, framing.equalScales);
    if (view) scheduleOnUI(glide.to, view, ZOOM_MS);
  }, [scene, place, cursors, size, framing, glide, grip]);
}
