import type { ReactNode } from 'react';
import { themedStyles } from '@/contexts/theme';
import { size, space } from '@/lib/theme';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  title: string;
  equation: string;
  note: string;
}

/** A problem in a list. */
export function ListRow({ title, equation, note, ...props }: Props): ReactNode {
  return (
    <Touchable {...props} style={useStyles().row}>
      <Text variant="heading">{title}</Text>
      <Text variant="figure" numberOfLines={1}>
        {equation}
      </Text>
      <Text variant="note" tone="quiet">
        {note}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: space.hair,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
