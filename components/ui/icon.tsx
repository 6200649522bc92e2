import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { useColors } from '@/contexts/theme';
import { size } from '@/lib/theme';
import type { Tone } from './text';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  scale?: 'icon' | 'tinyIcon' | 'smallIcon' | 'largeIcon';
}

export const Icon = memo(function Icon({ name, tone = 'ink', scale = 'icon' }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size[scale]} color={useColors()[tone]} />;
});
