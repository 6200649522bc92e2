import type { Cell } from '../../phase/cell';
import { fieldPath } from '../../phase/field';
import type { Flow } from '../../phase/flow';
import { sample } from '../../phase/samples';
import type { Nullcline, Segment } from '../../phase/zeros/nullclines';
import { opacity, plot } from '../../theme';
import { pathOf } from '../curves/path';
import { createPen } from '../curves/pen';
import { clamp, fractionOf, toPixels, type Frame } from '../view/viewport';
import { placeOn, type Plane } from './phase-plane';
import type { Layer, Style } from './scene';

/** The picture is drawn again when its layers arrive, and what has not changed is then not worked out twice. */
function perFrame(path: Layer['path']): Layer['path'] {
  const known = new WeakMap<Frame, string>();
  return (frame) => known.get(frame) ?? (known.set(frame, path(frame)).get(frame) as string);
}

export function fieldLayer(flow: Flow): Layer {
  return {
    id: 'field',
    style: { paint: 'field', width: plot.hairline, isSharp: true },
    path: perFrame((frame) => fieldPath(sample(flow, frame))),
  };
}

function segmentsPath(segments: Segment[], [across, up]: Plane, frame: Frame): string {
  const { view, width, height } = frame;
  const { strokes, line } = createPen(frame);
  const x = (point: number[]): number => fractionOf(view.x, point[across]) * width;
  const y = (point: number[]): number => (1 - fractionOf(view.y, point[up])) * height;
  for (const [from, to] of segments) line(x(from), y(from), x(to), y(to));
  return pathOf(strokes);
}

function areasPath(areas: Cell[], plane: Plane, frame: Frame): string {
  const onCanvas = (pixel: number, length: number): number =>
    clamp(pixel, -plot.overscan, length + plot.overscan);
  return pathOf(
    areas.map(({ lows, highs }) => {
      const [[left, foot], [right, top]] = [lows, highs].map((corner) => {
        const { x, y } = toPixels(frame, placeOn(plane, corner));
        return [onCanvas(x, frame.width), onCanvas(y, frame.height)];
      });
      return [left, top, right, top, right, foot, left, foot];
    }),
  );
}

export function equilibriumLineLayer(lines: Segment[], plane: Plane): Layer {
  return {
    id: 'equilibrium-line',
    style: { paint: 'equilibrium', width: plot.equilibriumLine, opacity: opacity.faint },
    path: (frame) => segmentsPath(lines, plane, frame),
  };
}

/** It has the colour of the variable that stands still on it. */
export const nullclineLook = (variable: number): Style => ({ paint: variable, width: plot.nullcline });

export function nullclineLayers({ segments, areas }: Nullcline, variable: number, plane: Plane): Layer[] {
  return [
    {
      id: `still-area-${variable}`,
      style: { paint: variable, width: 0, opacity: opacity.wash, isFilled: true },
      path: (frame) => areasPath(areas, plane, frame),
    },
    {
      id: `nullcline-${variable}`,
      style: nullclineLook(variable),
      path: (frame) => segmentsPath(segments, plane, frame),
    },
  ];
}
