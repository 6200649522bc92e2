import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { shareOf, valueOn, type Knob, type Range } from '@/lib/analysis/vary';
import { digitsAcross, formatNumber } from '@/lib/format';
import { size, space } from '@/lib/theme';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { NumberBox } from './number-box';
import { PanelRow, Track } from './panel-parts';
import { RangeRow } from './range-row';

interface Props {
  knob: Knob;
  range: Range;
  onValue: (value: number, isMoving: boolean) => void;
  onRange: (range: Range) => void;
  onFault: (message: string) => void;
}

const DIGITS = 6;

/** A value's slider and field. A tap on its name shows the slider's range. */
export function KnobRow({
  knob: { name, label, value },
  range,
  onValue,
  onRange,
  onFault,
}: Props): ReactNode {
  const t = useTranslate();
  const [showsRange, setShowsRange] = useState(false);
  // While a finger holds the thumb, telling the slider its rounded value would pull the thumb from under it.
  const [heldShare, setHeldShare] = useState<number | null>(null);
  const share = heldShare ?? Math.min(1, Math.max(0, shareOf(range, value) || 0));

  return (
    <>
      <PanelRow>
        <Touchable
          testID={`range-${name}`}
          aria-label={t('vary.range', { name: label })}
          aria-expanded={showsRange}
          onPress={() => setShowsRange(!showsRange)}
          style={styles.name}
        >
          <Text variant="figure" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Icon name={showsRange ? 'chevron-up' : 'chevron-down'} tone="quiet" scale="tinyIcon" />
        </Touchable>
        <Track
          testID={`slider-${name}`}
          accessibilityLabel={label}
          share={share}
          onGrab={() => setHeldShare(share)}
          onMove={(moved) => onValue(valueOn(range, moved), heldShare !== null)}
          onRelease={(moved) => {
            setHeldShare(null);
            onValue(moved === null ? value : valueOn(range, moved), false);
          }}
        />
        <NumberBox
          testID={`value-${name}`}
          label={label}
          value={formatNumber(value, Math.max(DIGITS, digitsAcross(range.low, range.high) + 1))}
          onNumber={(typed) => onValue(typed, false)}
          onFault={onFault}
          style={styles.value}
        />
      </PanelRow>
      {showsRange && (
        <RangeRow id={`range-${name}`} name={label} range={range} onRange={onRange} onFault={onFault} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    width: size.knobName,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.hair,
  },
  label: { flexShrink: 1 },
  value: { width: size.valueField },
});
