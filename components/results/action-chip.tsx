import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import { radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  isMain?: boolean;
}

/** A button as low as a chip, to stand among chips. */
export function ActionChip({ label, icon, isMain, ...props }: Props): ReactNode {
  const styles = useStyles();
  const tone = isMain ? 'onChalk' : 'ink';
  return (
    <Touchable aria-label={label} {...props}>
      <View style={[styles.pill, isMain && styles.main]}>
        {icon && <Icon name={icon} tone={tone} scale="smallIcon" />}
        <Text variant="label" tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.target - space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  main: { backgroundColor: colors.chalk },
}));
