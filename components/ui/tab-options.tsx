import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { size, text } from '@/lib/theme';
import { Icon, type IconName } from './icon';

const ICONS = {
  solve: 'edit-3',
  saved: 'bookmark',
  examples: 'book-open',
  settings: 'sliders',
} satisfies Record<string, IconName>;

export function useTabBarStyle(isHidden = false): ViewStyle {
  const backgroundColor = useColors().board;
  const height = size.tabBar + useSafeAreaInsets().bottom;
  return useMemo(
    () => ({ display: isHidden ? 'none' : 'flex', height, backgroundColor, borderTopWidth: 0 }),
    [isHidden, height, backgroundColor],
  );
}

export function useTabOptions(): (tab: keyof typeof ICONS) => BottomTabNavigationOptions {
  const t = useTranslate();
  const colors = useColors();
  const tabBarStyle = useTabBarStyle();
  return (tab) => ({
    title: t(`tab.${tab}`),
    headerShown: false,
    tabBarButtonTestID: `tab-${tab}`,
    tabBarActiveTintColor: colors.chalk,
    tabBarInactiveTintColor: colors.onBoardQuiet,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: text.tab,
    tabBarStyle,
    tabBarIcon: ({ focused }) => <Icon name={ICONS[tab]} tone={focused ? 'chalk' : 'onBoardQuiet'} />,
  });
}
