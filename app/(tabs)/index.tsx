import type { ReactNode } from 'react';
import { useExitGuard } from '@/components/editor/exit-guard';
import { ProblemForm } from '@/components/editor/problem-form';
import { SolveBar } from '@/components/editor/solve-bar';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useEditor, useOpenDraft } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { draftOf } from '@/lib/problem/draft';
import { NEW_PROBLEM } from '@/lib/problem/input';

export default function SolveScreen(): ReactNode {
  const t = useTranslate();
  const { title, serial } = useEditor();
  const open = useOpenDraft();
  useExitGuard();
  return (
    <Screen
      title={title || t('editor.untitled')}
      bar={
        <Button
          testID="new"
          kind="onBoard"
          icon="plus"
          label={t('editor.new')}
          onPress={() => open(draftOf(NEW_PROBLEM))}
        />
      }
    >
      <ProblemForm key={serial} />
      <SolveBar />
    </Screen>
  );
}
