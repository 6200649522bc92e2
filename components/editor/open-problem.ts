import { router } from 'expo-router';
import { useCallback } from 'react';
import { useOpenDraft } from '@/contexts/editor';
import type { Draft } from '@/lib/problem/draft';

/** Loads a problem into the editor and goes there, unless the user keeps their unsaved edits. */
export function useOpenProblem(): (draft: Draft) => Promise<void> {
  const open = useOpenDraft();
  return useCallback(
    async (draft) => {
      if (await open(draft)) router.navigate('/');
    },
    [open],
  );
}
