import { useCallback, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { isEdited, withEquations, type Draft } from '@/lib/problem/draft';
import { EXAMPLES } from '@/lib/problem/examples';
import type { ProblemInput } from '@/lib/problem/input';
import { prepare, type Preparation } from '@/lib/problem/prepare';
import { useAsk, type Question } from './dialogs';
import { useStoredDraft } from './draft';
import { useProblemActions, useProblems } from './problems';
import { requiredContext } from './required-context';
import { useSettings } from './settings';

interface Editor extends Preparation {
  input: ProblemInput;
  /** Empty for a problem that has none yet. */
  title: string;
  /** The form holds something that is stored nowhere but in the draft. */
  isUnsaved: boolean;
  edit: (changes: Partial<ProblemInput>) => void;
  editEquations: (equations: string[]) => void;
  save: () => Promise<void>;
}

const DISCARD: Question = {
  title: 'editor.discardTitle',
  message: 'editor.discardMessage',
  choices: ['editor.discard'],
};

const [EditorContext, useEditor] = requiredContext<Editor>('Editor');
/** Replaces the form, asking first if it is unsaved, and resolves to whether it did. Typing does not change it. */
const [OpenContext, useOpenDraft] = requiredContext<(draft: Draft) => Promise<boolean>>('Editor');
export { useEditor, useOpenDraft };

export function EditorProvider({ children }: PropsWithChildren): ReactNode {
  const [draft, setDraft] = useStoredDraft();
  const { settings, t } = useSettings();
  const problems = useProblems();
  const problemActions = useProblemActions();
  const ask = useAsk();
  const typed = draft?.input;
  const preparation = useMemo(() => typed && prepare(typed, settings), [typed, settings]);
  const problemId = draft?.problemId ?? null;
  const saved = problems.find(({ id }) => id === problemId);
  const isUnsaved = draft !== null && (isEdited(draft) || (problemId !== null && !saved));

  const open = useCallback(
    async (next: Draft) => {
      const isAllowed = !isUnsaved || (await ask(DISCARD)) !== null;
      if (isAllowed) setDraft(next);
      return isAllowed;
    },
    [isUnsaved, ask, setDraft],
  );
  if (!draft || !preparation) return null;

  const { input } = draft;
  const example = EXAMPLES.find(({ id }) => id === draft.exampleId);
  const title = saved?.title ?? (example ? t(example.titleKey) : draft.title);

  const editor: Editor = {
    ...preparation,
    input,
    title,
    isUnsaved,
    edit: (changes) => setDraft((old) => ({ ...old, input: { ...old.input, ...changes } })),
    editEquations: (equations) => setDraft((old) => withEquations(old, equations)),
    async save() {
      const answer = await ask({
        title: 'save.dialogTitle',
        problemTitle: title,
        choices: saved ? ['save.update', 'save.asNew'] : ['save.save'],
      });
      if (!answer) return;
      const id = await problemActions.save(
        answer.choice === 'save.update' ? problemId : null,
        answer.problemTitle,
        input,
      );
      const origin = { baseline: input, problemId: id, exampleId: null, title: answer.problemTitle };
      // Another problem may have been opened while this one was being written.
      if (id) setDraft((old) => (old.baseline === draft.baseline ? { ...old, ...origin } : old));
    },
  };
  return (
    <EditorContext value={editor}>
      <OpenContext value={open}>{children}</OpenContext>
    </EditorContext>
  );
}
