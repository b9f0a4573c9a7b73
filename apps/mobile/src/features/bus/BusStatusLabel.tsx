import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import type { BusStatusText } from './useBusStatus';

/** A status as lists and cards show it: live in black with its mark, anything else in grey. */
export function BusStatusLabel({ status }: { status: BusStatusText }): ReactElement {
  const { t } = useTranslation();
  switch (status.kind) {
    case 'arriving':
      return <StatusPill tone="arriving" label={status.label} />;
    case 'minutes':
      return (
        <Row gap="xs">
          <Row gap="xs" style={styles.number}>
            <AppText variant="time">{status.minutes}</AppText>
            <AppText variant="label">{t('time.minuteUnit')}</AppText>
          </Row>
          <Icon icon={Rss} size={12} color="success" />
        </Row>
      );
    case 'noStop':
      return <StatusPill tone="warning" label={status.label} />;
    default:
      return (
        <AppText
          variant={status.kind === 'scheduled' ? 'header' : 'label'}
          color="onSurfaceVariant"
        >
          {status.label}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({ number: { alignItems: 'baseline' } });
