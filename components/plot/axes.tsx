import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import { pathOf } from '@/lib/plot/curves/path';
import type { Strokes } from '@/lib/plot/curves/pen';
import type { Style } from '@/lib/plot/scenes/scene';
import { MAX_LABEL_LENGTH } from '@/lib/plot/view/tick-labels';
import { ticksOf, type Ticks } from '@/lib/plot/view/ticks';
import { toPixels, type Frame } from '@/lib/plot/view/viewport';
import { MONO_WIDTH, plot, space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../ui/text';
import { Line } from './line';
import { Pinned } from './pinned';

export interface AxisTicks {
  x: Ticks;
  y: Ticks;
}

const GRID: Style = { paint: 'grid', width: plot.hairline };
const ZERO_LINE: Style = { paint: 'field', width: plot.hairline };

/** The size of one character of a tick label. */
function useCharacter(): { width: number; height: number } {
  const scale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  return { width: text.tick.fontSize * MONO_WIDTH * scale, height: text.tick.lineHeight * scale };
}

/** The room that tick labels need to the left of the plot and below it. */
export function useGutters(): { left: number; bottom: number } {
  const { width, height } = useCharacter();
  return { left: Math.ceil(MAX_LABEL_LENGTH * width) + space.s, bottom: Math.ceil(height) + space.s };
}

export function useTicks(frame: Frame): AxisTicks {
  const { width, height } = useCharacter();
  return useMemo(() => {
    const { overscan } = plot;
    const room = (characters: number): number => Math.max(3 * height, characters * width + space.m);
    return {
      x: ticksOf(frame.view.x, { length: frame.width, overscan, room }),
      y: ticksOf(frame.view.y, { length: frame.height, overscan, room: () => 3 * height }),
    };
  }, [frame, width, height]);
}

export const Grid = memo(function Grid({ frame, ticks }: { frame: Frame; ticks: AxisTicks }): ReactNode {
  const linesAt = (xs: number[], ys: number[]): Strokes => [
    ...xs
      .map((x) => toPixels(frame, { x, y: 0 }).x)
      .map((x) => [x, -plot.overscan, x, frame.height + plot.overscan]),
    ...ys
      .map((y) => toPixels(frame, { x: 0, y }).y)
      .map((y) => [-plot.overscan, y, frame.width + plot.overscan, y]),
  ];
  const zeroOf = ({ lines }: Ticks): number[] => lines.filter((value) => value === 0);
  return (
    <>
      <Line path={pathOf(linesAt(ticks.x.lines, ticks.y.lines))} look={GRID} />
      <Line
        path={pathOf(
          linesAt(frame.view.x.log ? [] : zeroOf(ticks.x), frame.view.y.log ? [] : zeroOf(ticks.y)),
        )}
        look={ZERO_LINE}
      />
    </>
  );
});

const TickLabel = memo(function TickLabel({
  axis,
  at,
  label,
}: {
  axis: 'x' | 'y';
  at: number;
  label: string;
}): ReactNode {
  const { left } = useGutters();
  const { height } = useCharacter();
  const place =
    axis === 'x'
      ? ({ left: -left / 2, top: '100%', width: left, paddingTop: space.xs, alignItems: 'center' } as const)
      : ({
          left: -left,
          top: -height / 2,
          width: left,
          paddingRight: space.xs,
          alignItems: 'flex-end',
        } as const);
  return (
    <Pinned {...{ [axis]: at }} style={place}>
      <Text
        testID={`tick-${axis}`}
        variant="tick"
        tone="quiet"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pinned>
  );
});

/** Tick labels, and in two corners each axis's name with the factor and offset of its labels. */
export const AxisLabels = memo(function AxisLabels({
  ticks,
  names,
}: {
  ticks: AxisTicks;
  names: { x: string; y: string };
}): ReactNode {
  const styles = useStyles();
  return (['x', 'y'] as const).map((axis) => {
    const { labelled, note } = ticks[axis];
    const title = [names[axis], note].filter(Boolean).join(': ');
    return (
      <View key={axis} aria-hidden style={styles.layer}>
        {labelled.map(({ at, label }) => (
          <TickLabel key={at} axis={axis} at={at} label={label} />
        ))}
        {title !== '' && (
          <Text
            testID={`axis-${axis}`}
            variant="figure"
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={[styles.title, styles[axis]]}
          >
            {title}
          </Text>
        )}
      </View>
    );
  });
});

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  title: {
    position: 'absolute',
    maxWidth: '95%',
    margin: space.hair,
    paddingHorizontal: space.xs,
    backgroundColor: colors.veil,
  },
  x: { right: 0, bottom: 0 },
  y: { left: 0, top: 0 },
}));
