import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { StringKey } from '@/lib/i18n/translate';
import { requiredContext } from './required-context';

export interface Question {
  title: StringKey;
  message?: StringKey;
  /** Asks for a problem's title, starting from this text. */
  problemTitle?: string;
  /** The first is the main one. Cancel is always offered. */
  choices: StringKey[];
}

export interface Answer {
  choice: StringKey;
  problemTitle: string;
}

export interface OpenDialog extends Question {
  close: (answer: Answer | null) => void;
}

const [DialogContext, useOpenDialog] = requiredContext<{ dialog: OpenDialog | null }>('Dialogs');
const [AskContext, useAsk] = requiredContext<(question: Question) => Promise<Answer | null>>('Dialogs');
export { useAsk, useOpenDialog };

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const ask = useCallback(
    (question: Question) =>
      new Promise<Answer | null>((close) => setDialog({ ...question, close })).finally(() => setDialog(null)),
    [],
  );
  return (
    <AskContext value={ask}>
      <DialogContext value={{ dialog }}>{children}</DialogContext>
    </AskContext>
  );
}
