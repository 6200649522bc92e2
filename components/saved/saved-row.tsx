import { format } from 'date-fns/format';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAsk } from '@/contexts/dialogs';
import { useProblemActions } from '@/contexts/problems';
import { useSettings } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { draftOf } from '@/lib/problem/draft';
import type { Problem } from '@/lib/problem/input';
import { size } from '@/lib/theme';
import { useOpenProblem } from '../editor/open-problem';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { useShowMenu } from '../ui/menu';
import { Text } from '../ui/text';

const ACTIONS = ['rename', 'duplicate', 'delete'] as const;

function Row({ problem }: { problem: Problem }): ReactNode {
  const styles = useStyles();
  const { t, dateLocale } = useSettings();
  const { duplicate, rename, remove } = useProblemActions();
  const showMenu = useShowMenu();
  const ask = useAsk();
  const open = useOpenProblem();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the release that ends a swipe or a long press would also count as a tap.
  const isSpent = useRef(false);
  const unsavedTitle = useRef<string | null>(null);

  async function askForTitle(): Promise<void> {
    const answer = await ask({
      title: 'saved.rename',
      problemTitle: unsavedTitle.current ?? problem.title,
      choices: ['saved.rename'],
      choiceOnReturn: () => 'saved.rename',
    });
    unsavedTitle.current =
      answer && !(await rename(problem.id, answer.problemTitle)) ? answer.problemTitle : null;
  }

  function act(action: string): void {
    if (action === 'rename') askForTitle();
    if (action === 'duplicate') duplicate(problem);
    if (action === 'delete') remove(problem);
  }

  function offerActions(): void {
    if (isSpent.current) return;
    isSpent.current = true;
    showMenu(
      problem.title,
      ACTIONS.map((action) => ({
        label: t(`saved.${action}`),
        isDestructive: action === 'delete',
        run: () => act(action),
      })),
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={size.swipeAction}
      onSwipeableOpenStartDrag={() => (isSpent.current = true)}
      onSwipeableWillOpen={() => {
        remove(problem);
        // The row stays if the write fails.
        swipeable.current?.close();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.delete}>
          <Icon name="trash-2" tone="onError" />
          <Text variant="label" tone="onError">
            {t('saved.delete')}
          </Text>
        </View>
      )}
    >
      <View
        style={styles.front}
        onTouchStart={() => (isSpent.current = false)}
        onTouchEnd={(event) => isSpent.current && event.preventDefault()}
      >
        <ListRow
          testID="saved-row"
          title={problem.title}
          equation={problem.equations[0] ?? ''}
          note={format(problem.updatedAt, 'PPpp', { locale: dateLocale })}
          accessibilityActions={ACTIONS.map((name) => ({ name, label: t(`saved.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
          onPressIn={() => (isSpent.current = false)}
          onPress={() =>
            !isSpent.current && open(draftOf(problem, { problemId: problem.id, title: problem.title }))
          }
          onLongPress={offerActions}
        />
      </View>
    </Swipeable>
  );
}

// Every change reads the whole list afresh, so rows are compared by content.
export const SavedRow = memo(Row, (before, now) => JSON.stringify(before) === JSON.stringify(now));

const useStyles = themedStyles((colors) => ({
  delete: {
    width: size.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
  front: { backgroundColor: colors.surface },
}));
