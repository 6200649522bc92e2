import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLatest } from '@/contexts/run';
import { useTranslate } from '@/contexts/settings';
import { describeRun } from '@/lib/report/describe';
import { space } from '@/lib/theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const LOOKS = {
  done: { icon: 'check-circle', tone: 'success' },
  stopped: { icon: 'alert-triangle', tone: 'error' },
  cancelled: { icon: 'pause-circle', tone: 'ink' },
} as const;

/** How the run ended, how it was computed, and how far it is from the exact solution. */
export const Summary = memo(function Summary(): ReactNode {
  const t = useTranslate();
  const { result } = useLatest();
  if (!result) return null;
  const { status, advice, method, errors, notes } = describeRun(result.run, result.previous, t);
  const { icon, tone } = LOOKS[result.run.status];
  return (
    <View testID="summary" style={styles.summary}>
      <View testID="status">
        <View style={styles.status}>
          <Icon name={icon} tone={tone} scale="smallIcon" />
          <Text role="heading" variant="heading" tone={tone} style={styles.statusText}>
            {status}
          </Text>
        </View>
        {advice && <Text variant="note">{advice}</Text>}
      </View>
      <Text variant="note" tone="quiet">
        {method}
      </Text>
      <View style={styles.errors}>
        {errors.map(({ id, label, value }) => (
          <Text key={id} variant="note">
            {label}{' '}
            <Text testID={id} variant="label">
              {value}
            </Text>
          </Text>
        ))}
      </View>
      {notes.map((note) => (
        <Text key={note} variant="note" tone="quiet">
          {note}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingBottom: space.hair },
  statusText: { flex: 1 },
  errors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
