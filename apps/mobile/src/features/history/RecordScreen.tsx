import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { showMessage } from '../../components/MessageBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import { formatClockTime } from '../../time/time';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { getStationDelayMin, type HistoryRecord, type StationTime } from './record';
import { RecordMap } from './RecordMap';
import { deleteRecord, loadRecords, saveRecord } from './storage';
import { describeDelay, formatRecordFacts } from './SummaryRow';
import { useHistoryQuery } from './useHistoryQuery';

interface StationRowProps {
  station: StationTime;
  next: StationTime | undefined;
  isFirst: boolean;
}

function StationRow({ station, next, isFirst }: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const { planned, actual, colorHex, isBoarding } = station;
  const delayMin = getStationDelayMin(station);
  const delay = delayMin === null ? undefined : describeDelay(t, delayMin);
  const name = getName(t, station);
  const plannedText = planned && t('history.plannedTime', { time: formatClockTime(planned) });
  const actualText = actual
    ? t('history.actualTime', { time: formatClockTime(actual) })
    : t('history.notMeasured');
  const getTrack = (isTransfer: boolean): string => (isTransfer ? 'dotted' : colorHex);
  return (
    <StopTimelineRow
      leadingWidth={0}
      trackAbove={isFirst ? undefined : getTrack(isBoarding)}
      trackBelow={next && getTrack(next.isBoarding)}
      nodeColor={colorHex}
      accessibilityLabel={joinPhrases(t, [name, plannedText, actualText, delay?.label])}
    >
      <Row isSpread wraps>
        <View style={{ flexShrink: 1 }}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="secondary">{joinDetails(t, [plannedText, actualText])}</AppText>
        </View>
        {delay && <StatusPill {...delay} />}
      </Row>
    </StopTimelineRow>
  );
}

function RecordDetail({ record }: { record: HistoryRecord }): ReactElement {
  const { t } = useTranslation();
  const stations = record.stationTimes;
  return (
    <ScrollContent>
      <RecordMap record={record} />
      {stations.length > 0 && (
        <>
          <SectionHeader title={t('history.stations')} />
          <Card style={{ paddingVertical: SPACING.xs }}>
            {stations.map((station, index) => (
              <StationRow
                key={index}
                station={station}
                next={stations[index + 1]}
                isFirst={index === 0}
              />
            ))}
          </Card>
        </>
      )}
    </ScrollContent>
  );
}

export function RecordScreen({ route }: ScreenProps<'HistoryRecord'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recordId } = route.params;
  const query = useHistoryQuery(['record', recordId], () => loadRecords([recordId]));
  const record = query.data?.[0];

  const deleteWithUndo = async (deletedRecord: HistoryRecord): Promise<void> => {
    navigation.goBack();
    if (!(await deleteRecord(deletedRecord))) return;
    showMessage({
      text: t('history.deleted'),
      action: { label: t('common.undo'), onPress: () => void saveRecord(deletedRecord) },
    });
  };
  return (
    <Screen
      header={
        <ScreenHeader
          title={record ? getName(t, record.title) : t('history.title')}
          subtitle={
            record &&
            joinDetails(t, [formatDate(t, record.startedAt), formatRecordFacts(t, record)])
          }
        >
          {record && (
            <IconButton
              icon={Trash}
              label={t('history.deleteRecord')}
              onPress={() => void deleteWithUndo(record)}
            />
          )}
        </ScreenHeader>
      }
    >
      {!query.data && <HistoryPlaceholder query={query} />}
      {record && <RecordDetail record={record} />}
      {query.data && !record && (
        <ScrollContent>
          <EmptyState
            icon={SearchX}
            title={t('history.missing.title')}
            body={t('history.missing.body')}
            action={{ label: t('history.title'), onPress: () => navigation.replace('History') }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
