import { pathOf } from '../curves/path';
import { trace } from '../curves/trace';
import type { Curve, IndexedTrack } from '../curves/track';
import type { Frame } from '../view/viewport';
import type { Layer, Style } from './scene';

const drawn = new WeakMap<IndexedTrack, { across: Float64Array; frame: Frame; path: string }>();

/** A plain curve that outlasts its scene, as a ghost does under a slider. It is traced once for each frame. */
export function stillLayer(id: string, curve: Curve, style: Style): Layer {
  const across = curve.across.values;
  return {
    id,
    style,
    path(frame) {
      const last = drawn.get(curve.up);
      if (last?.frame === frame && last.across === across) return last.path;
      const path = pathOf(trace([curve], frame)[0]);
      drawn.set(curve.up, { across, frame, path });
      return path;
    },
  };
}
