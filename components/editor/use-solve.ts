import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useOpenDialog } from '@/contexts/dialogs';
import { useEditor } from '@/contexts/editor';
import { useSolver } from '@/contexts/run';
import { useSettings } from '@/contexts/settings';
import { useShowToast } from '@/contexts/toasts';

const showResults = (): void => router.navigate('/results');

/** Starts the run, and opens Results when it is done. */
export function useSolve(): () => Promise<void> {
  const { settings } = useSettings();
  const { input, title } = useEditor();
  const { start } = useSolver();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { dialog } = useOpenDialog();
  const isAsking = useRef(false);
  useEffect(() => {
    isAsking.current = dialog !== null;
  }, [dialog]);

  return async () => {
    Keyboard.dismiss();
    if (!(await start(input, title, settings))) return;
    // Someone who has moved on during a long run is told, not pulled back.
    if (navigation.isFocused() && !isAsking.current) showResults();
    else showToast({ message: 'results.ready', action: { label: 'results.show', run: showResults } });
  };
}
