import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import type { Range } from '@/lib/analysis/vary';
import { digitsAcross, formatNumber } from '@/lib/format';
import { size } from '@/lib/theme';
import { Text } from '../../ui/text';
import { NumberBox } from './number-box';
import { PanelRow } from './panel-parts';

interface Props {
  id: string;
  name: string;
  range: Range;
  /** The range is of a logarithmic axis. */
  isLog?: boolean;
  onRange: (range: Range) => void;
  onFault: (message: string) => void;
}

/** Two fields for the ends of a range. */
export function RangeRow({ id, name, range: { low, high }, isLog, onRange, onFault }: Props): ReactNode {
  const t = useTranslate();

  /** An end that passes the other takes it along, so that a range can be moved one end at a time. */
  function setEnd(end: keyof Range, value: number): void {
    if (isLog && value <= 0) return onFault(t('view.notPositive'));
    const pushed = (way: number): number =>
      isLog ? value * (high / low) ** way : value + way * (high - low);
    const next =
      end === 'low'
        ? { low: value, high: value < high ? high : pushed(1) }
        : { low: value > low ? low : pushed(-1), high: value };
    if (next.low < next.high && Number.isFinite(next.low / 2 + next.high / 2)) onRange(next);
    else onFault(t('view.emptyRange'));
  }

  const box = (end: keyof Range, value: number): ReactNode => (
    <NumberBox
      testID={`${id}-${end}`}
      label={t(`view.${end}`, { name })}
      value={formatNumber(value, digitsAcross(low, high) + 1)}
      onNumber={(typed) => setEnd(end, typed)}
      onFault={onFault}
      style={styles.box}
    />
  );
  return (
    <PanelRow>
      {box('low', low)}
      <Text variant="figure" tone="quiet" numberOfLines={1} style={styles.between}>
        {`≤ ${name} ≤`}
      </Text>
      {box('high', high)}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  between: { width: size.field, textAlign: 'center' },
});
