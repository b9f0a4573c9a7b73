import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackParamList, TabParamList } from '../navigation/screens';
import { useAppTheme, type AppTheme } from '../theme/theme';
import { createLinking } from './linking';
import { SCREENS, TABS, type Tab } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme({ colors, dark }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.tertiary,
    },
  };
}

function TabStack({ tab }: { tab: Tab }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab.rootScreen} screenOptions={{ headerShown: false }}>
      {SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const [linking] = useState(createLinking);
  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        screenOptions={({ route }) => {
          const screenName = getFocusedRouteNameFromRoute(route);
          const isHidden = SCREENS.find(({ name }) => name === screenName)?.hidesTabBar;
          return {
            headerShown: false,
            title: t(`common.tabs.${route.name}`),
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: styles.tabLabel,
            tabBarInactiveTintColor: theme.colors.onSurfaceVariant,
            tabBarStyle: isHidden ? styles.hidden : { height: TAB_BAR_HEIGHT + bottom },
          };
        }}
      >
        {TABS.map((tab) => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            options={{ tabBarIcon: ({ color }) => <tab.icon color={color} size={23} /> }}
          >
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabLabel: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  hidden: { display: 'none' },
});
