import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { Callout } from './callout';
import { Swatch } from '../swatch';

export function Readout({ about, heading, values, comparisons, spoken }: MarkOf<'readout'>): ReactNode {
  const cell = (content: string, key: number, isHeading = false): ReactNode => (
    <Text
      key={key}
      variant={comparisons.length > 0 ? 'tick' : 'figure'}
      tone={isHeading ? 'quiet' : 'ink'}
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      style={styles.cell}
    >
      {content || ' '}
    </Text>
  );

  return (
    <Callout testID="readout" about={about} spoken={spoken}>
      <View style={styles.columns}>
        <View style={styles.names}>
          {cell(heading, -1)}
          {values.map((value, k) => (
            <View key={k} style={styles.value}>
              <Swatch paint={value.paint} />
              {cell(value.text, k)}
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
