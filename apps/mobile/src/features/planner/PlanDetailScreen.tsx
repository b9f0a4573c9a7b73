import * as Linking from 'expo-linking';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import RouteOff from 'lucide-react-native/icons/route-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../components/BottomBar';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { useServices } from '../../services/services';
import { formatRelativeDate } from '../../time/format';
import { getCalendarDaysBetween } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import { StartTripButton } from '../tracking/StartTripButton';
import { isPointId } from './endpoint';
import { openRide } from './openRide';
import { PlanMap } from './PlanMap';
import {
  formatFare,
  formatItinerary,
  formatWalkDistance,
  formatSpanDuration,
  formatTimeSpan,
} from './planText';
import { PlanTimeline } from './PlanTimeline';
import { usePlansQuery, type Plan } from './queries';

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareText } = useServices();
  const nowMs = useCurrentMinute();
  const [showsMap, setShowsMap] = useState(false);
  const { planId, origin, destination } = route.params;
  const query = usePlansQuery(route.params);
  const plan = query.data?.plans.find(({ id }) => id === planId);
  const subtitle =
    plan &&
    joinDetails(t, [
      getCalendarDaysBetween(nowMs, plan.departAt) !== 0 &&
        formatRelativeDate(t, plan.departAt, nowMs),
      formatSpanDuration(t, plan),
      formatFare(t, plan.fare),
      formatWalkDistance(t, plan),
    ]);

  const sharePlan = (sharedPlan: Plan): void => {
    const queryParams = { origin, destination, departAt: sharedPlan.scheduledDepartAt };
    // A link from or to a point would give away where the rider is or lives.
    const links = [origin, destination].some(isPointId)
      ? []
      : [Linking.createURL(`plans/${planId}`, { queryParams })];
    void shareText([formatItinerary(t, sharedPlan), ...links].join('\n'));
  };
  const showOptions = (): void =>
    navigation.navigate('PlanTab', { screen: 'Plan', params: { origin, destination }, pop: true });

  function renderContent(): ReactElement {
    if (plan && showsMap) return <PlanMap plan={plan} />;
    return (
      <ScrollContent onRefresh={query.refresh}>
        <DataStatusBanner query={query} />
        {plan ? (
          <PlanTimeline
            plan={plan}
            onSelectRide={(ride, stopId) => openRide(navigation, ride, stopId)}
          />
        ) : (
          <EmptyState
            icon={RouteOff}
            title={t('planner.expired.title')}
            body={t('planner.expired.body')}
            action={{ label: t('planner.expired.action'), onPress: showOptions }}
          />
        )}
        <Footnote text={t('common.disclaimer')} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={plan ? formatTimeSpan(plan) : t('planner.detailTitle')}
          subtitle={subtitle}
        >
          {plan && (
            <>
              <IconButton
                icon={showsMap ? List : MapIcon}
                label={t(showsMap ? 'planner.showTimeline' : 'planner.showMap')}
                onPress={() => setShowsMap(!showsMap)}
              />
              <IconButton icon={Share} label={t('planner.share')} onPress={() => sharePlan(plan)} />
            </>
          )}
        </ScreenHeader>
      }
    >
      <QueryContent query={query}>{renderContent}</QueryContent>
      {plan && (
        <BottomBar>
          <StartTripButton plan={plan} />
        </BottomBar>
      )}
    </Screen>
  );
}
