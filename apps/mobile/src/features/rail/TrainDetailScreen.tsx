import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/CardList';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getName, joinDetails } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { getMidnightMs } from '../../time/time';
import { useTrainQuery } from './queries';
import { formatStoppingType } from './thsr';
import { TrainActions } from './TrainActions';
import { TrainNotes } from './TrainNotes';
import { getVehicleStopIndex } from './trainProgress';
import { TrainStopRow } from './TrainStopRow';
import { TrainSummaryCard } from './TrainSummaryCard';

// Enough to show the train approaching the rider's stop.
const VISIBLE_EARLIER_STOP_COUNT = 4;

export function TrainDetailScreen({ route }: ScreenProps<'TrainDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // At large text sizes the notes scroll with the stops, which they would otherwise crowd out.
  const isLargeText = useIsLargeText();
  const query = useTrainQuery(route.params);
  const train = query.data;
  const riderStopIndex = train?.stops[Number(route.params.stopIndex)]?.stopIndex;
  const subtitle =
    train &&
    joinDetails(t, [
      `${getName(t, train.origin)} → ${getName(t, train.destination)}`,
      train.via && t(`rail.via.${train.via}`),
      formatStoppingType(t, train.stoppingType),
      formatDate(t, getMidnightMs(train.serviceDate)),
    ]);
  const { trainNo } = route.params;
  return (
    <Screen
      header={
        <ScreenHeader
          title={
            train ? `${getName(t, train.route)} ${trainNo}` : t('rail.train.title', { trainNo })
          }
          subtitle={subtitle}
        >
          {train && (
            <IconButton
              icon={MapIcon}
              label={t('rail.train.showOnMap')}
              onPress={() =>
                navigation.navigate('TrainMap', {
                  operator: train.operator,
                  trainNo,
                  serviceDate: train.serviceDate,
                })
              }
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        train && (
          <>
            <DataStatusBanner query={query} />
            <TrainSummaryCard train={train} riderStopIndex={riderStopIndex} />
            {!isLargeText && <TrainNotes train={train} />}
          </>
        )
      }
    >
      <QueryContent
        query={query}
        notFound={{
          title: t('rail.train.notRunning.title'),
          body: t('rail.train.notRunning.body'),
        }}
      >
        {(detail) => {
          const firstIndex =
            (riderStopIndex ?? getVehicleStopIndex(detail) ?? 0) - VISIBLE_EARLIER_STOP_COUNT;
          return (
            <CardList
              items={detail.stops}
              getKey={(stop) => String(stop.stopIndex)}
              isDivided={false}
              initialIndex={firstIndex > 0 ? firstIndex : undefined}
              renderItem={(stop) => (
                <TrainStopRow
                  train={detail}
                  stop={stop}
                  isHighlighted={stop.stopIndex === riderStopIndex}
                  onPress={() => navigation.push('RailBoard', { stopId: stop.stopId })}
                />
              )}
              header={isLargeText && <TrainNotes train={detail} style={styles.notes} />}
              footer={<Footnote text={t('common.disclaimer')} />}
              onRefresh={query.refresh}
            />
          );
        }}
      </QueryContent>
      {train && (
        <TrainActions
          train={train}
          riderStopIndex={riderStopIndex}
          destinationId={route.params.destinationId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { marginBottom: SPACING.sm } });
