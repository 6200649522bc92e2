import { memo, useTransition, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { TOOLS, useTools, type Tool } from '@/contexts/tools';
import { radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const ICONS: Record<Tool, IconName> = { read: 'crosshair', vary: 'sliders', compare: 'layers', view: 'eye' };

/** Opens one tool's panel at a time. A tap on the open tool closes it. */
export const ToolBar = memo(function ToolBar(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { open, change } = useTools();
  // A panel is built over several frames.
  const [isBusy, startTransition] = useTransition();
  return (
    <View role="toolbar" aria-busy={isBusy} style={styles.bar}>
      {TOOLS.map((tool) => (
        <Touchable
          key={tool}
          testID={`tool-${tool}`}
          aria-expanded={tool === open}
          onPress={() => {
            Keyboard.dismiss();
            startTransition(() => change({ open: tool === open ? null : tool, showsConvergence: false }));
          }}
          style={styles.tool}
        >
          <View style={[styles.pill, tool === open && styles.open]}>
            <Icon name={ICONS[tool]} tone={tool === open ? 'onChosen' : 'quiet'} scale="smallIcon" />
          </View>
          <Text
            variant="tab"
            tone={tool === open ? 'ink' : 'quiet'}
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {t(`tool.${tool}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    minHeight: size.toolBar,
    borderTopWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  tool: { flex: 1, alignItems: 'center' },
  pill: { paddingHorizontal: space.l, paddingVertical: space.hair, borderRadius: radius.pill },
  open: { backgroundColor: colors.chosen },
}));
