import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { pathOf } from '@/lib/plot/curves/path';
import type { Strokes } from '@/lib/plot/curves/pen';

interface Props extends PathProps {
  strokes: Strokes;
  color: string;
  width: number;
}

export function Line({ strokes, color, width, ...props }: Props): ReactNode {
  if (strokes.length === 0) return null;
  return (
    <Path
      d={pathOf(strokes)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}
