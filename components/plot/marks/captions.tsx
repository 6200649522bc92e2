import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import type { Caption, MarkOf } from '@/lib/plot/scenes/scene';
import { space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { useAnnouncement } from '../../ui/announcement';
import { Text } from '../../ui/text';
import { KeyLine } from '../key-line';

const ROWS = { notice: 'too-many', remark: 'plot-remark', cycle: 'cycle-info' };

function Row({ testID, entries }: { testID: string; entries: Caption[] }): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} accessible style={styles.row}>
      {entries.map(({ role, look, text }, k) => (
        <View key={k} style={styles.entry}>
          {look && <KeyLine look={look} />}
          <Text
            variant={role === 'notice' ? 'note' : 'tab'}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.words}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** They lie on the plot, which so keeps its size as they come and go. */
export function Captions({ entries }: MarkOf<'captions'>): ReactNode {
  const styles = useStyles();
  useAnnouncement(entries.flatMap(({ role, text }) => (role === 'notice' ? text : [])).join(' '));
  return (
    <View style={styles.corner}>
      {Object.entries(ROWS).map(([role, testID]) => {
        const own = entries.filter((entry) => entry.role === role);
        return own.length > 0 && <Row key={role} testID={testID} entries={own} />;
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    left: space.xs,
    right: space.xl,
    bottom: space.xs,
    alignItems: 'flex-start',
    gap: space.hair,
    pointerEvents: 'none',
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: space.xs,
    backgroundColor: colors.veil,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
}));
