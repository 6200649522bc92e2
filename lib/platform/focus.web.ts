import type { ViewProps } from 'react-native';

export const keepsFocus = {
  onMouseDown(event: MouseEvent): void {
    if ((event.target as Element).closest('[role=button], [role=radio], [role=toolbar]'))
      event.preventDefault();
  },
} as ViewProps;
