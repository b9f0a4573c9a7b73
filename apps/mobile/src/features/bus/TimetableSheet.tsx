import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { QueryPlaceholder } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { StatusPill } from '../../components/StatusPill';
import { joinDetails, joinPhrases } from '../../i18n/names';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { formatIsoDate, getMidnightMs } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import { formatDirection } from './busText';
import { useBusTimetableQuery } from './queries';
import { listTimetableEntries, type TimetableEntry } from './timetableEntries';

interface Props {
  route: Schemas['BusRoute'];
  direction: Schemas['BusDirection'];
  patternId?: string;
  onClose: () => void;
}

export function TimetableSheet({ route, direction, patternId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const query = useBusTimetableQuery(route.id, formatIsoDate(nowMs));
  const patterns = route.patterns.filter((pattern) => pattern.direction === direction.direction);
  const timetable = query.data;
  return (
    <Sheet title={t('bus.timetable.title')} onClose={onClose}>
      <Row isSpread wraps>
        <AppText variant="title">{formatDirection(t, direction)}</AppText>
        {timetable?.isHolidaySchedule && (
          <StatusPill tone="warning" label={t('bus.timetable.holiday')} />
        )}
      </Row>
      {timetable ? (
        <TimetableBody
          entries={listTimetableEntries(t, timetable, patterns, patternId)}
          serviceDate={timetable.serviceDate}
          nowMs={nowMs}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Sheet>
  );
}

interface BodyProps {
  entries: TimetableEntry[];
  serviceDate: string;
  nowMs: number;
}

function TimetableBody({ entries, serviceDate, nowMs }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const [showsDeparted, setShowsDeparted] = useState(false);
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t('bus.timetable.empty.title')}
        body={t('bus.timetable.empty.body')}
      />
    );
  }
  const hasDeparted = (entry: TimetableEntry): boolean => entry.lastDepartureMs < nowMs;
  const nextEntry = entries.find((entry) => !hasDeparted(entry));
  const previousDayEntries = entries.filter((entry) => entry.serviceDate !== serviceDate);
  const todayEntries = entries.filter((entry) => entry.serviceDate === serviceDate);
  const shownEntries = todayEntries.filter(
    (entry) => showsDeparted || !nextEntry || !hasDeparted(entry),
  );
  const renderCard = (cardEntries: TimetableEntry[]): ReactElement => (
    <Card isDivided>
      {cardEntries.map((entry, index) => (
        <EntryRow
          key={index}
          entry={entry}
          hasDeparted={hasDeparted(entry)}
          isNext={entry === nextEntry}
          isTomorrow={formatIsoDate(entry.startMs) > serviceDate}
        />
      ))}
    </Card>
  );
  return (
    <>
      {previousDayEntries[0] && (
        <>
          <SectionHeader
            title={t('bus.timetable.previousDay', {
              date: formatDate(t, getMidnightMs(previousDayEntries[0].serviceDate)),
            })}
          />
          {renderCard(previousDayEntries)}
        </>
      )}
      {shownEntries.length > 0 && (
        <>
          <SectionHeader
            title={joinDetails(t, [t('time.today'), formatDate(t, nowMs)])}
            action={
              shownEntries.length < todayEntries.length
                ? { label: t('bus.timetable.showEarlier'), onPress: () => setShowsDeparted(true) }
                : undefined
            }
          />
          {renderCard(shownEntries)}
        </>
      )}
      <Footnote text={t('bus.timetable.footnote')} />
    </>
  );
}

interface RowProps {
  entry: TimetableEntry;
  hasDeparted: boolean;
  isNext: boolean;
  isTomorrow: boolean;
}

function EntryRow({ entry, hasDeparted, isNext, isTomorrow }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeText, label } = entry;
  const note = joinDetails(t, [isTomorrow && t('bus.timetable.nextDay'), entry.note]);
  const state = hasDeparted ? t('bus.timetable.departed') : isNext && t('bus.timetable.next');
  return (
    <Row
      wraps
      gap="md"
      accessible
      aria-label={joinPhrases(t, [timeText, label, note, state])}
      style={[styles.row, isNext && { backgroundColor: colors.primaryContainer }]}
    >
      <AppText variant="header" color={hasDeparted ? 'onSurfaceVariant' : 'onSurface'}>
        {timeText}
      </AppText>
      <View style={styles.details}>
        <AppText variant="label" color={hasDeparted ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </AppText>
        <AppText variant="caption">{joinDetails(t, [note, state])}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  details: { flexGrow: 1, flexBasis: 140 },
});
