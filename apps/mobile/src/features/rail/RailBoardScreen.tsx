import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { MenuChip } from '../../components/MenuChip';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getName, getOtherName } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { useStation } from '../stations/queries';
import { BoardList } from './BoardList';
import { InterchangeTabs } from './InterchangeTabs';
import { useBoardQuery } from './queries';

const LIST_KINDS = ['departures', 'arrivals'] as const;

export function RailBoardScreen({ route }: ScreenProps<'RailBoard'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stopId, startTime } = route.params;
  const [listKind, setListKind] = useState<(typeof LIST_KINDS)[number]>('departures');
  const query = useBoardQuery(stopId, startTime);
  const knownStation = useStation(stopId);
  const station = query.data?.station ?? knownStation;
  const directions = query.data?.directions ?? [];
  const direction = directions.find((item) => item.direction === route.params.direction)?.direction;

  function formatDirection({ direction: value, nextStation }: Schemas['BoardDirection']): string {
    const label = t(`rail.directions.${value}`);
    // "Clockwise" alone means little to a rider, unlike "southbound".
    const needsStation = nextStation && station?.operator === 'TRA';
    return needsStation
      ? t('rail.directionToward', { direction: label, name: getName(t, nextStation) })
      : label;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={station ? getName(t, station) : ''}
          subtitle={station && getOtherName(t, station)}
        >
          {station && (
            <FavoriteButton
              target={{
                type: 'station',
                refId: station.stopId,
                operator: station.operator,
                nameZh: station.nameZh,
                nameEn: station.nameEn,
                direction,
              }}
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        station && (
          <>
            <InterchangeTabs
              station={station}
              onChange={(nextStopId) =>
                navigation.setParams({ stopId: nextStopId, startTime: undefined })
              }
            />
            <ChipRow>
              {startTime && (
                <FilterChip
                  icon={RotateCcw}
                  label={t('rail.backToNow')}
                  onPress={() => navigation.setParams({ startTime: undefined })}
                />
              )}
              {directions.map((item) => (
                <FilterChip
                  key={item.direction}
                  label={formatDirection(item)}
                  isSelected={item.direction === direction}
                  onPress={() =>
                    navigation.setParams({
                      direction: item.direction === direction ? undefined : item.direction,
                    })
                  }
                />
              ))}
              <View style={styles.spacer} />
              <MenuChip
                title={t('rail.listKind')}
                options={LIST_KINDS.map((value) => ({ value, label: t(`rail.${value}`) }))}
                value={listKind}
                onChange={setListKind}
              />
            </ChipRow>
            <DataStatusBanner query={query} />
          </>
        )
      }
    >
      <QueryContent query={query}>
        {(board) => (
          <BoardList
            key={[stopId, listKind, direction, startTime].join()}
            rows={board[listKind]}
            rowsPerDirection={board.rowsPerDirection}
            direction={direction}
            isArrivals={listKind === 'arrivals'}
            startsNow={!startTime}
            onSelect={({ operator, trainNo, serviceDate, stopIndex }) =>
              navigation.push('TrainDetail', { operator, trainNo, serviceDate, stopIndex })
            }
            onShowLater={(nextStartTime) => navigation.setParams({ startTime: nextStartTime })}
            onRefresh={query.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ spacer: { flexGrow: 1, marginRight: -8 } });
