import { memo, type ReactNode } from 'react';
import { usePlots } from '@/contexts/plot';
import { useColors } from '@/contexts/theme';
import { exactStrokes, type ExactFunction } from '@/lib/plot/curves/exact-curve';
import { createPen } from '@/lib/plot/curves/pen';
import { stepDots } from '@/lib/plot/curves/step-dots';
import { trace, type Curve } from '@/lib/plot/curves/trace';
import { toPixels } from '@/lib/plot/view/viewport';
import { plot } from '@/lib/theme';
import { Line } from '../../plot/line';
import { useDrawing } from '../../plot/surface-context';

export interface Series extends Curve {
  variable: number;
}

const MANY_SERIES = 4;

export const GraphPicture = memo(function GraphPicture({
  series,
  exact,
}: {
  series: Series[];
  /** Each variable's exact solution, if they are to be drawn. */
  exact?: ExactFunction[];
}): ReactNode {
  const colors = useColors();
  const { frame } = useDrawing();
  const { prepared, stopX } = usePlots().run;
  const width = prepared.variables.length < MANY_SERIES ? plot.curve : plot.thinCurve;

  // A lone exact curve is in ink. Among several it takes its series' colour, in dots wider than the line.
  const isAlone = series.length === 1;

  const stop = createPen(frame);
  if (stopX !== null) {
    const { x } = toPixels(frame, { x: stopX, y: 0 });
    stop.line(x, -plot.overscan, x, frame.height + plot.overscan);
  }

  return (
    <>
      <Line
        testID="stop-mark"
        strokes={stop.strokes}
        color={colors.error}
        width={plot.hairline}
        strokeDasharray={plot.stopDashes}
      />
      {trace(series, frame).map((strokes, k) => {
        const { variable } = series[k];
        return (
          <Line
            key={variable}
            testID={`curve-${variable}`}
            strokes={strokes}
            color={colors.series[variable]}
            width={width}
          />
        );
      })}
      {series.map(({ variable, ...curve }) => (
        <Line
          key={variable}
          testID={`dots-${variable}`}
          strokes={stepDots(curve, frame)}
          color={colors.series[variable]}
          width={plot.stepDot}
        />
      ))}
      {exact &&
        series.map(({ variable }) => (
          <Line
            key={variable}
            testID={`exact-curve-${variable}`}
            strokes={exactStrokes(exact[variable], [prepared.x0, prepared.xEnd], frame)}
            color={isAlone ? colors.ink : colors.series[variable]}
            width={isAlone ? plot.exactDot : width + plot.curve}
            strokeDasharray={plot.exactDashes}
          />
        ))}
    </>
  );
});
