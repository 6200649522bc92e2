import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePlots } from '@/contexts/plot';
import { useColors } from '@/contexts/theme';
import { equilibriumLines } from '@/lib/phase/equilibria';
import { fieldPath } from '@/lib/phase/field';
import { nullcline } from '@/lib/phase/nullclines';
import type { Portrait } from '@/lib/phase/portrait';
import { opacity, plot } from '@/lib/theme';
import { Line } from '../../plot/line';
import { useDrawing } from '../../plot/surface-context';

/** The layers under the orbits: direction field, nullclines and lines of equilibria. */
export const FlowPicture = memo(function FlowPicture({ portrait }: { portrait: Portrait }): ReactNode {
  const colors = useColors();
  const { frame } = useDrawing();
  const { field, nullclines, equilibria, axes } = usePlots().choices;
  return (
    <>
      {field && (
        <Path
          testID="field"
          d={fieldPath(portrait.samples(frame))}
          fill="none"
          stroke={colors.field}
          strokeWidth={plot.hairline}
        />
      )}
      {equilibria && (
        <Line
          testID="equilibrium-line"
          strokes={equilibriumLines(portrait.equilibria(frame).onLines, frame)}
          color={colors.equilibrium}
          opacity={opacity.faint}
          width={plot.equilibriumLine}
        />
      )}
      {nullclines &&
        axes.map((variable, component) => (
          <Line
            key={variable}
            testID={`nullcline-${variable}`}
            strokes={nullcline(portrait.samples(frame), component)}
            color={colors.series[variable]}
            width={plot.nullcline}
          />
        ))}
    </>
  );
});
