import type { ReactNode } from 'react';
import { SettingsForm } from '@/components/settings/settings-form';
import { Screen } from '@/components/ui/screen';
import { useTranslate } from '@/contexts/settings';

export default function SettingsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('tab.settings')}>
      <SettingsForm />
    </Screen>
  );
}
