import { useEffect, useReducer, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReportShown, useStudy } from '@/contexts/study';
import { themedStyles } from '@/contexts/theme';
import { size, space, viewShare } from '@/lib/theme';
import { useGutters } from '../plot/axes';
import { Text } from '../ui/text';
import { AutomaticOffer } from './automatic-offer';
import { Summary } from './summary';
import { Solving } from './tools/solving';

interface Props extends PropsWithChildren {
  /** One row, under the summary. */
  choices?: ReactNode;
  notes?: string[];
  /** The open tool's, if one is open. */
  panel?: ReactNode;
  toolBar?: ReactNode;
  /** The view is not drawn yet. */
  isWaiting?: boolean;
}

/** A plot draws in the frame after it is laid out. */
function useShownReport(isWaiting: boolean): void {
  const reportShown = useReportShown();
  useEffect(() => {
    if (isWaiting) return;
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(reportShown)));
    return () => cancelAnimationFrame(frame);
  }, [isWaiting, reportShown]);
}

/** The view's share of the screen, unless a keyboard leaves the rest too little of `room`. */
function useLeastHeight(room: number, hasPanel: boolean): number {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const share = viewShare[height >= size.tallScreen ? 'tall' : 'short'][hasPanel ? 'withPanel' : 'alone'];
  const rest = size.toolBar + 2 * size.target + space.s + (hasPanel ? size.leastPanel : 0);
  return Math.max(
    0,
    Math.min(Math.ceil(share * height) + useGutters().bottom + space.s, room - bottom - rest),
  );
}

/** Gives a view all the free space: the summary and the tools stand above and below it, or beside it in landscape. */
export function ViewLayout({
  choices,
  notes = [],
  panel,
  toolBar,
  isWaiting = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [room, setRoom] = useState(height);
  const [isOpen, toggle] = useReducer((was) => !was, false);
  const isBrief = !!panel && !isOpen && Math.min(height, room + 2 * size.bar) < size.tallScreen;
  const leastHeight = useLeastHeight(room, !!panel);
  useShownReport(isWaiting);

  // A verdict comes and goes with each move of a slider. The plot keeps its size until the next one is in.
  const { checks, ghost } = useStudy();
  const [headHeight, setHeadHeight] = useState(0);
  const isHeld = ghost !== null && checks[0] === null && headHeight > 0;

  const head = (
    <View
      style={[styles.head, isLandscape && !panel && styles.view, isHeld && { height: headHeight }]}
      onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
    >
      <ScrollView persistentScrollbar style={styles.words}>
        <Summary isOpen={isOpen} isBrief={isBrief} onToggle={toggle} />
        {!isBrief &&
          notes.map((note) => (
            <Text key={note} testID="plot-note" variant="note" tone="quiet" style={styles.note}>
              {note}
            </Text>
          ))}
      </ScrollView>
      <View style={styles.choices}>
        <View style={styles.view}>{choices}</View>
        <Solving>
          <AutomaticOffer />
        </Solving>
      </View>
    </View>
  );
  const tools = (
    <>
      {panel && <View style={[styles.panel, isLandscape && styles.view]}>{panel}</View>}
      {toolBar}
    </>
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[styles.layout, isLandscape && styles.beside, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {isLandscape ? (
        <View style={styles.side}>
          {head}
          {tools}
        </View>
      ) : (
        head
      )}
      <View style={[styles.view, !isLandscape && { minHeight: isOpen ? leastHeight / 2 : leastHeight }]}>
        {children}
      </View>
      {!isLandscape && tools}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.surface },
  beside: { flexDirection: 'row' },
  side: { width: size.sidePanel, maxWidth: '50%' },
  head: { flexShrink: 1, minHeight: size.target + space.s },
  words: { flexGrow: 0 },
  note: { paddingHorizontal: space.l },
  choices: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs, paddingRight: space.l },
  view: { flex: 1 },
  panel: {
    // It gives way long before the summary does.
    flexShrink: 1000,
    minHeight: size.leastPanel,
    borderTopWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
}));
