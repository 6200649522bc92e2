import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { checking, type Check } from '@/lib/analysis/check';
import { planOf, solvingPlan, textOf, type Plan, type Solved } from '@/lib/analysis/plan';
import type { Run } from '@/lib/analysis/run';
import type { Study } from '@/lib/plot/scenes/study';
import type { ProblemInput } from '@/lib/problem/input';
import { useHandler } from './handler';
import { startJob, useDraftedJob } from './job';
import { requiredContext } from './required-context';
import { useServices } from './services';

interface Planner {
  /** What was last asked for. The Study follows it as fast as it can be solved. */
  plan: Plan;
  replan: Dispatch<SetStateAction<Plan>>;
  /** Keeps a run on the plots as the Study's ghost. */
  setGhost: (run: Run | null) => void;
  /** Goes back to the last plan that was solved in full. Null unless another is being solved. */
  cancel: (() => void) | null;
}

const [StudyContext, useStudy] = requiredContext<Study>('Study');
const [PlannerContext, usePlanner] = requiredContext<Planner>('Study');
/** A view calls this once it has drawn. No check starts before. */
const [ShownContext, useReportShown] = requiredContext<() => void>('Study');
/** Gives the equations with their present constants. It does not change when they do, so it costs a slider nothing. */
const [EquationsContext, useEquations] = requiredContext<() => string[]>('Study');
export { useEquations, usePlanner, useReportShown, useStudy };

/** Checks the runs one after another. */
function useChecks(runs: Run[], isWanted: boolean): Map<Run, Check> {
  const { yieldToUi } = useServices();
  const [checks, setChecks] = useState(new Map<Run, Check>());
  useEffect(() => {
    const next = isWanted && runs.find((run) => run.status !== 'cancelled' && !checks.has(run));
    if (!next) return;
    const kept = [...checks].filter(([run]) => runs.includes(run));
    return startJob(checking(next), yieldToUi, (check) => setChecks(new Map([...kept, [next, check]])));
  }, [runs, isWanted, checks, yieldToUi]);
  return checks;
}

export function StudyProvider({
  run,
  text,
  children,
}: PropsWithChildren<{ run: Run; text: ProblemInput }>): ReactNode {
  const [first] = useState((): Solved => ({ plan: planOf(run, text), runs: [run] }));
  const [plan, replan] = useState(first.plan);
  const [ghost, setGhost] = useState<Run | null>(null);
  const [isShown, setShown] = useState(false);
  const { runs, plan: solvedPlan } = useDraftedJob(plan, solvingPlan)?.result ?? first;
  const { isDraft } = solvedPlan;

  // A verdict on runs that are about to be replaced would be taken for one on their successors.
  const isCurrent =
    !isDraft && solvedPlan.problem === plan.problem && solvedPlan.entries[0] === plan.entries[0];
  const checks = useChecks(runs, isShown && isCurrent);
  const study = useMemo(
    (): Study => ({
      model: runs[0].model,
      runs,
      checks: runs.map((each) => (isCurrent && checks.get(each)) || null),
      ghost,
      isDraft,
    }),
    [runs, isCurrent, checks, ghost, isDraft],
  );
  const [settled, setSettled] = useState(first.plan);
  if (!isDraft && settled !== solvedPlan) setSettled(solvedPlan);
  const planner = useMemo((): Planner => {
    function cancel(): void {
      if (plan.problem !== settled.problem) setGhost(null);
      replan(settled);
    }
    return { plan, replan, setGhost, cancel: plan.isDraft || plan === settled ? null : cancel };
  }, [plan, settled]);
  const equations = useHandler(() => textOf(plan).equations);
  // As a transition, it waits for a plot that is still mounting.
  const reportShown = useCallback(() => startTransition(() => setShown(true)), []);
  return (
    <StudyContext value={study}>
      <PlannerContext value={planner}>
        <ShownContext value={reportShown}>
          <EquationsContext value={equations}>{children}</EquationsContext>
        </ShownContext>
      </PlannerContext>
    </StudyContext>
  );
}
