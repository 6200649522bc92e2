import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { StringKey } from '@/lib/i18n/translate';
import type { Problem, ProblemInput } from '@/lib/problem/input';
import { copyTitle } from '@/lib/problem/title';
import { ProblemStore } from '@/lib/storage/problem-store';
import { TooLargeError } from '@/lib/storage/stored-value';
import { useOpenDialog } from './dialogs';
import { useExpiring } from './expiring';
import { requiredContext } from './required-context';
import { useServices } from './services';
import { useTranslate } from './settings';
import { SHOWN_WITH_ACTION_MS, useShowToast, type Toast } from './toasts';

/** Each shows a toast if it fails. */
interface ProblemActions {
  /** Saves under `id`, or under a new one if that is null. Resolves to the id, or to null if it failed. */
  save: (id: string | null, title: string, input: ProblemInput) => Promise<string | null>;
  duplicate: (problem: Problem) => void;
  /** Resolves to whether it did. */
  rename: (id: string, title: string) => Promise<boolean>;
  remove: (problem: Problem) => void;
  restore: (problems: Problem[]) => void;
}

const [ListContext, useProblems] = requiredContext<Problem[]>('Problems');
const [ActionsContext, useProblemActions] = requiredContext<ProblemActions>('Problems');
const [UndoContext, useUndoOffer] = requiredContext<{ offer: Toast | null }>('Problems');
export { useProblemActions, useProblems, useUndoOffer };

function without(problems: Problem[] | null, others: Problem[]): Problem[] | null {
  const rest = problems?.filter(({ id }) => others.every((other) => other.id !== id));
  return rest?.length ? rest : null;
}

export function ProblemsProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, newId } = useServices();
  const t = useTranslate();
  const showToast = useShowToast();
  const { dialog } = useOpenDialog();
  const [store] = useState(() => new ProblemStore(storage));
  const [problems, setProblems] = useState<Problem[]>([]);
  // The only copies of these problems. Their time does not run out while a dialog keeps Undo out of reach.
  const [deleted, setDeleted] = useExpiring<Problem[]>(() => (dialog ? null : SHOWN_WITH_ACTION_MS));

  useEffect(() => {
    // After a failed read the list stays empty; every change reads again before it writes.
    store.list().then(setProblems, () => {});
  }, [store]);

  const actions = useMemo((): ProblemActions => {
    async function apply(
      change: Promise<Problem[]>,
      failure: StringKey = 'storage.failed',
    ): Promise<boolean> {
      try {
        setProblems(await change);
        return true;
      } catch (error) {
        showToast({ message: error instanceof TooLargeError ? 'storage.full' : failure });
        return false;
      }
    }
    async function applySave(id: string, change: Promise<Problem[]>): Promise<string | null> {
      if (!(await apply(change))) return null;
      const title = (await change).find((problem) => problem.id === id)?.title ?? '';
      showToast({ message: 'save.done', params: { title } });
      return id;
    }
    const offerUndo = (gone: Problem[]): void =>
      setDeleted((old) => [...(without(old, gone) ?? []), ...gone]);

    return {
      save(knownId, title, input) {
        const id = knownId ?? newId();
        return applySave(id, store.save(id, title, input));
      },
      duplicate(problem) {
        const id = newId();
        applySave(
          id,
          store.duplicate(problem, id, (taken) => copyTitle(problem.title, taken, t)),
        );
      },
      rename: (id, title) => apply(store.rename(id, title)),
      async remove(problem) {
        if (await apply(store.remove(problem.id), 'storage.deleteFailed')) offerUndo([problem]);
      },
      async restore(gone) {
        setDeleted((old) => without(old, gone));
        if (!(await apply(store.restore(gone), 'storage.restoreFailed'))) offerUndo(gone);
      },
    };
  }, [store, newId, t, showToast, setDeleted]);

  const offer: Toast | null = deleted && {
    message: deleted.length === 1 ? 'saved.deleted' : 'saved.deletedSeveral',
    params: { title: deleted[0].title, count: deleted.length },
    action: { label: 'saved.undo', run: () => actions.restore(deleted) },
  };
  return (
    <ActionsContext value={actions}>
      <ListContext value={problems}>
        <UndoContext value={{ offer }}>{children}</UndoContext>
      </ListContext>
    </ActionsContext>
  );
}
