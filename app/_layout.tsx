import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '@/components/ui/dialog-host';
import { useFontsSettled } from '@/components/ui/fonts';
import { ShieldedArea } from '@/components/ui/tap-shield';
import { ToastHost } from '@/components/ui/toast-host';
import { AppProviders } from '@/contexts/providers';
import { deviceServices } from '@/lib/platform/services';

// The router would hide it before the fonts and the stored data are loaded. The tabs do so once they are up.
void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const hasFonts = useDeferredValue(useFontsSettled());
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <AppProviders services={deviceServices}>
        <ShieldedArea>
          {hasFonts && (
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              {/* A swipe back from anywhere on the screen would fight the plot's drag. */}
              <Stack.Screen name="results" options={{ fullScreenGestureEnabled: false }} />
            </Stack>
          )}
          <ToastHost />
          <DialogHost />
        </ShieldedArea>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
