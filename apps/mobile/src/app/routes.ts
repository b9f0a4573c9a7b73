import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';

import { alertsScreens } from '../features/alerts/screens';
import { bikesScreens } from '../features/bikes/screens';
import { busScreens } from '../features/bus/screens';
import { favoritesScreens } from '../features/favorites/screens';
import { freewayScreens } from '../features/freeway/screens';
import { historyScreens } from '../features/history/screens';
import { homeScreens } from '../features/home/screens';
import { mapScreens } from '../features/map/screens';
import { plannerScreens } from '../features/planner/screens';
import { premiumScreens } from '../features/premium/screens';
import { railScreens } from '../features/rail/screens';
import { searchScreens } from '../features/search/screens';
import { settingsScreens } from '../features/settings/screens';
import { shortcutsScreens } from '../features/shortcuts/screens';
import { stationPairsScreens } from '../features/stationPairs/screens';
import { trackingScreens } from '../features/tracking/screens';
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
  ...alertsScreens,
  ...bikesScreens,
  ...busScreens,
  ...favoritesScreens,
  ...freewayScreens,
  ...historyScreens,
  ...homeScreens,
  ...mapScreens,
  ...plannerScreens,
  ...premiumScreens,
  ...railScreens,
  ...searchScreens,
  ...settingsScreens,
  ...shortcutsScreens,
  ...stationPairsScreens,
  ...trackingScreens,
];
