import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCursor } from '@/contexts/plot';
import { useSettings } from '@/contexts/settings';
import type { Mark, Scene } from '@/lib/plot/scenes/scene';
import type { Point } from '@/lib/plot/view/viewport';
import { size } from '@/lib/theme';
import { NO_MARKS } from '../plot/plot';

interface CursorMarks {
  overlay: Mark[];
  /** Moves the cursor to where a finger is. The readout then keeps away from that finger's spot. */
  place: (xFrom: (old: number | null) => number | null, finger: Point) => void;
}

/** The cursor's marks, or `card` while it is hidden. */
export function useCursorMarks(scene: Scene, card: Mark | null | undefined, hasPanel: boolean): CursorMarks {
  const { x, setX } = useCursor();
  const digits = useSettings().settings.sigDigits;
  const [touch, setTouch] = useState<{ x: number | null; finger: Point } | null>(null);
  const finger = touch?.x === x ? touch.finger : null;
  // On a short screen the readout would cover what a panel leaves of the plot, and lie under the zoom buttons.
  const { width, height } = useWindowDimensions();
  const hidesReadout = hasPanel && width < height && height < size.tallScreen;

  const overlay = useMemo(() => {
    if (x === null) return card ? [card] : NO_MARKS;
    return scene.cursorAt(x, digits).flatMap((mark): Mark[] => {
      if (mark.kind !== 'readout') return [mark];
      return hidesReadout ? [] : [{ ...mark, about: finger ?? mark.about }];
    });
  }, [scene, x, digits, card, finger, hidesReadout]);
  // A drag reports faster than renders follow, and a new callback would rebuild its gesture.
  const latest = useRef(x);
  useEffect(() => void (latest.current = x), [x]);
  const place = useCallback<CursorMarks['place']>(
    (xFrom, at) => {
      const next = (latest.current = xFrom(latest.current));
      setX(next);
      setTouch({ x: next, finger: at });
    },
    [setX],
  );
  return { overlay, place };
}
