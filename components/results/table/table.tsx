import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSettings } from '@/contexts/settings';
import { useStudy } from '@/contexts/study';
import { themedStyles } from '@/contexts/theme';
import { columnsOf, type Column } from '@/lib/report/columns';
import { formatPadded, paddedLength } from '@/lib/format';
import { isOffAt } from '@/lib/analysis/reading';
import type { Off } from '@/lib/solver/verdict';
import type { Run } from '@/lib/analysis/run';
import { MONO_WIDTH, size, space, text } from '@/lib/theme';
import { Text } from '../../ui/text';
import { ViewLayout } from '../view-layout';

interface Sheet {
  columns: (Column & { length: number })[];
  digits: number;
  rowHeight: number;
  off?: Off | null;
}

const LONGEST_HEADING = 24;

/** A row is one line of monospaced text: a view for each of 28 cells would make scrolling stutter. */
function lineOf({ columns }: Sheet, cell: (column: Column) => string): string {
  return columns.map((column) => cell(column).padStart(column.length, '\u00a0')).join('');
}

const Row = memo(function Row({ sheet, row }: { sheet: Sheet; row: number }): ReactNode {
  const styles = useStyles();
  const isOff = isOffAt(sheet.off, sheet.columns[0].at(row));
  return (
    <View
      testID="table-row"
      style={[styles.row, row % 2 === 1 && styles.odd, isOff && styles.off, { height: sheet.rowHeight }]}
    >
      <Text variant="figure" tone={isOff ? 'error' : 'ink'} numberOfLines={1}>
        {lineOf(sheet, ({ at }) => formatPadded(at(row), sheet.digits))}
      </Text>
    </View>
  );
});

export function Table({ run }: { run: Run }): ReactNode {
  const styles = useStyles();
  const digits = useSettings().settings.sigDigits;
  const off = useStudy().checks[0]?.off;
  const { fontScale, scale } = useWindowDimensions();
  const rowHeight = Math.round(size.tableRow * fontScale);
  const sheet = useMemo((): Sheet => {
    const columns = columnsOf(run).map(({ name, at }) => {
      const heading = name.slice(0, LONGEST_HEADING);
      return { name: heading, at, length: 1 + Math.max(paddedLength(digits), heading.length) };
    });
    return { columns, digits, rowHeight, off };
  }, [run, digits, rowHeight, off]);
  const characters = sheet.columns.reduce((sum, { length }) => sum + length, 0);
  // Android rounds a font's size up to whole pixels, which adds up over a long row.
  const width = (characters + 1) * (text.figure.fontSize * fontScale + 1 / scale) * MONO_WIDTH + space.l;

  return (
    <ViewLayout>
      <ScrollView horizontal contentContainerStyle={styles.sideways}>
        <View style={[styles.sideways, { width }]}>
          <View testID="table-header" style={[styles.row, styles.header, { height: rowHeight }]}>
            <Text variant="figure" tone="onBoard" numberOfLines={1}>
              {lineOf(sheet, ({ name }) => name)}
            </Text>
          </View>
          <FlatList
            testID="table"
            data={run.points.x}
            extraData={sheet}
            keyExtractor={(_, row) => `${row}`}
            renderItem={({ index }) => <Row sheet={sheet} row={index} />}
            getItemLayout={(_, index) => ({ length: rowHeight, offset: index * rowHeight, index })}
            initialNumToRender={20}
            windowSize={3}
          />
        </View>
      </ScrollView>
    </ViewLayout>
  );
}

const useStyles = themedStyles((colors) => ({
  sideways: { flexGrow: 1 },
  row: { justifyContent: 'center' },
  odd: { backgroundColor: colors.ground },
  off: { backgroundColor: colors.offWash },
  header: { backgroundColor: colors.board },
}));
