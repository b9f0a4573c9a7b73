import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Row } from '../../components/Row';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/services';
import { formatIsoDate, formatIsoTime, getMidnightMs, toMs } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import type { PlanTime } from './queries';

const TIME_KINDS = ['departAt', 'arriveBy'] as const;

interface Props {
  time: PlanTime;
  onChange: (time: PlanTime) => void;
  onClose: () => void;
}

export function PlanTimeSheet({ time, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const nowMs = useCurrentMinute();
  const [kind, setKind] = useState<(typeof TIME_KINDS)[number]>(
    time.arriveBy ? 'arriveBy' : 'departAt',
  );
  const [valueMs, setValueMs] = useState(toMs(time[kind] ?? nowMs) || nowMs);
  return (
    <Sheet title={t('planner.when')} onClose={onClose}>
      <SegmentedTabs
        options={TIME_KINDS.map((value) => ({ value, label: t(`planner.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <DatePicker
        mode="datetime"
        valueMs={valueMs}
        minimumMs={getMidnightMs(formatIsoDate(nowMs))}
        onChange={setValueMs}
      />
      <ActionButton
        label={t('common.done')}
        onPress={() => onChange({ [kind]: formatIsoTime(valueMs) })}
      />
      <Row wraps>
        <ActionButton
          variant="secondary"
          label={t('planner.leaveNow')}
          onPress={() => onChange({})}
          style={styles.shortcut}
        />
        <ActionButton
          variant="secondary"
          label={t('planner.lastTrip')}
          onPress={() => onChange({ lastTrip: true })}
          style={styles.shortcut}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
