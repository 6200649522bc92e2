import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { useCurrentToast, useShowToast } from '@/contexts/toasts';
import { radius, size, space } from '@/lib/theme';
import { useAnnouncement } from './announcement';
import { Text } from './text';
import { Touchable } from './touchable';

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { toast } = useCurrentToast();
  const showToast = useShowToast();
  const message = toast ? t(toast.message, toast.params) : '';
  const action = toast?.action;
  useAnnouncement(message);
  // Clear of the tabs and of the row of buttons above them.
  const bottom = useSafeAreaInsets().bottom + size.tabBar + size.bar + space.l;
  return (
    <View aria-live="polite" style={[styles.host, { bottom }]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <Text variant="label" tone="onChosen" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              testID="toast-action"
              onPress={() => {
                showToast(null);
                action.run();
              }}
            >
              <Text variant="label" tone="onChosen" style={styles.action}>
                {t(action.label)}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    borderRadius: radius.box,
    backgroundColor: colors.chosen,
  },
  message: { flexShrink: 1, paddingVertical: space.m },
  action: { textDecorationLine: 'underline' },
}));
