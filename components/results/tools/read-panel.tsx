import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { startJob } from '@/contexts/job';
import { useCursor, useFirstShownVariable } from '@/contexts/plot';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { useStudy } from '@/contexts/study';
import { useTools } from '@/contexts/tools';
import { onSolution, quantitiesOf } from '@/lib/analysis/reading';
import { nextCrossing, nextExtremum } from '@/lib/analysis/search';
import { formatNumber } from '@/lib/format';
import type { Job } from '@/lib/job';
import { readingAt } from '@/lib/plot/scenes/words';
import { size, space } from '@/lib/theme';
import { Text } from '../../ui/text';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';
import { NumberBox } from './number-box';
import { PanelFault } from './panel-parts';
import { Scrubber } from './scrubber';

const EXTREMA = [
  { kind: 'maximum', sign: 1, icon: 'chevrons-up' },
  { kind: 'minimum', sign: -1, icon: 'chevrons-down' },
] as const;

function Cell(props: ComponentProps<typeof NumberBox>): ReactNode {
  return (
    <View style={styles.cell}>
      <Text variant="figure" numberOfLines={1} style={styles.name}>
        {props.label}
      </Text>
      <NumberBox {...props} style={styles.box} />
    </View>
  );
}

/** Type x to get the values there, or a value to get its x. */
export function ReadPanel(): ReactNode {
  const { settings, t } = useSettings();
  const { yieldToUi } = useServices();
  const { model, runs } = useStudy();
  const [run] = runs;
  const { x: cursor, setX } = useCursor();
  const x = cursor === null ? null : onSolution(run, cursor);
  const reading = x === null ? null : readingAt(run, x, settings.sigDigits);
  const names = quantitiesOf(model);
  const letter = model.independent;
  // Maxima and minima are those of the quantity whose field was last used.
  const { quantity: touched, change } = useTools();
  const firstShown = useFirstShownVariable();
  const quantity = touched ?? firstShown;

  // A fault is said until the cursor moves.
  const [fault, setFault] = useState<{ message: string; cursor: number | null } | null>(null);
  const say = (message: string): void => setFault({ message, cursor });
  const dropSearch = useRef(() => {});
  useEffect(() => () => dropSearch.current(), [run]);

  function moveTo(place: number): void {
    setFault(null);
    setX(place);
  }

  function search(job: Job<number | null>, otherwise: string): void {
    dropSearch.current();
    dropSearch.current = startJob(job, yieldToUi, (found) =>
      found === null ? say(otherwise) : moveTo(found),
    );
  }

  function goTo(wanted: number): void {
    const [from, to] = [run.points.x[0], run.points.x[run.stepsTaken]];
    const place = onSolution(run, wanted);
    // An end that is typed as it is shown counts as that end.
    if (
      formatNumber(place, settings.sigDigits) === formatNumber(wanted, settings.sigDigits) ||
      (wanted - from) * (wanted - to) <= 0
    )
      moveTo(place);
    else say(t('read.outside', { letter, from: formatNumber(from), to: formatNumber(to) }));
  }

  return (
    <>
      <Scrubber xs={run.points.x} />
      <PanelFault message={fault?.cursor === cursor ? fault.message : null} />
      <View style={styles.cells}>
        <Cell testID="read-x" label={letter} value={reading?.x ?? ''} onNumber={goTo} onFault={say} />
        {names.map((name, i) => (
          <Cell
            key={name}
            testID={`read-y-${i}`}
            label={name}
            value={reading?.values[i] ?? ''}
            onNumber={(level) =>
              search(
                nextCrossing(run, i, level, x),
                t('read.never', { name, value: formatNumber(level, settings.sigDigits) }),
              )
            }
            onFault={say}
            onFocus={() => change({ quantity: i })}
          />
        ))}
      </View>
      <ChipRow>
        {EXTREMA.map(({ kind, sign, icon }) => (
          <ActionChip
            key={kind}
            testID={`next-${kind}`}
            icon={icon}
            label={t(`read.${kind}`, { name: names[quantity] })}
            onPress={() =>
              search(nextExtremum(run, quantity, sign, x), t(`read.no.${kind}`, { name: names[quantity] }))
            }
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: space.xs,
    paddingHorizontal: space.l,
  },
  cell: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: space.l },
  box: { flexGrow: 1, width: size.readingField },
});
