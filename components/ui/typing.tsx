import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { TextInputProps } from 'react-native';

/** Puts text at the cursor of the field in use. */
export type Insert = (text: string) => void;

type Selection = { start: number; end: number };

const InsertContext = createContext<Insert | null>(null);
const OfferContext = createContext<(change: (old: Insert | null) => Insert | null) => void>(() => {});

/** Null unless a maths field inside the nearest TypingArea has the focus. */
export const useInsert = (): Insert | null => use(InsertContext);

/** Lets keys of the app's own type into the fields within it. */
export function TypingArea({ children }: PropsWithChildren): ReactNode {
  const [insert, offer] = useState<Insert | null>(null);
  return (
    <OfferContext value={offer}>
      <InsertContext value={insert}>{children}</InsertContext>
    </OfferContext>
  );
}

/** Offers a text box to the TypingArea while `isActive`, and returns the props that follow and move its cursor. */
export function useTypingTarget(
  isActive: boolean,
  { value = '', onChangeText }: TextInputProps,
): Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'> {
  const offer = use(OfferContext);
  const latest = useRef({ value, onChangeText });
  const cursor = useRef<Selection | null>(null);
  // The cursor is the system's, except just after the app has changed the text.
  const [placed, setPlaced] = useState<Selection & { value: string }>();
  const [typed, setTyped] = useState<string | null>(null);
  const textInUse = isActive ? value : null;
  // iOS moves the cursor of a text that the app sets, and does not say where to.
  if (textInUse !== typed) {
    setTyped(textInUse);
    if (isActive && typed !== null) setPlaced({ start: value.length, end: value.length, value });
  }
  useEffect(() => {
    if (placed) cursor.current = placed;
  }, [placed]);
  useEffect(() => {
    if (!isActive && value !== latest.current.value) cursor.current = null;
    latest.current = { value, onChangeText };
  });

  useEffect(() => {
    if (!isActive) return;
    const insert: Insert = (text) => {
      const old = latest.current.value;
      const { start, end } = cursor.current ?? { start: old.length, end: old.length };
      const before = old.slice(0, start) + text;
      latest.current.value = before + old.slice(end);
      cursor.current = { start: before.length, end: before.length };
      setPlaced({ ...cursor.current, value: latest.current.value });
      setTyped(latest.current.value);
      latest.current.onChangeText?.(latest.current.value);
    };
    offer(() => insert);
    return () => offer((old) => (old === insert ? null : old));
  }, [isActive, offer]);

  return {
    selection: placed?.value === value ? placed : undefined,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
    onSelectionChange({ nativeEvent }) {
      cursor.current = nativeEvent.selection;
      setPlaced(undefined);
    },
  };
}
