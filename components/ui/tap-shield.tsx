import { usePathname } from 'expo-router';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShieldedSpot, useTapShield } from '@/contexts/tap-shield';
import { size } from '@/lib/theme';

/**
 * An unseen patch that takes the touches on the shielded spot; a modal needs its own. Unlike a check in each button,
 * it also covers text boxes and tabs, and a browser driver sees it and waits.
 */
export function TapShield(): ReactNode {
  const { spot } = useShieldedSpot();
  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.patch, { left: spot.pageX, top: spot.pageY }]}
      />
    )
  );
}

/** Notes each touch and click within it, modals included, and shields that spot when another screen comes up. */
export function ShieldedArea({ children }: PropsWithChildren): ReactNode {
  const { noteTouch, shield } = useTapShield();
  const pathname = usePathname();
  useLayoutEffect(shield, [pathname, shield]);
  return (
    <View
      testID="shielded-area"
      onTouchStart={({ nativeEvent }) => noteTouch(nativeEvent.changedTouches[0])}
      onPointerDown={({ nativeEvent }) => noteTouch(nativeEvent)}
      style={styles.area}
    >
      {children}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  patch: {
    position: 'absolute',
    width: 2 * size.tapSlop,
    height: 2 * size.tapSlop,
    margin: -size.tapSlop,
    // On Android, gestures pass through a view that has no background. A radius gives it an unseen one.
    borderRadius: size.border,
  },
});
