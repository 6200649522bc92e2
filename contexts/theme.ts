import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/lib/theme';

function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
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
