import type { TextStyle, ViewStyle } from 'react-native';

/** A text box grows with its lines, and draws its own focus ring. */
export const textBoxStyle = { fieldSizing: 'content', outlineWidth: 0, outlineStyle: 'solid' } as TextStyle;

/** Keeps a drawing as a bitmap while it moves, instead of painting its paths again in every frame. */
export const movingLayerStyle = { willChange: 'transform' } as ViewStyle;
