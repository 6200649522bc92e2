import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Params, StringKey } from '@/lib/i18n/translate';
import { requiredContext } from './required-context';

export interface Toast {
  message: StringKey;
  params?: Params;
  action?: { label: StringKey; run: () => void };
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const [ToastContext, useCurrentToast] = requiredContext<{ toast: Toast | null }>('Toasts');
const [ShowContext, useShowToast] = requiredContext<(toast: Toast | null) => void>('Toasts');
export { useCurrentToast, useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowContext value={setToast}>
      <ToastContext value={{ toast }}>{children}</ToastContext>
    </ShowContext>
  );
}
