import type { TextStyle, ViewStyle } from 'react-native';

/** Styles that only a browser needs; phones behave this way already. */
export const textBoxStyle: TextStyle = {};
export const movingLayerStyle: ViewStyle = {};
