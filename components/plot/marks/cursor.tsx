import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { plot, radius } from '@/lib/theme';
import { centred, Pinned } from '../pinned';
import { usePaint } from '../use-paint';

export function CursorMark({ at, paint }: MarkOf<'cursor'>): ReactNode {
  return <Pinned testID="cursor" {...at} style={[useStyles().mark, { backgroundColor: usePaint(paint) }]} />;
}

export function Rule({ x }: MarkOf<'rule'>): ReactNode {
  return <Pinned x={x} style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({
  mark: {
    ...centred(plot.marker + plot.curve),
    borderRadius: radius.pill,
    borderWidth: plot.curve,
    borderColor: colors.ink,
  },
  rule: { width: plot.hairline, height: '100%', backgroundColor: colors.quiet },
}));
