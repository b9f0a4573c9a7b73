import ExternalLink from 'lucide-react-native/icons/external-link';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OperatorBadge } from '../../components/LineBadge';
import { showMessage } from '../../components/MessageBar';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { joinDetails } from '../../i18n/names';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';

export function AlertCard({ alert }: { alert: Schemas['Alert'] }): ReactElement {
  const { t } = useTranslation();
  const minuteMs = useCurrentMinute();
  const { operator, severity, title, body, start, end, url } = alert;
  const period = joinDetails(t, [
    start && t('alerts.since', { start: formatDatedTime(t, start, minuteMs) }),
    end && t('alerts.until', { end: formatDatedTime(t, end, minuteMs) }),
  ]);
  return (
    <Card style={styles.card}>
      <Row isSpread wraps>
        <OperatorBadge operator={operator} />
        {severity === 'suspended' ? (
          <StatusPill icon={OctagonX} tone="error" label={t('alerts.suspended')} />
        ) : (
          <StatusPill icon={TriangleAlert} tone="warning" label={t('alerts.disrupted')} />
        )}
      </Row>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {body && body !== title ? <AppText selectable>{body}</AppText> : null}
      {period ? <AppText variant="secondary">{period}</AppText> : null}
      {url && (
        <ActionButton
          variant="secondary"
          icon={ExternalLink}
          label={t('alerts.officialNotice')}
          onPress={() => {
            Linking.openURL(url).catch(() => showMessage({ text: t('alerts.openFailed') }));
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, padding: SPACING.lg } });
