import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { FilterChip } from '../../components/FilterChip';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/services';
import { formatRelativeDate } from '../../time/format';
import { formatIsoDate, getMidnightMs } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';

export function DateChip({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const nowMs = useCurrentMinute();
  const [draftMs, setDraftMs] = useState<number>();
  const dateMs = getMidnightMs(date);
  return (
    <>
      <FilterChip
        icon={CalendarDays}
        label={formatRelativeDate(t, dateMs, nowMs)}
        isSelected
        opensMenu
        onPress={() => setDraftMs(dateMs)}
      />
      {draftMs !== undefined && (
        <Sheet title={t('stationPairs.date')} onClose={() => setDraftMs(undefined)}>
          <DatePicker
            mode="date"
            valueMs={draftMs}
            minimumMs={getMidnightMs(formatIsoDate(nowMs))}
            onChange={setDraftMs}
          />
          <ActionButton
            label={t('common.done')}
            onPress={() => {
              setDraftMs(undefined);
              onChange(formatIsoDate(draftMs));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
