import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandHeader } from '@/components/ui/header';
import { Icon, type IconName } from '@/components/ui/icon';
import { useColors } from '@/constants/theme';
import { typography } from '@/constants/tokens';
import { useUnreadIds } from '@/domains/chat/useUnreadIds';
import { MatchesScreen } from '@/screens/chat/matches-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

const ICONS: Record<keyof TabRoutes, { active: IconName; idle: IconName }> = {
  Home: { active: 'sunny', idle: 'sunny-outline' },
  Matches: { active: 'chatbubbles', idle: 'chatbubbles-outline' },
  Settings: { active: 'settings', idle: 'settings-outline' },
};

export function Tabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unread = useUnreadIds().length;
  const badge = { tabBarBadge: unread, tabBarAccessibilityLabel: `Matches, ${unread} unread` };

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        header: () => <BrandHeader />,
        tabBarAccessibilityLabel: name,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        // As on iOS, because the bar's height is fixed.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.tab,
        tabBarBadgeStyle: { color: colors.onFill },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS[name][focused ? 'active' : 'idle']}
            tone={focused ? 'primary' : 'muted'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Matches" component={MatchesScreen} options={unread > 0 ? badge : {}} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
