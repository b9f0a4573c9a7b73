import { defineScreen } from '../../navigation/screens';
import type { EndpointField } from './EndpointCard';
import { PlanDetailScreen } from './PlanDetailScreen';
import { PlanEndpointScreen } from './PlanEndpointScreen';
import { PlanScreen } from './PlanScreen';
import type { PlanRequest } from './queries';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Plan: Partial<PlanRequest> | undefined;
    PlanEndpoint: { field: EndpointField };
    PlanDetail: PlanRequest & { planId: string };
  }
}

export const plannerScreens = [
  defineScreen('Plan', PlanScreen, { path: 'plan' }),
  defineScreen('PlanEndpoint', PlanEndpointScreen, { hidesTabBar: true }),
  defineScreen('PlanDetail', PlanDetailScreen, { path: 'plans/:planId', hidesTabBar: true }),
];
