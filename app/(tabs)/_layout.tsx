import { Tabs } from 'expo-router/js-tabs';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useWarmUp } from '@/components/results/warm-up';
import { useTabOptions } from '@/components/ui/tab-options';

export default function TabsLayout(): ReactNode {
  useEffect(() => hideSplash(), []);
  useWarmUp();
  const optionsOf = useTabOptions();
  return (
    <Tabs>
      <Tabs.Screen name="index" options={optionsOf('solve')} />
      <Tabs.Screen name="saved" options={optionsOf('saved')} />
      <Tabs.Screen name="examples" options={optionsOf('examples')} />
      <Tabs.Screen name="settings" options={optionsOf('settings')} />
    </Tabs>
  );
}
