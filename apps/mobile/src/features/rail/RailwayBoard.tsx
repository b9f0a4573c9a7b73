import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api/useApiQuery';
import { QueryContent } from '../../components/QueryContent';
import { useDetailParams } from '../../navigation/columns';
import { useAppNavigation, type ScreenParams } from '../../navigation/screens';
import { BoardFilters, type ListKind } from './BoardFilters';
import { BoardFrame } from './BoardFrame';
import { BoardList } from './BoardList';
import { BoardRow } from './BoardRow';
import type { Departure } from './calls';
import { getRailwayBoardOptions, type RailwayBoardData } from './queries';
import { findOnwardStop, isThsrDeparture, listDestinations, servesDestination } from './thsr';
import { ThsrRow } from './ThsrRow';

/** The board of TRA, THSR or the forest railway. */
export function RailwayBoard(params: ScreenParams['RailBoard']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTrain = useDetailParams('TrainDetail');
  const { stopId, startTime } = params;
  const [listKind, setListKind] = useState<ListKind>('departures');
  const query = useApiQuery(getRailwayBoardOptions(stopId, startTime));
  const destinations = listKind === 'departures' ? listDestinations(query.data) : [];
  const destination = destinations.find((item) => item.stopId === params.destinationId);
  const direction =
    destination?.direction ??
    query.data?.directions.find((item) => item.direction === params.direction)?.direction;

  function renderRow(row: Departure, nowMs: number): ReactElement {
    const { operator, trainNo, serviceDate, stopIndex } = row;
    const rowProps = {
      nowMs,
      isSelected: openTrain?.trainNo === trainNo && openTrain.serviceDate === serviceDate,
      onPress: () =>
        navigation.push('TrainDetail', {
          operator,
          trainNo,
          serviceDate,
          stopIndex,
          destinationId: destination?.stopId,
        }),
    };
    const target =
      destination ?? destinations.find((item) => item.stopId === row.destination.stopId);
    const onwardStop = target && isThsrDeparture(row) && findOnwardStop(row, target.stopId);
    return onwardStop ? (
      <ThsrRow {...rowProps} row={row} destination={target} onwardStop={onwardStop} />
    ) : (
      <BoardRow {...rowProps} row={row} isArrival={listKind === 'arrivals'} />
    );
  }

  function getNotice(board: RailwayBoardData): string | undefined {
    if (board.station.operator === 'AFR') return t('rail.forestRailwayNotice');
    const hasNoSeats = 'seatSource' in board && board.seatSource.liveStatus === 'unavailable';
    return hasNoSeats && listKind === 'departures' ? t('rail.thsr.seatsUnavailable') : undefined;
  }

  return (
    <BoardFrame
      stopId={stopId}
      query={query}
      direction={direction}
      destinationId={destination?.stopId}
      filters={
        <BoardFilters
          directions={query.data?.directions ?? []}
          direction={direction}
          destinations={destinations}
          destinationId={destination?.stopId}
          listKind={listKind}
          startsNow={!startTime}
          onChange={(changes) => navigation.setParams(changes)}
          onChangeListKind={setListKind}
        />
      }
    >
      <QueryContent query={query}>
        {(board) => (
          <BoardList
            key={[stopId, listKind, direction, destination?.stopId, startTime].join()}
            rows={board[listKind].filter((row) => servesDestination(row, destination?.stopId))}
            rowsPerDirection={board.rowsPerDirection}
            direction={direction}
            startsNow={!startTime}
            notice={getNotice(board)}
            seatsUpdatedAt={'seatSource' in board ? board.seatSource.updatedAt : null}
            renderRow={renderRow}
            onShowLater={(nextStartTime) => navigation.setParams({ startTime: nextStartTime })}
            onRefresh={query.refresh}
          />
        )}
      </QueryContent>
    </BoardFrame>
  );
}
