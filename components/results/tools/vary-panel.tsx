import { memo, useEffect, useState, type ReactNode } from 'react';
import { useEditor } from '@/contexts/editor';
import { useHandler } from '@/contexts/handler';
import { useTranslate } from '@/contexts/settings';
import { usePlanner, useStudy } from '@/contexts/study';
import { useShowToast } from '@/contexts/toasts';
import { useTools } from '@/contexts/tools';
import { knobsOf, rangeFor, valuesWith, varied, type Knob, type Range } from '@/lib/analysis/vary';
import { NO_VALUES, withValues } from '@/lib/problem/rewrite-values';
import { ActionChip } from '../action-chip';
import { ChipRow } from '../chip-row';
import { KnobRow } from './knob-row';

const keyOf = ({ kind, name }: Knob): string => `${kind} ${name}`;

const Actions = memo(function Actions({
  isVaried,
  onWrite,
  onReset,
}: {
  isVaried: boolean;
  onWrite: () => void;
  onReset: () => void;
}): ReactNode {
  const t = useTranslate();
  return (
    <ChipRow>
      <ActionChip
        testID="write-back"
        icon="edit-2"
        label={t('vary.writeBack')}
        disabled={!isVaried}
        onPress={onWrite}
      />
      <ActionChip
        testID="reset-values"
        icon="rotate-ccw"
        label={t('vary.reset')}
        disabled={!isVaried}
        onPress={onReset}
      />
    </ChipRow>
  );
});

/** `holdView` keeps the plot's view where it is, unless the new curves need more room. */
export function VaryPanel({ holdView }: { holdView: () => void }): ReactNode {
  const t = useTranslate();
  const { runs } = useStudy();
  const { input, edit } = useEditor();
  const showToast = useShowToast();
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

  const onValue = useHandler<[Knob, number, boolean]>(vary);
  const onRange = useHandler((knob: Knob, range: Range) => {
    setFault(null);
    setRange(knob, range);
    vary(knob, Math.min(range.high, Math.max(range.low, knob.value)), false, range);
  });
  const onFault = useHandler((knob: Knob, message: string) => setFault({ key: keyOf(knob), message }));
  const onWrite = useHandler(() => {
    edit(withValues(input, plan.values));
    showToast({ message: 'vary.written' });
  });
  const onReset = useHandler(() => {
    setFault(null);
    setGhost(null);
    replan({ ...plan, values: NO_VALUES, problem: plan.origin.problem });
  });

  return (
    <>
      {knobsOf(plan).map((knob) => (
        <KnobRow
          key={keyOf(knob)}
          {...knob}
          {...rangeOf(knob)}
          {...{ onValue, onRange, onFault }}
          fault={fault?.key === keyOf(knob) ? fault.message : null}
        />
      ))}
      <Actions isVaried={plan.values !== NO_VALUES} onWrite={onWrite} onReset={onReset} />
    </>
  );
}
