import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requiredContext } from '@/contexts/required-context';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import { themedStyles, useColors } from '@/contexts/theme';
import { text } from '@/lib/theme';

interface MenuItem {
  label: string;
  isDestructive: boolean;
  run: () => void;
}

type ShowMenu = (title: string, items: MenuItem[]) => void;

const [MenuContext, useShowMenu] = requiredContext<ShowMenu>('Menu');
export { useShowMenu };

/** Offers the action sheet to its children. */
export function MenuHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const t = useTranslate();
  const { shield } = useTapShield();
  const { bottom, left, right } = useSafeAreaInsets();
  const sheet = useRef<ActionSheetProviderRef>(null);

  const show = useCallback<ShowMenu>(
    (title, items) =>
      sheet.current?.showActionSheetWithOptions(
        {
          title,
          options: [...items.map(({ label }) => label), t('common.cancel')],
          destructiveButtonIndex: items.flatMap(({ isDestructive }, i) => (isDestructive ? i : [])),
          cancelButtonIndex: items.length,
          useModal: true,
          destructiveColor: colors.error,
          containerStyle: { ...styles.sheet, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          textStyle: styles.option,
          titleTextStyle: styles.title,
        },
        (index = items.length) => {
          shield();
          items[index]?.run();
        },
      ),
    [t, colors, styles, bottom, left, right, shield],
  );

  // The provider wraps nothing: on Android, opening the sheet moves what it wraps to a new native parent.
  return (
    <MenuContext value={show}>
      {children}
      <View style={styles.aside}>
        <ActionSheetProvider ref={sheet}>
          <View />
        </ActionSheetProvider>
      </View>
    </MenuContext>
  );
}

const useStyles = themedStyles((colors) => ({
  aside: { position: 'absolute' },
  sheet: { backgroundColor: colors.surface },
  option: { ...text.body, color: colors.ink },
  title: { ...text.label, color: colors.quiet },
}));
