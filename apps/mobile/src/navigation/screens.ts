import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each feature's `screens.ts` adds its screens' parameters here by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;
export type StackParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type TabName = 'HomeTab' | 'MapTab' | 'PlanTab' | 'FavoritesTab' | 'MoreTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;
export type AppNavigation = NativeStackNavigationProp<StackParamList & TabParamList>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<StackParamList, Name>;
}

interface ScreenOptions {
  /** The deep link's path. Its parameters arrive as untrusted strings. */
  path?: string;
  hidesTabBar?: boolean;
}

export interface ScreenDefinition extends ScreenOptions {
  name: ScreenName;
  component: ComponentType;
}

/** Every tab's stack holds every screen, so that Back returns to where the rider came from. */
export function defineScreen<Name extends ScreenName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options: ScreenOptions = {},
): ScreenDefinition {
  return { name, component: component as ComponentType, ...options };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
