import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { usePlanner } from '@/contexts/study';
import { useColors } from '@/contexts/theme';
import { space } from '@/lib/theme';
import { ActionChip } from '../action-chip';

/** A solve that is over sooner would only make the button flash. */
const PATIENCE_MS = 300;

/** While a tool's solve takes long, a spinner and Cancel stand in the children's place. */
export function Solving({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const colors = useColors();
  const { cancel } = usePlanner();
  const isSolving = cancel !== null;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isSolving) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isSolving]);

  if (!cancel || !isSlow) return children;
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label={t('plot.preparing')} color={colors.quiet} />
      <ActionChip testID="cancel-solving" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.s } });
