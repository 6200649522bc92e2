import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export type ResultView = 'graph' | 'phase' | 'table';

interface Props {
  views: ResultView[];
  chosen: ResultView;
  /** The chosen view is still being built. */
  isBusy: boolean;
  onChoose: (view: ResultView) => void;
}

export function ViewSwitch({ views, chosen, isBusy, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <View style={styles.slot}>
      <View role="tablist" aria-busy={isBusy} style={styles.track}>
        {views.map((view) => (
          <Touchable
            key={view}
            testID={`view-${view}`}
            role="tab"
            aria-selected={view === chosen}
            onPress={() => onChoose(view)}
            style={styles.segment}
          >
            <View style={[styles.pill, view === chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={view === chosen ? 'onChalk' : 'onBoard'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {t(`results.${view}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { flex: 1, alignItems: 'center' },
  track: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.dialogWidth,
    borderRadius: radius.pill,
    backgroundColor: colors.boardRaised,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  chosen: { backgroundColor: colors.chalk },
}));
