import { memo, useMemo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { arrowHeads, arrowsAlong } from '@/lib/plot/curves/arrows';
import { pathOf } from '@/lib/plot/curves/path';
import { stepDots } from '@/lib/plot/curves/step-dots';
import { trace } from '@/lib/plot/curves/trace';
import type { Layer, Orbit, Scene, Series } from '@/lib/plot/scenes/scene';
import type { Frame } from '@/lib/plot/view/viewport';
import { plot } from '@/lib/theme';
import { Line } from './line';
import { usePaint } from './use-paint';

function Layers({ layers, frame }: { layers: Layer[]; frame: Frame }): ReactNode {
  return layers.map(({ id, style, path }, k) => <Line key={k} id={id} path={path(frame)} look={style} />);
}

function SeriesLines({ series, frame }: { series: Series[]; frame: Frame }): ReactNode {
  const traced = trace(
    series.map(({ curve }) => curve),
    frame,
  );
  return (
    <>
      {series.map(({ id, style }, k) => (
        <Line key={k} id={id} path={pathOf(traced[k])} look={style} />
      ))}
      {series.map(
        ({ dotsId, curve, style: { paint, opacity } }, k) =>
          dotsId && (
            <Line
              key={k}
              id={dotsId}
              path={pathOf(stepDots(curve, frame))}
              look={{ paint, opacity, width: plot.stepDot }}
            />
          ),
      )}
    </>
  );
}

function OrbitLine({ orbit, frame, resting }: { orbit: Orbit; frame: Frame; resting: Frame }): ReactNode {
  const { id, style, pieces } = orbit;
  const color = usePaint(style.paint);
  const { atRest, arrows } = useMemo(() => {
    const traced = trace(pieces, resting);
    const directed = traced.map((strokes, k) => ({ strokes, direction: pieces[k].direction }));
    return { atRest: traced, arrows: arrowsAlong(directed, resting) };
  }, [pieces, resting]);
  return (
    <>
      <Line id={id} path={pathOf((frame === resting ? atRest : trace(pieces, frame)).flat())} look={style} />
      <Path
        testID={`arrows-${id}`}
        d={pathOf(arrowHeads(arrows, frame))}
        fill={color}
        opacity={style.opacity}
      />
    </>
  );
}

/** A scene's SVG. Arrows are placed in the resting frame, so that they do not shuffle during a gesture. */
export const Picture = memo(function Picture({
  scene,
  frame,
  resting,
}: {
  scene: Scene;
  frame: Frame;
  resting: Frame;
}): ReactNode {
  return (
    <>
      <Layers layers={scene.under} frame={frame} />
      <SeriesLines series={scene.series} frame={frame} />
      {scene.orbits.map((orbit, k) => (
        <OrbitLine key={k} orbit={orbit} frame={frame} resting={resting} />
      ))}
      <Layers layers={scene.over} frame={frame} />
    </>
  );
});
