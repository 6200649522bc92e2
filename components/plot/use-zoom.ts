import { useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import type { Scene } from '@/lib/plot/scenes/scene';
import { zoomOn, type Zoom } from '@/lib/plot/scenes/zoom';
import { isSameView } from '@/lib/plot/view/opening';
import type { Point, Size } from '@/lib/plot/view/viewport';
import { ZOOM_MS } from './use-gestures';
import type { Glide } from './use-glide';

/** The zoom buttons. Presses in a row keep to one spot, so that − undoes +. */
export function useZoom(scene: Scene, cursors: Point[], size: Size, glide: Glide): (factor: number) => void {
  const last = useRef<Zoom | null>(null);
  return (factor) => {
    const view = glide.destination();
    const aim =
      last.current && isSameView(last.current.view, view)
        ? last.current.focus
        : { x: size.width / 2, y: size.height / 2 };
    last.current = zoomOn(scene, cursors, { ...size, view }, aim, factor);
    scheduleOnUI(glide.to, last.current.view, ZOOM_MS);
  };
}
