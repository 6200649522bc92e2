import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MONO_WIDTH, space, text } from '@/lib/theme';
import { Icon } from './icon';
import { Text, type Tone } from './text';

const MOST_LINES = 99;
/** For one line. The longest text would otherwise take thousands of views. */
const MOST_WRAP_MARKS = 8;

/** The room that the numbers of a text's lines take at its left. */
export function useGutterWidth(value: string): number {
  const digits = value.split('\n', 10).length < 10 ? 1 : 2;
  return 2 * space.s + (digits + 1) * MONO_WIDTH * text.figure.fontSize * useWindowDimensions().fontScale;
}

const Line = memo(function Line({
  number,
  line,
  gutter,
  tone,
}: {
  number: number;
  line: string;
  gutter: number;
  tone: Tone;
}): ReactNode {
  const rowHeight = text.equation.lineHeight * useWindowDimensions().fontScale;
  const [height, setHeight] = useState(0);
  const row = [styles.row, { width: gutter, height: rowHeight }];
  return (
    <View
      style={{ paddingLeft: gutter }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Text variant="equation" tone="clear" textBreakStrategy="simple">
        {line || ' '}
      </Text>
      <View style={styles.marks}>
        <View style={row}>
          <Text testID="line-number" variant="figure" tone={tone}>
            {number}
          </Text>
        </View>
        {Array.from({ length: Math.min(Math.round(height / rowHeight) - 1, MOST_WRAP_MARKS) }, (_, k) => (
          <View key={k} testID="line-wrap" style={row}>
            <Icon name="corner-down-right" tone={tone} scale="tinyIcon" />
          </View>
        ))}
      </View>
    </View>
  );
});

/** Numbers a text box's lines and marks where they wrap. A text box cannot tell that, so an unseen copy wraps too. */
export function LineNumbers({ value, tone }: { value: string; tone: Tone }): ReactNode {
  const gutter = useGutterWidth(value);
  return value
    .split('\n', MOST_LINES)
    .map((line, i) => <Line key={i} number={i + 1} line={line} gutter={gutter} tone={tone} />);
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: 0, left: 0 },
  row: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.s + space.hair },
});
