import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/theme';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Deferred } from './deferred';
import { Text } from './text';

interface Props extends PropsWithChildren {
  title?: string;
  /** Stands in the band of board at the top, after the title. */
  bar?: ReactNode;
  /** Leaves only the board behind the status bar. */
  hidesBar?: boolean;
}

export function Screen({ title, bar, hidesBar, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.board, sides, { paddingTop: top }]}>
        <View style={[styles.bar, hidesBar && styles.hidden]}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="title"
              tone="onBoard"
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          {bar}
        </View>
      </View>
      <View style={[styles.body, sides]}>
        <Deferred>{children}</Deferred>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  board: { backgroundColor: colors.board },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.bar, paddingHorizontal: space.xs },
  hidden: { display: 'none' },
  title: { flex: 1, paddingLeft: space.m },
  body: { flex: 1 },
}));
