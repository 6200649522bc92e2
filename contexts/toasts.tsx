import type { PropsWithChildren, ReactNode } from 'react';
import type { Params, StringKey } from '@/lib/i18n/translate';
import { useExpiring } from './expiring';
import { requiredContext } from './required-context';

export interface Toast {
  message: StringKey;
  params?: Params;
  action?: { label: StringKey; run: () => void };
}

const SHOWN_MS = 4000;
export const SHOWN_WITH_ACTION_MS = 8000;

const [ToastContext, useCurrentToast] = requiredContext<{ toast: Toast | null }>('Toasts');
const [ShowContext, useShowToast] = requiredContext<(toast: Toast | null) => void>('Toasts');
export { useCurrentToast, useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useExpiring<Toast>(({ action }) => (action ? SHOWN_WITH_ACTION_MS : SHOWN_MS));
  return (
    <ShowContext value={setToast}>
      <ToastContext value={{ toast }}>{children}</ToastContext>
    </ShowContext>
  );
}
