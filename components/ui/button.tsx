import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/theme';
import { radius, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  main: ['chalk', 'onChalk'],
  second: ['fill', 'ink'],
  bare: ['clear', 'ink'],
  onBoard: ['clear', 'onBoard'],
} satisfies Record<string, [ground: Tone, ink: Tone]>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Shows the icon alone; a screen reader still hears the label. */
  iconOnly?: boolean;
  kind?: keyof typeof KINDS;
}

export function Button({ label, icon, iconOnly, kind = 'second', style, ...props }: Props): ReactNode {
  const [ground, ink] = KINDS[kind];
  const backgroundColor = useColors()[ground];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, !iconOnly && styles.padded, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} tone={ink} scale={iconOnly ? 'icon' : 'smallIcon'} />}
      {!iconOnly && (
        <Text
          variant={kind === 'main' ? 'heading' : 'label'}
          tone={ink}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderRadius: radius.pill },
  padded: { paddingHorizontal: space.l },
  label: { flexShrink: 1, textAlign: 'center' },
});
