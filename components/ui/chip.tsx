import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import { radius, size, space } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  label: string;
  isOn: boolean;
  /** A `button` chip opens a list of choices. */
  role?: 'radio' | 'switch' | 'button';
  /** Stands before the label. */
  children?: ReactNode;
}

/** A choice. Among switches, which stand beside a plot, the one that is on stays quiet. */
export function Chip({ label, isOn, role = 'radio', children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const isStrong = isOn && role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      aria-label={label}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, isOn && (isStrong ? styles.chosen : styles.on)]}>
        {children}
        <Text
          variant="label"
          tone={isStrong ? 'onChosen' : isOn || role !== 'switch' ? 'ink' : 'quiet'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {role === 'button' && (
          <Icon name={isOn ? 'chevron-up' : 'chevron-down'} tone="quiet" scale="smallIcon" />
        )}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={useStyles().group}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.hair,
    minHeight: size.target - space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.chosen },
  on: { backgroundColor: colors.fill, borderColor: colors.outline },
}));
