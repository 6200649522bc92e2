import { useColors } from '@/contexts/theme';
import type { Paint } from '@/lib/plot/scenes/scene';

export function usePaint(paint: Paint): string {
  const colors = useColors();
  return typeof paint === 'number' ? colors.series[paint] : colors[paint];
}
