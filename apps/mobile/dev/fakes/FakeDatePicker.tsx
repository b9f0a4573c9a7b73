import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { IconButton } from '../../src/components/IconButton';
import { Row } from '../../src/components/Row';
import type { DatePickerProps } from '../../src/services/datePicker';
import { formatDate } from '../../src/time/format';
import { formatClockTime, MINUTE_MS } from '../../src/time/time';

/** Steppers in place of the system's picker. */
export function FakeDatePicker({
  mode,
  valueMs,
  minimumMs,
  onChange,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const renderStepper = (name: string, text: string, stepMin: number): ReactElement => (
    <Row isSpread>
      <IconButton
        icon={Minus}
        label={`Earlier ${name}`}
        onPress={() => onChange(Math.max(valueMs - stepMin * MINUTE_MS, minimumMs))}
      />
      <AppText variant="title">{text}</AppText>
      <IconButton
        icon={Plus}
        label={`Later ${name}`}
        onPress={() => onChange(valueMs + stepMin * MINUTE_MS)}
      />
    </Row>
  );
  return (
    <Card isDivided>
      {renderStepper('date', formatDate(t, valueMs), 24 * 60)}
      {mode === 'datetime' && renderStepper('time', formatClockTime(valueMs), 30)}
    </Card>
  );
}
