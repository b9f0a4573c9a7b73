import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import type { DatePickerProps } from '../services/datePicker';
import { useAppTheme } from '../theme/theme';
import { formatDate } from '../time/format';
import { formatClockTime, TAIPEI_TIME_ZONE } from '../time/time';

export function NativeDatePicker({
  mode,
  valueMs,
  minimumMs,
  onChange,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useAppTheme();
  const pickerProps = {
    value: new Date(valueMs),
    minimumDate: new Date(minimumMs),
    timeZoneName: TAIPEI_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
      />
    );
  }
  // Android has separate dialogs for the date and the time.
  return (
    <Card isDivided>
      <ListRow
        icon={CalendarDays}
        title={formatDate(t, valueMs)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      />
      {mode === 'datetime' && (
        <ListRow
          icon={Clock}
          title={formatClockTime(valueMs)}
          onPress={() =>
            DateTimePickerAndroid.open({ ...pickerProps, mode: 'time', is24Hour: true })
          }
        />
      )}
    </Card>
  );
}
