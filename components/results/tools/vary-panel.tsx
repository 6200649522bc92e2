import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { usePlanner, useStudy } from '@/contexts/study';
import { useShowToast } from '@/contexts/toasts';
import { useTools } from '@/contexts/tools';
import { knobsOf, rangeFor, valuesWith, varied, type Knob, type Range } from '@/lib/analysis/vary';
import { NO_VALUES, withValues, type Values } from '@/lib/problem/rewrite-values';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';
import { KnobRow } from './knob-row';
import { PanelFault } from './panel-parts';

const keyOf = ({ kind, name }: Knob): string => `${kind} ${name}`;

/** The only part that listens to the editor. */
function WriteBack({ values }: { values: Values }): ReactNode {
  const t = useTranslate();
  const { input, edit } = useEditor();
  const showToast = useShowToast();
  function write(): void {
    edit(withValues(input, values));
    showToast({ message: 'vary.written' });
  }
  return (
    <ActionChip
      testID="write-back"
      icon="edit-2"
      label={t('vary.writeBack')}
      disabled={values === NO_VALUES}
      onPress={write}
    />
  );
}

/** `holdView` keeps the plot's view where it is, whatever the new curves need. */
export function VaryPanel({ holdView }: { holdView: () => void }): ReactNode {
  const t = useTranslate();
  const { runs } = useStudy();
  const { plan, replan, setGhost } = usePlanner();
  const { ranges, change } = useTools();
  const [fault, setFault] = useState<{ key: string; message: string } | null>(null);
  const setRange = (knob: Knob, range: Range): void =>
    change({ ranges: new Map(ranges).set(keyOf(knob), range) });

  // The panel can be closed under a finger that still holds a slider.
  useEffect(() => () => replan((old) => (old.isDraft ? { ...old, isDraft: false } : old)), [replan]);

  /** The range that was set, unless the value has left it. */
  function rangeOf(knob: Knob): Range {
    const range = ranges.get(keyOf(knob));
    if (range && knob.value >= range.low && knob.value <= range.high) return range;
    const column =
      knob.kind === 'initial' &&
      knob.value === 0 &&
      runs[0].points.y[runs[0].model.variables.indexOf(knob.name)];
    return rangeFor(knob, plan, column || undefined);
  }

  function vary(knob: Knob, value: number, isMoving: boolean, range = rangeOf(knob)): void {
    if (value === knob.value && isMoving === plan.isDraft) return;
    const next = varied(plan, valuesWith(plan.values, knob, value), isMoving);
    if ('messageKey' in next) {
      setFault({ key: keyOf(knob), message: t(next.messageKey, next.params) });
      if (plan.isDraft && !isMoving) replan({ ...plan, isDraft: false });
      return;
    }
    if (!plan.isDraft) {
      holdView();
      setGhost(runs[0]);
      setRange(knob, range);
    }
    setFault(null);
    replan(next);
  }

  function reset(): void {
    setFault(null);
    setGhost(null);
    replan({ ...plan, values: NO_VALUES, problem: plan.origin.problem });
  }

  return (
    <>
      {knobsOf(plan).map((knob) => {
        const key = keyOf(knob);
        return (
          <Fragment key={key}>
            <KnobRow
              knob={knob}
              range={rangeOf(knob)}
              onValue={(value, isMoving) => vary(knob, value, isMoving)}
              onRange={(range) => {
                setFault(null);
                setRange(knob, range);
                vary(knob, Math.min(range.high, Math.max(range.low, knob.value)), false, range);
              }}
              onFault={(message) => setFault({ key, message })}
            />
            <PanelFault message={fault?.key === key ? fault.message : null} />
          </Fragment>
        );
      })}
      <ChipRow>
        <WriteBack values={plan.values} />
        <ActionChip
          testID="reset-values"
          icon="rotate-ccw"
          label={t('vary.reset')}
          disabled={plan.values === NO_VALUES}
          onPress={reset}
        />
      </ChipRow>
    </>
  );
}
