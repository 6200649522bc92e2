import type { PropsWithChildren, ReactNode } from 'react';
import type { Services } from '@/lib/services';
import { DialogProvider } from './dialogs';
import { EditorProvider } from './editor';
import { ProblemsProvider } from './problems';
import { RunProvider } from './run';
import { ServicesContext } from './services';
import { SettingsProvider } from './settings';
import { TapShieldProvider } from './tap-shield';
import { ThemeProvider } from './theme';
import { ToastProvider } from './toasts';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <TapShieldProvider>
          <ToastProvider>
            <DialogProvider>
              <SettingsProvider>
                <ProblemsProvider>
                  <RunProvider>
                    <EditorProvider>{children}</EditorProvider>
                  </RunProvider>
                </ProblemsProvider>
              </SettingsProvider>
            </DialogProvider>
          </ToastProvider>
        </TapShieldProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
