import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { StringKey } from '@/lib/i18n/translate';
import { requiredContext } from './required-context';
import { useTapShield } from './tap-shield';

export interface Question {
  title: StringKey;
  message?: StringKey;
  /** Asks for a problem's title, starting from this text. */
  problemTitle?: string;
  /** The first is the main one. Cancel is always offered. */
  choices: StringKey[];
  /** What Return picks for this title, which is then the main choice. It must be one that loses nothing. */
  choiceOnReturn?: (problemTitle: string) => StringKey | null;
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
  const { shield } = useTapShield();
  const ask = useCallback(
    async (question: Question) => {
      shield();
      const answer = await new Promise<Answer | null>((close) => setDialog({ ...question, close }));
      shield();
      setDialog(null);
      return answer;
    },
    [shield],
  );
  return (
    <AskContext value={ask}>
      <DialogContext value={{ dialog }}>{children}</DialogContext>
    </AskContext>
  );
}
