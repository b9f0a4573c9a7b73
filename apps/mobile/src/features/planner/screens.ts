import { defineScreen } from '../../navigation/screens';
import type { EndpointField } from './EndpointCard';
import { PlanDetailScreen } from './PlanDetailScreen';
import { PlanEndpointScreen } from './PlanEndpointScreen';
import { PlannerSettingsScreen } from './PlannerSettingsScreen';
import { PlanScreen } from './PlanScreen';
import type { SavedEndpointName } from './preferences';
import type { PlanRequest, PlanTime } from './queries';
import { SavedEndpointScreen } from './SavedEndpointScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Plan: (Partial<Record<EndpointField, string>> & PlanTime) | undefined;
    PlanEndpoint: { field: EndpointField };
    PlanDetail: PlanRequest & { planId: string };
    PlannerSettings: undefined;
    SavedEndpoint: { name: SavedEndpointName };
  }
}

export const plannerScreens = [
  defineScreen('Plan', PlanScreen, { path: 'plan' }),
  defineScreen('PlanEndpoint', PlanEndpointScreen, { hidesTabBar: true }),
  defineScreen('PlanDetail', PlanDetailScreen, { path: 'plans/:planId', hidesTabBar: true }),
  defineScreen('PlannerSettings', PlannerSettingsScreen, { path: 'settings/planner' }),
  defineScreen('SavedEndpoint', SavedEndpointScreen, { hidesTabBar: true }),
];
