import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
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

export function useTabOptions(): (tab: keyof typeof ICONS) => BottomTabNavigationOptions {
  const t = useTranslate();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (tab) => ({
    title: t(`tab.${tab}`),
    headerShown: false,
    tabBarButtonTestID: `tab-${tab}`,
    tabBarActiveTintColor: colors.chalk,
    tabBarInactiveTintColor: colors.onBoardQuiet,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: text.tab,
    tabBarStyle: { height: size.tabBar + bottom, backgroundColor: colors.board, borderTopWidth: 0 },
    tabBarIcon: ({ focused }) => <Icon name={ICONS[tab]} tone={focused ? 'chalk' : 'onBoardQuiet'} />,
  });
}
