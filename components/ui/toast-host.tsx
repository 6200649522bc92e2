import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUndoOffer } from '@/contexts/problems';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import { themedStyles } from '@/contexts/theme';
import { useCurrentToast, useShowToast, type Toast } from '@/contexts/toasts';
import { radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { LIVE_IN_BROWSER, useAnnouncement } from './announcement';
import { Text } from './text';
import { Touchable } from './touchable';

function Line({ toast, onAction }: { toast: Toast; onAction?: () => void }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { shield } = useTapShield();
  const { action } = toast;
  const message = t(toast.message, toast.params);
  useAnnouncement(message);
  return (
    <View style={styles.line}>
      <Text variant="label" tone="onChosen" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          testID="toast-action"
          onPress={() => {
            shield();
            onAction?.();
            action.run();
          }}
        >
          <Text
            variant="label"
            tone="onChosen"
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.action}
          >
            {t(action.label)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The latest message, and below it the offer to undo, which no message displaces or moves. */
export function ToastHost(): ReactNode {
  const { toast } = useCurrentToast();
  const { offer } = useUndoOffer();
  const showToast = useShowToast();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID="toast-area"
      behavior="padding"
      style={[layout.area, { bottom: bottom + size.tabBar, left, right }]}
    >
      <View aria-live={LIVE_IN_BROWSER} style={layout.stack}>
        {(toast || offer) && (
          <View testID="toast" style={layout.lines}>
            {toast && <Line toast={toast} onAction={() => showToast(null)} />}
            {offer && <Line toast={offer} />}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

// A browser honours `box-none` only in a created style sheet.
const layout = StyleSheet.create({
  area: { position: 'absolute', top: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Clear of the row of buttons that stands above the tabs or the keyboard.
  stack: { margin: space.l, marginBottom: size.bar + space.l, pointerEvents: 'box-none' },
  lines: { alignItems: 'center', gap: space.s, pointerEvents: 'box-none' },
});

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    borderRadius: radius.box,
    backgroundColor: colors.chosen,
  },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: space.m },
  action: { textDecorationLine: 'underline' },
}));
