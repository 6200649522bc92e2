import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { useSettings } from '@/contexts/settings';
import { useStudy } from '@/contexts/study';
import { firstSpacing, type Spacing } from '@/lib/report/rows';
import { tabulate } from '@/lib/report/tabulate';
import { space } from '@/lib/theme';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { ViewLayout } from '../view-layout';
import { Grid } from './grid';
import { INTERPOLATED_MARK, layoutOf, OFF_MARK } from './layout';
import { RowChooser } from './row-chooser';

interface Props {
  /** Null until the user has chosen. */
  spacing: Spacing | null;
  onSpacing: (spacing: Spacing) => void;
}

export function Table({ spacing: chosen, onSpacing }: Props): ReactNode {
  const { settings, t } = useSettings();
  const study = useStudy();
  const spacing = chosen ?? firstSpacing(study);
  const table = useMemo(() => tabulate(study, spacing), [study, spacing]);
  const layout = useMemo(() => layoutOf(table, settings.sigDigits, t), [table, settings.sigDigits, t]);
  const list = useRef<FlatList<number>>(null);
  const [isPastHalf, setPastHalf] = useState(false);
  const keys = [
    table.interpolates.includes(true) && t('table.interpolated', { mark: INTERPOLATED_MARK }),
    study.checks.some((check) => check?.off) && t('table.off', { mark: OFF_MARK }),
  ].filter(Boolean);

  function jump(): void {
    if (isPastHalf) list.current?.scrollToOffset({ offset: 0, animated: false });
    else list.current?.scrollToEnd({ animated: false });
  }

  return (
    <ViewLayout>
      <RowChooser study={study} spacing={spacing} onSpacing={onSpacing}>
        <Button
          testID={isPastHalf ? 'first-row' : 'last-row'}
          iconOnly
          icon={isPastHalf ? 'chevrons-up' : 'chevrons-down'}
          label={t(isPastHalf ? 'table.firstRow' : 'table.lastRow')}
          onPress={jump}
        />
      </RowChooser>
      <Grid list={list} xs={table.xs} layout={layout} onHalf={setPastHalf}>
        {keys.length > 0 && (
          <Text testID="table-key" variant="note" tone="quiet" style={styles.keys}>
            {keys.join('\n')}
          </Text>
        )}
      </Grid>
    </ViewLayout>
  );
}

const styles = StyleSheet.create({ keys: { paddingVertical: space.xs } });
