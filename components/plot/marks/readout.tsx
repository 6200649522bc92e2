import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../../ui/text';
import { Swatch } from '../swatch';
import { Callout } from './callout';

/** A name gives way where room is short. A number never does: the comparisons go below first. */
export function Readout({
  about,
  heading,
  remark,
  values,
  comparisons,
  spoken,
}: MarkOf<'readout'>): ReactNode {
  const figure = {
    variant: comparisons.length > 0 ? 'tick' : 'figure',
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
              <Text {...figure}>{`\u00a0=\u00a0${value}`}</Text>
            </View>
          ))}
        </View>
        {comparisons.map((column) => (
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
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  names: { maxWidth: '100%' },
  value: { flexDirection: 'row', alignItems: 'center' },
  swatch: { paddingRight: space.xs },
  name: { flexShrink: 1 },
  cell: { flexShrink: 0, lineHeight: text.figure.lineHeight },
});
