import type { ReactNode } from 'react';
import { ExampleList } from '@/components/examples/example-list';
import { Screen } from '@/components/ui/screen';
import { useTranslate } from '@/contexts/settings';

export default function ExamplesScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('tab.examples')}>
      <ExampleList />
    </Screen>
  );
}
