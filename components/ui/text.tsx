import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from '@/contexts/theme';
import { text, type Colors } from '@/lib/theme';

export type Tone = Exclude<keyof Colors, 'series'>;

interface Props extends TextProps {
  variant?: keyof typeof text;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[text[variant], { color: useColors()[tone] }, style]} />;
}
