import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  isEdited,
  keepsAnEquation,
  withEquations,
  withRewriting,
  withStatement,
  type Draft,
} from '@/lib/problem/draft';
import { EXAMPLES } from '@/lib/problem/examples';
import type { ProblemInput } from '@/lib/problem/input';
import { prepare, type Preparation } from '@/lib/problem/prepare';
import { withSharedText } from '@/lib/problem/shared-text';
import { useAsk, type Question } from './dialogs';
import { useStoredDraft } from './draft';
import { useProblemActions, useProblems } from './problems';
import { requiredContext } from './required-context';
import { useAbandonRun } from './run';
import { useSettings } from './settings';

interface Editor extends Preparation {
  /** Counts up with each problem that is opened. */
  serial: number;
  input: ProblemInput;
  /** Empty for a problem that has none yet. */
  title: string;
  /** The form holds something that is stored nowhere but in the draft. */
  isUnsaved: boolean;
  edit: (changes: Partial<ProblemInput>) => void;
  editEquations: (equations: string[]) => void;
  /** As a line of its own, after the others. */
  addStatement: (statement: string) => void;
  /** Takes the higher-order helper's lines. */
  applyRewriting: (equations: string[]) => void;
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
  const abandonRun = useAbandonRun();
  const [serial, setSerial] = useState(0);
  /** Typed for a save that failed. */
  const [unsavedTitle, setUnsavedTitle] = useState<string | null>(null);
  const typed = draft?.input;
  const preparation = useMemo(() => typed && prepare(typed, settings), [typed, settings]);
  const problemId = draft?.problemId ?? null;
  const saved = problems.find(({ id }) => id === problemId);
  const isUnsaved = draft !== null && (isEdited(draft) || (problemId !== null && !saved));

  // The draft follows a rename, since it keeps the title once the problem is deleted.
  useEffect(() => {
    if (saved)
      setDraft((old) =>
        old.problemId === saved.id && old.title !== saved.title ? { ...old, title: saved.title } : old,
      );
  }, [saved, setDraft]);

  const open = useCallback(
    async (next: Draft) => {
      if (isUnsaved && !(await ask(DISCARD))) return false;
      abandonRun();
      setDraft(next);
      setSerial((old) => old + 1);
      setUnsavedTitle(null);
      return true;
    },
    [isUnsaved, ask, abandonRun, setDraft],
  );
  if (!draft || !preparation) return null;

  const { input } = draft;
  const example = EXAMPLES.find(({ id }) => id === draft.exampleId);
  const title = saved?.title ?? (example && keepsAnEquation(draft) ? t(example.titleKey) : draft.title);

  const editor: Editor = {
    ...preparation,
    serial,
    input,
    title,
    isUnsaved,
    edit: (changes) => setDraft((old) => ({ ...old, input: { ...old.input, ...changes } })),
    editEquations: (equations) =>
      setDraft((old) => withSharedText(old, equations) ?? withEquations(old, equations)),
    addStatement: (statement) => setDraft((old) => withStatement(old, statement)),
    applyRewriting: (equations) => setDraft((old) => withRewriting(old, equations)),
    async save() {
      const answer = await ask({
        title: 'save.dialogTitle',
        problemTitle: unsavedTitle ?? title,
        choices: saved ? ['save.update', 'save.asNew'] : ['save.save'],
        choiceOnReturn: (typedTitle) =>
          !saved ? 'save.save' : typedTitle === saved.title ? null : 'save.asNew',
      });
      setUnsavedTitle(null);
      if (!answer) return;
      const id = await problemActions.save(
        answer.choice === 'save.update' ? problemId : null,
        answer.problemTitle,
        input,
      );
      const origin = { baseline: input, problemId: id, exampleId: null, title: answer.problemTitle };
      // Another problem may have been opened while this one was being written.
      if (id) setDraft((old) => (old.baseline === draft.baseline ? { ...old, ...origin } : old));
      else setUnsavedTitle(answer.problemTitle);
    },
  };
  return (
    <EditorContext value={editor}>
      <OpenContext value={open}>{children}</OpenContext>
    </EditorContext>
  );
}
