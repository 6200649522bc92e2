import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { usePlanner, useStudy } from '@/contexts/study';
import { withMethod } from '@/lib/analysis/plan';
import { automaticHelps } from '@/lib/report/verdict';
import { DEFAULT_METHOD } from '@/lib/solver/method-table';
import { size } from '@/lib/theme';
import { ActionChip } from './action-chip';

/** One tap solves the problem again with Automatic, where that would help. The editor's picker follows. */
export function AutomaticOffer(): ReactNode {
  const t = useTranslate();
  const { runs, checks } = useStudy();
  const { plan, replan } = usePlanner();
  const { edit } = useEditor();
  const isNarrow = useWindowDimensions().width < size.narrowScreen;
  if (!checks[0] || !automaticHelps(runs[0], checks[0])) return null;

  function solve(): void {
    replan(withMethod(plan, DEFAULT_METHOD));
    edit({ method: DEFAULT_METHOD });
  }

  return (
    <ActionChip
      testID="solve-automatic"
      isMain
      label={t(isNarrow ? 'method.auto' : 'results.useAutomatic')}
      aria-label={t('results.useAutomatic')}
      onPress={solve}
    />
  );
}
