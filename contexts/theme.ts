import { createContext, useContext } from 'react';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/lib/theme';

/** Sets the scheme of what is inside it, whatever the system's is. */
export const FixedScheme = createContext<Scheme | null>(null);

function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(FixedScheme) ?? system;
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Builds a component's styles once for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const styles = { light: build(COLORS.light), dark: build(COLORS.dark) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
