import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/lib/theme';

/** The system's scheme, unless something nearer sets another. */
export const SchemeContext = createContext<Scheme>('light');

/** Listens to the system once, where each of hundreds of views would otherwise subscribe as it mounts. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>;
}

export function useColors(): Colors {
  return COLORS[use(SchemeContext)];
}

/** Builds a component's styles once for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const styles = { light: build(COLORS.light), dark: build(COLORS.dark) };
  return function useStyles() {
    return styles[use(SchemeContext)];
  };
}
