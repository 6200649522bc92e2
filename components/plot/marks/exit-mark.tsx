import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { radius, size, space } from '@/lib/theme';
import { Icon } from '../../ui/icon';
import { Pinned } from '../pinned';
import { useDrawing } from '../surface-context';
import { usePaint } from '../use-paint';

export function ExitMark({ kind, x, isHigh, paint }: MarkOf<'exit' | 'beyond'>): ReactNode {
  const { frame, isHome } = useDrawing();
  const backgroundColor = usePaint(paint);
  if (kind === 'exit' && !isHome) return null;
  return (
    <Pinned testID="exit-mark" x={x} style={{ top: isHigh ? 0 : frame.height }}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={isHigh ? 'arrow-up' : 'arrow-down'} tone="surface" scale="smallIcon" />
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  badge: { left: -size.smallIcon / 2, top: -size.smallIcon / 2 + space.hair, borderRadius: radius.pill },
});
