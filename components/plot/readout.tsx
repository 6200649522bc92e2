import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { formatNumber, formatOnGrid } from '@/lib/format';
import type { Point } from '@/lib/plot/view/viewport';
import { space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../ui/text';
import { Callout } from './callout';
import { Swatch } from './swatch';

const ERROR_DIGITS = 2;

/** The cursor's x, and the given variables' values there with their exact values and errors. */
export function Readout({
  row,
  variables,
  about,
}: {
  row: number;
  variables: number[];
  about: Point;
}): ReactNode {
  const t = useTranslate();
  const { points, exact, prepared } = usePlots().run;
  const x = `x = ${formatOnGrid(points.x[row], points.x[row > 0 ? row - 1 : 1])}`;
  const values = variables.map((i) => `${prepared.variables[i]} = ${formatNumber(points.y[i][row])}`);
  const comparisons = exact
    ? [
        [t('plot.exact'), ...variables.map((i) => formatNumber(exact[i][row]))],
        [
          t('plot.error'),
          ...variables.map((i) => formatNumber(Math.abs(points.y[i][row] - exact[i][row]), ERROR_DIGITS)),
        ],
      ]
    : [];
  const spoken = values.map((value, k) =>
    [value, ...comparisons.map((column) => `${column[0]} ${column[k + 1]}`)].join(', '),
  );
  const cell = (content: string, key: number, isHeading = false): ReactNode => (
    <Text
      key={key}
      variant={exact ? 'tick' : 'figure'}
      tone={isHeading ? 'quiet' : 'ink'}
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      style={styles.cell}
    >
      {content || ' '}
    </Text>
  );

  return (
    <Callout testID="readout" about={about} spoken={[x, ...spoken].join('; ')}>
      <View style={styles.columns}>
        <View style={styles.names}>
          {cell(x, -1)}
          {values.map((value, k) => (
            <View key={k} style={styles.value}>
              <Swatch variable={variables[k]} />
              {cell(value, k)}
            </View>
          ))}
        </View>
        {comparisons.map((column) => (
          <View key={column[0]}>{column.map((content, k) => cell(content, k, k === 0))}</View>
        ))}
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.s },
  names: { flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cell: { flexShrink: 1, lineHeight: text.figure.lineHeight },
});
