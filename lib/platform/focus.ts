import type { ViewProps } from 'react-native';

/** For a view whose buttons leave the focus in the text box. On a phone they do so already. */
export const keepsFocus: ViewProps = {};
