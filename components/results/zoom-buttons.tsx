import { memo, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { radius, size, space } from '@/lib/theme';
import type { PlotHandle } from '../plot/canvas';
import { RIGHT_MARGIN } from '../plot/plot';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const BUTTONS = [
  { id: 'zoom-in', icon: 'plus', label: 'plot.zoomIn', action: 'zoomIn' },
  { id: 'zoom-out', icon: 'minus', label: 'plot.zoomOut', action: 'zoomOut' },
  { id: 'reset-view', icon: 'maximize', label: 'plot.reset', action: 'goHome' },
] as const;

/** They sit in the plot's top right corner. */
export const ZoomButtons = memo(function ZoomButtons({
  plot,
}: {
  plot: RefObject<PlotHandle | null>;
}): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ id, icon, label, action }) => (
        <Touchable
          key={id}
          testID={id}
          aria-label={t(label)}
          onPress={() => plot.current?.[action]()}
          style={styles.target}
        >
          <View style={styles.disc}>
            <Icon name={icon} scale="smallIcon" />
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { position: 'absolute', top: space.m, right: RIGHT_MARGIN, flexDirection: 'row' },
  target: { alignItems: 'center' },
  disc: {
    width: size.plotButton,
    height: size.plotButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.veil,
  },
}));
