import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { MONO_WIDTH, plot, space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { useDrawing } from '../surface-context';
import { Swatch } from '../swatch';
import { Callout, calloutRoom } from './callout';

/** A name keeps at least this many characters. */
const SHORT_NAME = 4;

/** The last of the comparisons, as many as fit beside the values. */
function fitting(
  { heading, values, comparisons }: Pick<MarkOf<'readout'>, 'heading' | 'values' | 'comparisons'>,
  width: number,
  scale: number,
): string[][] {
  const widthOf = (cells: string[]): number =>
    Math.max(...cells.map(({ length }) => length)) * text.tick.fontSize * MONO_WIDTH * scale + space.s;
  const own = [heading, ...values.map(({ name, text: value }) => `${name.slice(0, SHORT_NAME)} = ${value}`)];
  const room = width - space.xl - plot.swatch - widthOf(own);
  return comparisons.filter(
    (_, k) => comparisons.slice(k).reduce((sum, column) => sum + widthOf(column), 0) <= room,
  );
}

/**
 * A name gives way where room is short. A number never does: the comparisons are left out first, from the left.
 * Formulas that would run off the plot are left to Read.
 */
export function Readout({
  about,
  heading,
  remark,
  values: all,
  comparisons,
  spoken,
}: MarkOf<'readout'>): ReactNode {
  const { width, height } = useDrawing().frame;
  const scale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  const rows = Math.floor(calloutRoom(height) / (text.figure.lineHeight * scale)) - (remark ? 2 : 1);
  const values = all.filter(({ paint }, k) => paint !== null || k < rows);
  const columns = fitting({ heading, values, comparisons }, width, scale);
  const figure = {
    variant: columns.length > 0 ? 'tick' : 'figure',
    maxFontSizeMultiplier: TIGHT_FONT_SCALE,
    style: styles.cell,
  } as const;

  return (
    <Callout testID="readout" about={about} spoken={spoken}>
      <View style={styles.columns}>
        <View style={styles.names}>
          <Text {...figure}>{heading}</Text>
          {values.map(({ paint, name, text: value }) => (
            <View key={name} style={styles.value}>
              <View style={styles.swatch}>
                <Swatch paint={paint ?? 'clear'} />
              </View>
              <Text {...figure} numberOfLines={1} style={[styles.cell, styles.name]}>
                {name}
              </Text>
              <Text {...figure}>{` = ${value}`}</Text>
            </View>
          ))}
        </View>
        {columns.map((column) => (
          <View key={column[0]}>
            {column.map((content, k) => (
              <Text key={k} {...figure} tone={k === 0 ? 'quiet' : 'ink'}>
                {content || '—'}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {remark && (
        <Text variant="note" tone="quiet" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {remark}
        </Text>
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', columnGap: space.s },
  names: { flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center' },
  swatch: { paddingRight: space.xs },
  name: { flexShrink: 1 },
  cell: { flexShrink: 0, lineHeight: text.figure.lineHeight },
});
