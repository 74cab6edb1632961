import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import type { TabParamList } from '@/screens/tabParamList';
import { fonts, spacing, typography, useTheme } from '@/theme';

import { CalculateStack } from './CalculateStack';
import { MapsStack } from './MapsStack';
import { MoreStack } from './MoreStack';
import { NotesStack } from './NotesStack';

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS = {
  Calculate: { active: 'calculator', inactive: 'calculator-outline' },
  Maps: { active: 'map', inactive: 'map-outline' },
  Notes: { active: 'document-text', inactive: 'document-text-outline' },
  More: { active: 'ellipsis-horizontal-circle', inactive: 'ellipsis-horizontal-circle-outline' },
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function RootTabs(): ReactElement {
  const { colors, isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    border: colors.hairline,
  };
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: navigationColors }}
      documentTitle={{ enabled: false }}
    >
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarInactiveTintColor: colors.hint,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { ...typography.hint, fontFamily: fonts.semiBold },
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs },
          tabBarIcon: ({ focused }) => (
            <Icon
              name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
              color={focused ? 'action' : 'hint'}
            />
          ),
        })}
      >
        <Tab.Screen name="Calculate" component={CalculateStack} />
        <Tab.Screen name="Maps" component={MapsStack} />
        <Tab.Screen name="Notes" component={NotesStack} />
        <Tab.Screen name="More" component={MoreStack} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
