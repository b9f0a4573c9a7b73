import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';

import { favoritesScreens } from '../features/favorites/screens';
import { homeScreens } from '../features/home/screens';
import { mapScreens } from '../features/map/screens';
import { plannerScreens } from '../features/planner/screens';
import { railScreens } from '../features/rail/screens';
import { searchScreens } from '../features/search/screens';
import { settingsScreens } from '../features/settings/screens';
import type { ScreenDefinition, ScreenName, TabName } from '../navigation/screens';

export interface Tab {
  name: TabName;
  rootScreen: ScreenName;
  icon: LucideIcon;
}

export const TABS: Tab[] = [
  { name: 'HomeTab', rootScreen: 'Home', icon: House },
  { name: 'MapTab', rootScreen: 'Map', icon: MapIcon },
  { name: 'PlanTab', rootScreen: 'Plan', icon: Route },
  { name: 'FavoritesTab', rootScreen: 'Favorites', icon: Star },
  { name: 'MoreTab', rootScreen: 'More', icon: Menu },
];

export const SCREENS: ScreenDefinition[] = [
  ...favoritesScreens,
  ...homeScreens,
  ...mapScreens,
  ...plannerScreens,
  ...railScreens,
  ...searchScreens,
  ...settingsScreens,
];
