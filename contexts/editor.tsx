import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { isEdited, withEquations, type Draft } from '@/lib/problem/draft';
import { EXAMPLES } from '@/lib/problem/examples';
import type { ProblemInput } from '@/lib/problem/model';
import { prepare, type Preparation } from '@/lib/problem/prepare';
import { useAsk } from './dialogs';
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
  /** Replaces the form, asking first if it is unsaved. Resolves to whether it did. */
  open: (draft: Draft) => Promise<boolean>;
  save: () => Promise<void>;
}

const [EditorContext, useEditor] = requiredContext<Editor>('Editor');
export { useEditor };

export function EditorProvider({ children }: PropsWithChildren): ReactNode {
  const [draft, setDraft] = useStoredDraft();
  const { settings, t } = useSettings();
  const problems = useProblems();
  const problemActions = useProblemActions();
  const ask = useAsk();
  const typed = draft?.input;
  const preparation = useMemo(() => typed && prepare(typed, settings), [typed, settings]);
  if (!draft || !preparation) return null;

  const { input, problemId } = draft;
  const saved = problems.find(({ id }) => id === problemId);
  const example = EXAMPLES.find(({ id }) => id === draft.exampleId);
  const title = saved?.title ?? (example ? t(example.titleKey) : draft.title);
  const isUnsaved = isEdited(draft) || (problemId !== null && !saved);

  async function mayDiscard(): Promise<boolean> {
    if (!isUnsaved) return true;
    return !!(await ask({
      title: 'editor.discardTitle',
      message: 'editor.discardMessage',
      choices: ['editor.discard'],
    }));
  }

  const editor: Editor = {
    ...preparation,
    input,
    title,
    isUnsaved,
    edit: (changes) => setDraft((old) => ({ ...old, input: { ...old.input, ...changes } })),
    editEquations: (equations) => setDraft((old) => withEquations(old, equations)),
    async open(next) {
      const isAllowed = await mayDiscard();
      if (isAllowed) setDraft(next);
      return isAllowed;
    },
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
  return <EditorContext value={editor}>{children}</EditorContext>;
}
