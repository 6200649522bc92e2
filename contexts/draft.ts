import { useEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { draftOf, type Draft } from '@/lib/problem/draft';
import { NEW_PROBLEM } from '@/lib/problem/input';
import { DraftStore } from '@/lib/storage/draft-store';
import { useServices } from './services';
import { useShowToast } from './toasts';

const BLANK = draftOf(NEW_PROBLEM);

/** The editor's form as state that outlives the app. It is null until the stored one has been read. */
export function useStoredDraft(): [Draft | null, Dispatch<SetStateAction<Draft>>] {
  const { storage } = useServices();
  const showToast = useShowToast();
  const [store] = useState(() => new DraftStore(storage));
  const [draft, setDraft] = useState(BLANK);
  const [restored, setRestored] = useState<Draft | null>(null);
  const isFailing = useRef(false);

  useEffect(() => {
    const restore = (stored: Draft | null): void => {
      setDraft(stored ?? BLANK);
      setRestored(stored ?? BLANK);
    };
    store.read().then(restore, () => restore(null));
  }, [store]);

  useEffect(() => {
    if (!restored || draft === restored) return;
    store.write(draft).then(
      () => (isFailing.current = false),
      () => {
        // Once, not at every keystroke.
        if (!isFailing.current) showToast({ message: 'storage.draftFailed' });
        isFailing.current = true;
      },
    );
  }, [draft, restored, store, showToast]);

  return [restored && draft, setDraft];
}
