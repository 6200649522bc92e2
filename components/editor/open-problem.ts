import { router } from 'expo-router';
import { useCallback } from 'react';
import { useOpenDraft } from '@/contexts/editor';
import { useServices } from '@/contexts/services';
import type { Draft } from '@/lib/problem/draft';

/** Loads a problem into the editor and goes there, unless the user keeps their unsaved edits. */
export function useOpenProblem(): (draft: Draft) => Promise<void> {
  const open = useOpenDraft();
  const { yieldToUi } = useServices();
  return useCallback(
    async (draft) => {
      if (!(await open(draft))) return;
      // Reading the problem and changing tabs would be one long stall together.
      await yieldToUi();
      router.navigate('/');
    },
    [open, yieldToUi],
  );
}
