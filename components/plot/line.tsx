import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Style } from '@/lib/plot/scenes/scene';
import { usePaint } from './use-paint';

export function Line({ id, path, look }: { id?: string; path: string; look: Style }): ReactNode {
  const color = usePaint(look.paint);
  if (path === '') return null;
  return (
    <Path
      testID={id}
      d={path}
      fill={look.isFilled ? color : 'none'}
      stroke={color}
      strokeWidth={look.width}
      strokeDasharray={look.dashes}
      opacity={look.opacity}
      strokeLinecap={look.isSharp ? 'butt' : 'round'}
      strokeLinejoin={look.isSharp ? 'miter' : 'round'}
    />
  );
}
