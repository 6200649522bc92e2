import { memo, useDeferredValue, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useProblems } from '@/contexts/problems';
import { useTranslate } from '@/contexts/settings';
import type { Problem } from '@/lib/problem/input';
import { space } from '@/lib/theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { SavedRow } from './saved-row';

const renderRow: ListRenderItem<Problem> = ({ item }) => <SavedRow problem={item} />;

export const SavedList = memo(function SavedList(): ReactNode {
  const t = useTranslate();
  const problems = useDeferredValue(useProblems());
  if (problems.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="bookmark" tone="quiet" scale="largeIcon" />
        <Text tone="quiet" style={styles.hint}>
          {t('saved.empty')}
        </Text>
      </View>
    );
  }
  return (
    <FlatList
      data={problems}
      windowSize={3}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      renderItem={renderRow}
      ListFooterComponent={
        <Text variant="note" tone="quiet" style={styles.hint}>
          {t('saved.hint')}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { padding: space.l, textAlign: 'center' },
});
