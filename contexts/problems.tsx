import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Problem, ProblemInput } from '@/lib/problem/input';
import { ProblemStore } from '@/lib/storage/problem-store';
import { TooLargeError } from '@/lib/storage/stored-value';
import { requiredContext } from './required-context';
import { useServices } from './services';
import { useShowToast, type Toast } from './toasts';

interface ProblemActions {
  /** Saves under `id`, or under a new one if that is null. Resolves to the id, or to null after a toast. */
  save: (id: string | null, title: string, input: ProblemInput) => Promise<string | null>;
  rename: (id: string, title: string) => void;
  remove: (problem: Problem) => void;
}

const [ListContext, useProblems] = requiredContext<Problem[]>('Problems');
const [ActionsContext, useProblemActions] = requiredContext<ProblemActions>('Problems');
export { useProblemActions, useProblems };

export function ProblemsProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, newId } = useServices();
  const showToast = useShowToast();
  const [store] = useState(() => new ProblemStore(storage));
  const [problems, setProblems] = useState<Problem[]>([]);

  useEffect(() => {
    // After a failed read the list stays empty; every change reads again before it writes.
    store.list().then(setProblems, () => {});
  }, [store]);

  const actions = useMemo((): ProblemActions => {
    async function apply(change: Promise<Problem[]>): Promise<boolean> {
      try {
        setProblems(await change);
        return true;
      } catch (error) {
        showToast({ message: error instanceof TooLargeError ? 'storage.full' : 'storage.failed' });
        return false;
      }
    }
    return {
      async save(knownId, title, input) {
        const id = knownId ?? newId();
        if (!(await apply(store.save(id, title, input)))) return null;
        showToast({ message: 'save.done', params: { title } });
        return id;
      },
      rename: (id, title) => apply(store.rename(id, title)),
      async remove(problem) {
        if (!(await apply(store.remove(problem.id)))) return;
        const offerUndo = (toast: Toast): void =>
          showToast({ ...toast, action: { label: 'saved.undo', run: undo } });
        // Until the problem is back in storage this toast holds its only copy, so a failed undo is offered again.
        const undo = (): Promise<void> =>
          store.restore(problem).then(setProblems, () => offerUndo({ message: 'storage.failed' }));
        offerUndo({ message: 'saved.deleted', params: { title: problem.title } });
      },
    };
  }, [store, newId, showToast]);

  return (
    <ActionsContext value={actions}>
      <ListContext value={problems}>{children}</ListContext>
    </ActionsContext>
  );
}
