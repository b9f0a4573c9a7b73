import Moon from 'lucide-react-native/icons/moon';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { SPACING } from '../../theme/tokens';
import { formatRelativeDate } from '../../time/format';
import { formatIsoDate } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import { BoardRow } from './BoardRow';
import {
  getExpectedTime,
  hasServiceEnded,
  listUpcoming,
  trimToCompleteRows,
  type Departure,
  type Direction,
} from './calls';

interface Props {
  rows: Departure[];
  rowsPerDirection: number;
  direction: Direction | undefined;
  isArrivals: boolean;
  startsNow: boolean;
  onSelect: (row: Departure) => void;
  onShowLater: (startTime: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function BoardList({
  rows,
  rowsPerDirection,
  direction,
  isArrivals,
  startsNow,
  onSelect,
  onShowLater,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const upcoming = listUpcoming(
    direction ? rows : trimToCompleteRows(rows, rowsPerDirection),
    direction,
    nowMs,
  );
  const [first] = upcoming;
  const last = upcoming.at(-1);
  return (
    <CardList
      items={upcoming}
      getKey={(row) => `${row.serviceDate}/${row.trainNo}/${row.stopIndex}`}
      getSectionTitle={(row) => {
        const time = getExpectedTime(row);
        return formatIsoDate(time) === formatIsoDate(nowMs)
          ? undefined
          : formatRelativeDate(t, time, nowMs);
      }}
      renderItem={(row) => (
        <BoardRow row={row} isArrival={isArrivals} nowMs={nowMs} onPress={() => onSelect(row)} />
      )}
      header={
        startsNow &&
        !!first &&
        hasServiceEnded(first, nowMs) && (
          <View style={styles.header}>
            <Banner icon={Moon} tone="primary" text={t('rail.serviceEnded')} />
          </View>
        )
      }
      footer={
        last && (
          <View style={styles.footer}>
            <ActionButton
              variant="secondary"
              label={t('rail.laterTrains')}
              onPress={() => onShowLater(getExpectedTime(last))}
            />
            <Footnote text={t('common.disclaimer')} />
          </View>
        )
      }
      empty={
        <EmptyState
          icon={TrainFront}
          title={t('rail.noTrains.title')}
          body={t(rows.length > 0 && !direction ? 'status.offline.body' : 'rail.noTrains.body')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  footer: { gap: SPACING.md },
});
