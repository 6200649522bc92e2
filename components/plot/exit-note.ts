import { formatNumber } from '@/lib/format';
import type { Translate } from '@/lib/i18n/translate';
import type { Exit } from '@/lib/plot/scenes/first-view';

const DIGITS = 2;

export function exitNote(name: string, { reaches }: Exit, t: Translate): string {
  return t('graph.leavesFrame', { name, value: formatNumber(reaches, DIGITS) });
}
