import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isSameView, type MovedView } from '@/lib/plot/view/opening';
import { isStale } from '@/lib/plot/view/staleness';
import type { View } from '@/lib/plot/view/viewport';
import type { Drawing } from './surface-context';
import type { Camera } from './use-camera';

const LEAST_GAP_MS = 64;
const REST_MS = 120;

interface Pacer {
  follow: (view: View) => void;
  end: () => void;
}

/** Android paints the whole SVG into a new bitmap at each redraw, so a moving view gets one only when it must. */
function createPacer(first: Drawing, onMove: (view: View) => void, draw: (drawing: Drawing) => void): Pacer {
  let drawing = first;
  let latest = first.frame.view;
  let drawnAt = -Infinity;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function rest(): void {
    const frame = drawing.frame.view === latest ? drawing.frame : { ...drawing.frame, view: latest };
    draw((drawing = { frame, resting: frame, isHome: false }));
  }

  function follow(view: View): void {
    if (isSameView(view, latest)) return;
    onMove((latest = view));
    clearTimeout(restTimer);
    restTimer = setTimeout(rest, REST_MS);
    if (isStale(drawing.frame, view) && Date.now() - drawnAt >= LEAST_GAP_MS) {
      drawnAt = Date.now();
      draw((drawing = { ...drawing, frame: { ...drawing.frame, view }, isHome: false }));
    } else if (drawing.isHome) {
      draw((drawing = { ...drawing, isHome: false }));
    }
  }

  return { follow, end: () => clearTimeout(restTimer) };
}

/** Follows the camera with frames to draw. `onMove` hears of every change. */
export function useRedraw(camera: Camera, onMove: (moved: MovedView) => void): Drawing {
  const { live, opening, framing } = camera;
  const first = useMemo(() => ({ ...opening, resting: opening.frame }), [opening]);
  const [later, setLater] = useState({ camera, drawing: first });

  const following = useRef<{ camera: Camera; pacer: Pacer } | null>(null);
  useEffect(() => {
    const pacer = createPacer(
      first,
      (view) => onMove({ view, meaning: framing.meaning, size: camera.size }),
      (drawing) => setLater({ camera, drawing }),
    );
    following.current = { camera, pacer };
    return () => {
      following.current = null;
      pacer.end();
    };
  }, [camera, first, framing, onMove]);

  // A last report from the UI thread can arrive after the camera has jumped.
  const report = useCallback(
    (view: View) => following.current?.camera === camera && following.current.pacer.follow(view),
    [camera],
  );
  useAnimatedReaction(
    () => live.get(),
    (view) => scheduleOnRN(report, view),
  );

  return later.camera === camera ? later.drawing : first;
}
