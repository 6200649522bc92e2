import { useActionSheet } from '@expo/react-native-action-sheet';
import { format } from 'date-fns/format';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAsk } from '@/contexts/dialogs';
import { useProblemActions } from '@/contexts/problems';
import { useSettings } from '@/contexts/settings';
import { themedStyles, useColors } from '@/contexts/theme';
import { draftOf } from '@/lib/problem/draft';
import type { Problem } from '@/lib/problem/input';
import { decoratedTitle } from '@/lib/problem/title';
import { size, text } from '@/lib/theme';
import { useOpenProblem } from '../editor/open-problem';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

const ACTIONS = ['rename', 'duplicate', 'delete'] as const;

function Row({ problem }: { problem: Problem }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t, dateLocale } = useSettings();
  const { save, rename, remove } = useProblemActions();
  const { showActionSheetWithOptions } = useActionSheet();
  const ask = useAsk();
  const open = useOpenProblem();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the release that ends a swipe or a long press would also count as a tap.
  const isSpent = useRef(false);

  async function act(action: string | undefined): Promise<void> {
    if (action === 'delete') remove(problem);
    if (action === 'duplicate')
      save(
        null,
        decoratedTitle(problem.title, (title) => t('saved.copyTitle', { title })),
        problem,
      );
    if (action === 'rename') {
      const answer = await ask({
        title: 'saved.rename',
        problemTitle: problem.title,
        choices: ['saved.rename'],
      });
      if (answer) rename(problem.id, answer.problemTitle);
    }
  }

  function showMenu(): void {
    if (isSpent.current) return;
    isSpent.current = true;
    showActionSheetWithOptions(
      {
        title: problem.title,
        options: [...ACTIONS.map((action) => t(`saved.${action}`)), t('common.cancel')],
        destructiveButtonIndex: ACTIONS.indexOf('delete'),
        cancelButtonIndex: ACTIONS.length,
        destructiveColor: colors.error,
        containerStyle: styles.menu,
        textStyle: styles.option,
        titleTextStyle: styles.menuTitle,
      },
      (index = ACTIONS.length) => act(ACTIONS[index]),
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
      <View style={styles.menu} onTouchEnd={(event) => isSpent.current && event.preventDefault()}>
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
          onLongPress={showMenu}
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
  menu: { backgroundColor: colors.surface },
  option: { ...text.body, color: colors.ink },
  menuTitle: { ...text.label, color: colors.quiet },
}));
