import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useEditor, useOpenDraft } from '@/contexts/editor';
import { draftOf } from '@/lib/problem/draft';
import { NEW_PROBLEM } from '@/lib/problem/input';

/** On the first tab, Android's back button would exit; with unsaved edits it asks first. */
export function useExitGuard(): void {
  const { isUnsaved } = useEditor();
  const open = useOpenDraft();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isUnsaved) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        open(draftOf(NEW_PROBLEM)).then((isDiscarded) => isDiscarded && BackHandler.exitApp());
        return true;
      });
      return () => listener.remove();
    }, [isUnsaved, open]),
  );
}
