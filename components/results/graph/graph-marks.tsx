import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { themedStyles, useColors } from '@/contexts/theme';
import type { Exit } from '@/lib/plot/scenes/first-view';
import type { Point } from '@/lib/plot/view/viewport';
import { plot, radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { CursorMark } from '../../plot/cursor-mark';
import { Pinned } from '../../plot/pinned';
import { Readout } from '../../plot/readout';
import { useDrawing } from '../../plot/surface-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { Series } from './graph-picture';

interface Props {
  series: Series[];
  exits: (Exit & { variable: number })[];
  /** The cursor's row, and its point on each series. */
  row: number | null;
  handles: Point[];
}

export function GraphMarks({ series, exits, row, handles }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const t = useTranslate();
  const { points, stopX } = usePlots().run;
  const { frame, isHome } = useDrawing();
  // The word stands on the side of the line where the plot has room.
  const isStopLeft = stopX !== null && stopX < frame.view.x.centre;
  return (
    <>
      {stopX !== null && (
        <Pinned x={stopX} style={[styles.stop, !isStopLeft && styles.stopBefore, { top: frame.height / 2 }]}>
          <Text
            style={styles.stopWord}
            variant="note"
            tone="error"
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {t('plot.stop')}
          </Text>
        </Pinned>
      )}
      {isHome &&
        exits.map(({ variable, row: outside, share, isHigh }) => (
          <Pinned
            key={variable}
            testID="exit-mark"
            x={points.x[outside - 1] * (1 - share) + points.x[outside] * share}
            style={{ top: isHigh ? 0 : frame.height }}
          >
            <View style={[styles.exit, { backgroundColor: colors.series[variable] }]}>
              <Icon name={isHigh ? 'arrow-up' : 'arrow-down'} tone="surface" scale="smallIcon" />
            </View>
          </Pinned>
        ))}
      {row !== null && (
        <>
          <Pinned x={points.x[row]} style={styles.cursorLine} />
          {series.map(({ variable }, k) => (
            <CursorMark key={variable} at={handles[k]} color={colors.series[variable]} />
          ))}
          <Readout
            row={row}
            variables={series.map(({ variable }) => variable)}
            about={handles[0] ?? { x: points.x[row], y: 0 }}
          />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { width: size.field, paddingHorizontal: space.xs, alignItems: 'flex-start' },
  stopWord: { borderRadius: space.xs, backgroundColor: colors.veil },
  stopBefore: { left: -size.field, alignItems: 'flex-end' },
  exit: { left: -size.smallIcon / 2, top: -size.smallIcon / 2 + space.hair, borderRadius: radius.pill },
  cursorLine: { width: plot.hairline, height: '100%', backgroundColor: colors.quiet },
}));
