import type { ReactNode } from 'react';
import { LIVE_IN_BROWSER, useAnnouncement } from './announcement';
import { Text } from './text';

interface Props {
  testID?: string;
  isError: boolean;
  children: string;
}

/** A line under a field. A screen reader speaks it when it is an error. */
export function FieldNote({ testID, isError, children }: Props): ReactNode {
  useAnnouncement(isError ? children : '');
  return (
    <Text testID={testID} variant="note" tone={isError ? 'error' : 'quiet'} aria-live={LIVE_IN_BROWSER}>
      {children}
    </Text>
  );
}
