import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime, formatRelativeDate } from '../../time/format';
import { formatIsoDate } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import { NoTrains } from './BoardFrame';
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
  startsNow: boolean;
  notice: string | undefined;
  seatsUpdatedAt: string | null;
  renderRow: (row: Departure, nowMs: number) => ReactElement;
  onShowLater: (startTime: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function BoardList({
  rows,
  rowsPerDirection,
  direction,
  startsNow,
  notice,
  seatsUpdatedAt,
  renderRow,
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
  const hasEnded = startsNow && !!first && hasServiceEnded(first, nowMs);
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
      renderItem={(row) => renderRow(row, nowMs)}
      header={
        (hasEnded || !!notice) && (
          <View style={styles.header}>
            {hasEnded && <Banner icon={Moon} tone="primary" text={t('rail.serviceEnded')} />}
            {notice && <Banner icon={Info} tone="neutral" text={notice} />}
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
            {seatsUpdatedAt && (
              <Footnote
                text={t('rail.thsr.seatsUpdatedAt', {
                  time: formatDatedTime(t, seatsUpdatedAt, nowMs),
                })}
              />
            )}
            <Footnote text={t('common.disclaimer')} />
          </View>
        )
      }
      empty={<NoTrains isOutdated={rows.length > 0 && !direction} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  footer: { gap: SPACING.md },
});
