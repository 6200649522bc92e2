import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { shareOf, valueOn, type Knob, type Range } from '@/lib/analysis/vary';
import { digitsAcross, formatNumber } from '@/lib/format';
import { size, space } from '@/lib/theme';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { NumberBox } from './number-box';
import { PanelFault, PanelRow } from './panel-parts';
import { RangeRow } from './range-row';
import { Track } from './track';

/** Plain values and handlers that do not change, so that a drag renders only the row that moves. */
interface Props extends Knob, Range {
  fault: string | null;
  onValue: (knob: Knob, value: number, isMoving: boolean) => void;
  onRange: (knob: Knob, range: Range) => void;
  onFault: (knob: Knob, message: string) => void;
}

const DIGITS = 6;

/** A value's slider and field. A tap on its name shows the slider's range. */
export const KnobRow = memo(function KnobRow({
  low,
  high,
  fault,
  onValue,
  onRange,
  onFault,
  ...knob
}: Props): ReactNode {
  const { name, label, value } = knob;
  const range = { low, high };
  const shown = formatNumber(value, Math.max(DIGITS, digitsAcross(low, high) + 1));
  const say = (message: string): void => onFault(knob, message);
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
          onMove={(moved) => onValue(knob, valueOn(range, moved), heldShare !== null)}
          onRelease={(moved) => {
            setHeldShare(null);
            onValue(knob, moved === null ? value : valueOn(range, moved), false);
          }}
        />
        <NumberBox
          testID={`value-${name}`}
          label={label}
          value={shown}
          // Enter on the rounded value that is shown keeps the value itself.
          onNumber={(typed) => typed !== Number(shown) && onValue(knob, typed, false)}
          onFault={say}
          style={styles.value}
        />
      </PanelRow>
      {showsRange && (
        <RangeRow
          id={`range-${name}`}
          name={label}
          range={range}
          onRange={(next) => onRange(knob, next)}
          onFault={say}
        />
      )}
      <PanelFault message={fault} />
    </>
  );
});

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
