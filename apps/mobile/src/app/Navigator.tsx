import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShortcutSync } from '../features/shortcuts/ShortcutSync';
import { AlertBanner } from '../features/tracking/AlertBanner';
import { useIsTwoColumn } from '../navigation/columns';
import type { TabParamList } from '../navigation/screens';
import { useAppTheme, type AppTheme } from '../theme/theme';
import { KeyboardShortcuts } from './KeyboardShortcuts';
import { createLinking } from './linking';
import { TABS } from './routes';
import { hidesTabBar } from './StackLayout';
import { TabStack } from './TabStack';

const TAB_BAR_HEIGHT = 56;
// Below this width, "Favourites" fits its tab only in smaller text.
const NARROW_WINDOW_WIDTH = 360;
const SIDE_RAIL_OPTIONS: BottomTabNavigationOptions = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
};

const Tabs = createBottomTabNavigator<TabParamList>();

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

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isTwoColumn = useIsTwoColumn();
  const [linking] = useState(createLinking);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        screenOptions={({ route }) => {
          const isHidden = hidesTabBar(getFocusedRouteNameFromRoute(route));
          const tabBarStyle = isHidden ? styles.hidden : { height: TAB_BAR_HEIGHT + bottom };
          return {
            headerShown: false,
            title: t(`common.tabs.${route.name}`),
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: [styles.tabLabel, isNarrow && styles.narrowTabLabel],
            tabBarInactiveTintColor: theme.colors.onSurfaceVariant,
            ...(isTwoColumn ? SIDE_RAIL_OPTIONS : { tabBarStyle }),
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
      <AlertBanner />
      {isReady && <KeyboardShortcuts />}
      {isReady && <ShortcutSync />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabLabel: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  narrowTabLabel: { fontSize: 10, letterSpacing: -0.1 },
  hidden: { display: 'none' },
});
