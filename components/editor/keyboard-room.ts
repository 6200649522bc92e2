import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '@/lib/theme';
import { useInsert } from '../ui/typing';

const KEY_ROWS = 3;

export interface KeyboardRoom {
  /** The maths keys stand in one row that scrolls. */
  isOneRow: boolean;
  /** The title and the tabs give way. */
  isShort: boolean;
  /** So does the bar with Save, and Solve joins the keys. */
  isTiny: boolean;
  /** Keeps the keys off the system's bar where neither the tabs nor a keyboard stand under them. */
  paddingBottom: number;
}

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** What must give way, while a field is in use, for the form to keep its least height. */
export function useKeyboardRoom(): KeyboardRoom {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  // Android leaves the system's bar out of a keyboard's height, and iOS counts it in.
  const covered = Platform.OS === 'android' ? keyboard + bottom : Math.max(keyboard, bottom);
  const isTyping = useInsert() !== null;
  const isWide = width >= size.readingWidth;
  const keys = (isWide ? 1 : KEY_ROWS) * size.target;
  const form = height - covered - top - keys - size.solveBar;
  // A keyboard covers the tabs.
  const bars = size.bar + (keyboard > 0 ? 0 : size.tabBar);
  const isTiny = isTyping && form < size.leastForm;
  const isShort = isTyping && form - bars < size.roomyForm;
  return {
    isOneRow: isWide || isTiny,
    isShort,
    isTiny,
    paddingBottom: isShort && keyboard === 0 ? bottom : 0,
  };
}
