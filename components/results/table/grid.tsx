import { memo, useCallback, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { FlatList, useWindowDimensions, View, type ListRenderItem, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { MONO_WIDTH, size, space, text } from '@/lib/theme';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { Layout } from './layout';

interface XCellProps {
  /** One for all rows. */
  staying: AnimatedStyle<ViewStyle>;
  xWidth: number;
}

/** Stays at the left edge while the rest of its row scrolls under it. */
function XCell({
  staying,
  xWidth,
  ground,
  children,
}: PropsWithChildren<XCellProps & { ground: ViewStyle }>): ReactNode {
  return (
    <Animated.View style={[useStyles().x, ground, { minWidth: xWidth }, staying]}>{children}</Animated.View>
  );
}

const Row = memo(function Row({
  layout,
  row,
  height,
  ...xCell
}: XCellProps & { layout: Layout; row: number; height: number }): ReactNode {
  const styles = useStyles();
  const { x, cells } = layout.lineAt(row);
  const ground = row % 2 === 1 ? styles.odd : styles.even;
  return (
    <View testID="table-row" style={[styles.row, ground, { height }]}>
      <XCell {...xCell} ground={ground}>
        <Text testID="table-x" variant="figure">
          {x}
        </Text>
      </XCell>
      {cells.map(({ text: line, isOff }, k) => (
        <View
          key={k}
          testID={isOff ? 'table-off' : undefined}
          style={[styles.cells, isOff && styles.off, k === cells.length - 1 && styles.wide]}
        >
          <Text variant="figure" tone={isOff ? 'error' : 'ink'} numberOfLines={1}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
});

interface Props extends PropsWithChildren {
  list: Ref<FlatList<number>>;
  xs: Float64Array;
  layout: Layout;
  /** Hears whether the list is nearer to its end than to its start. */
  onHalf: (isPastHalf: boolean) => void;
}

/** The children stand below it, beside the count of the columns that are still to come. */
export function Grid({ list, xs, layout, onHalf, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { fontScale, scale } = useWindowDimensions();
  const height = Math.round(size.tableRow * fontScale);
  const character = text.figure.fontSize * fontScale * MONO_WIDTH;
  // Android rounds a font's size up to whole pixels, which adds up over a long row.
  const widest = character + MONO_WIDTH / scale;
  const xWidth = layout.xLength * widest + space.l + space.s + size.border;
  const ends = layout.ends.map((end) => xWidth + end * character);

  const sideways = useAnimatedRef<Animated.ScrollView>();
  const scroll = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scroll.set(contentOffset.x));
  const staying = useAnimatedStyle(() => ({ transform: [{ translateX: Math.max(0, scroll.get()) }] }));
  const [room, setRoom] = useState(Infinity);
  const [hidden, setHidden] = useState(0);
  useAnimatedReaction(
    () => ends.filter((end) => end > scroll.get() + room).length,
    (count, before) => count !== before && scheduleOnRN(setHidden, count),
  );
  const showMore = (): void =>
    sideways.current?.scrollTo({ x: ends[Math.max(0, ends.length - hidden - 1)] - xWidth });
  const renderRow = useCallback<ListRenderItem<number>>(
    ({ index }) => <Row layout={layout} row={index} height={height} staying={staying} xWidth={xWidth} />,
    [layout, height, staying, xWidth],
  );

  return (
    <View
      testID="table-area"
      style={styles.area}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <Animated.ScrollView
        ref={sideways}
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={1}
        contentContainerStyle={styles.wide}
      >
        <View style={[styles.wide, { width: xWidth + layout.ends[ends.length - 1] * widest + space.s }]}>
          <View testID="table-header" style={[styles.row, styles.tall, styles.board]}>
            <XCell staying={staying} xWidth={xWidth} ground={styles.board}>
              <Text variant="figure" tone="onBoard">
                {layout.xHeading}
              </Text>
            </XCell>
            <View style={styles.cells}>
              {layout.headings.map((line, k) => (
                <Text key={k} variant="figure" tone={k === 0 ? 'onBoard' : 'onBoardQuiet'} numberOfLines={1}>
                  {line}
                </Text>
              ))}
            </View>
          </View>
          <FlatList
            ref={list}
            testID="table"
            data={xs}
            keyExtractor={(_, row) => `${row}`}
            renderItem={renderRow}
            getItemLayout={(_, index) => ({ length: height, offset: index * height, index })}
            onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
              onHalf(
                2 * contentOffset.y + layoutMeasurement.height >
                  Math.max(xs.length * height, layoutMeasurement.height),
              )
            }
            initialNumToRender={20}
            windowSize={3}
          />
        </View>
      </Animated.ScrollView>
      <View style={[styles.foot, ends[ends.length - 1] > room && styles.tall]}>
        <View style={styles.area}>{children}</View>
        {hidden > 0 && (
          <Touchable
            testID="more-columns"
            aria-label={t('table.moreColumns', { count: hidden })}
            onPress={showMore}
            style={styles.more}
          >
            <Icon name="columns" scale="smallIcon" />
            <Text variant="label">{`+${hidden}`}</Text>
            <Icon name="chevron-right" scale="smallIcon" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { flex: 1 },
  wide: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  tall: { minHeight: size.target },
  board: { backgroundColor: colors.board },
  even: { backgroundColor: colors.surface },
  odd: { backgroundColor: colors.ground },
  off: { backgroundColor: colors.offWash },
  cells: { justifyContent: 'center' },
  x: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRightWidth: size.border,
    borderColor: colors.outline,
  },
  foot: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.s },
  more: { flexDirection: 'row', alignItems: 'center', gap: space.hair, paddingLeft: space.s },
}));
