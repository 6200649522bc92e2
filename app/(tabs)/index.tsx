import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/editor';
import { useExitGuard } from '@/components/editor/exit-guard';
import { TypingArea } from '@/components/ui/typing';

export default function SolveScreen(): ReactNode {
  useExitGuard();
  return (
    <TypingArea>
      <Editor />
    </TypingArea>
  );
}
