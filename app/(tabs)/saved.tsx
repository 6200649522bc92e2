import type { ReactNode } from 'react';
import { SavedList } from '@/components/saved/saved-list';
import { MenuHost } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { useTranslate } from '@/contexts/settings';

export default function SavedScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('tab.saved')}>
      <MenuHost>
        <SavedList />
      </MenuHost>
    </Screen>
  );
}
