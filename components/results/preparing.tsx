import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { ViewLayout } from './view-layout';

/** Stands in for a plot while a long run is indexed. */
export function Preparing(): ReactNode {
  const t = useTranslate();
  return (
    <ViewLayout isWaiting>
      <ActivityIndicator
        aria-label={t('plot.preparing')}
        size="large"
        color={useColors().quiet}
        style={styles.spinner}
      />
    </ViewLayout>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
