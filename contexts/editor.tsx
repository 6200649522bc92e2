import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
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
import { useHandler } from './handler';
import { useProblemActions, useProblems } from './problems';
import { requiredContext } from './required-context';
import { useAbandonRun } from './run';
import { useSettings } from './settings';

/** These never change. */
interface Edits {
  edit: (changes: Partial<ProblemInput>) => void;
  editEquations: (equations: string[]) => void;
  /** As a line of its own, after the others. */
  addStatement: (statement: string) => void;
  /** Takes the higher-order helper's lines. */
  applyRewriting: (equations: string[]) => void;
}

interface FormState extends Preparation, Edits {
  input: ProblemInput;
}

interface Editor extends FormState {
  /** Counts up with each problem that is opened. */
  serial: number;
  /** Empty for a problem that has none yet. */
  title: string;
  /** The form holds something that is stored nowhere but in the draft. */
  isUnsaved: boolean;
  save: () => Promise<void>;
}

const DISCARD: Question = {
  title: 'editor.discardTitle',
  message: 'editor.discardMessage',
  choices: ['editor.discard'],
};

const [EditorContext, useEditor] = requiredContext<Editor>('Editor');
/** The part that the fields show. Saving does not change it. */
const [FormContext, useFormState] = requiredContext<FormState>('Editor');
/** Replaces the form, asking first if it is unsaved, and resolves to whether it did. It never changes. */
const [OpenContext, useOpenDraft] = requiredContext<(draft: Draft) => Promise<boolean>>('Editor');
export { useEditor, useFormState, useOpenDraft };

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
  const edits = useMemo(
    (): Edits => ({
      edit: (changes) => setDraft((old) => ({ ...old, input: { ...old.input, ...changes } })),
      editEquations: (equations) =>
        setDraft((old) => withSharedText(old, equations) ?? withEquations(old, equations)),
      addStatement: (statement) => setDraft((old) => withStatement(old, statement)),
      applyRewriting: (equations) => setDraft((old) => withRewriting(old, equations)),
    }),
    [setDraft],
  );
  const form = useMemo(
    () => typed && { ...prepare(typed, settings), ...edits, input: typed },
    [typed, settings, edits],
  );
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

  const open = useHandler(async (next: Draft) => {
    if (isUnsaved && !(await ask(DISCARD))) return false;
    abandonRun();
    setDraft(next);
    setSerial((old) => old + 1);
    setUnsavedTitle(null);
    return true;
  });
  if (!draft || !form) return null;

  const { input } = draft;
  const example = EXAMPLES.find(({ id }) => id === draft.exampleId);
  const title = saved?.title ?? (example && keepsAnEquation(draft) ? t(example.titleKey) : draft.title);

  const editor: Editor = {
    ...form,
    serial,
    title,
    isUnsaved,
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
      <FormContext value={form}>
        <OpenContext value={open}>{children}</OpenContext>
      </FormContext>
    </EditorContext>
  );
}
