import { useState, type ReactNode } from 'react';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import { Button } from '../../ui/button';
import { ShareMenu, type Shareable } from './share-menu';

export function ShareButton(props: Shareable): ReactNode {
  const t = useTranslate();
  const { shield } = useTapShield();
  const [isOpen, setOpen] = useState(false);
  const toggle = (next: boolean): void => {
    shield();
    setOpen(next);
  };
  return (
    <>
      <Button
        testID="share"
        kind="onBoard"
        iconOnly
        icon="share"
        label={t('share.open')}
        onPress={() => toggle(true)}
      />
      {isOpen && <ShareMenu {...props} onClose={() => toggle(false)} />}
    </>
  );
}
