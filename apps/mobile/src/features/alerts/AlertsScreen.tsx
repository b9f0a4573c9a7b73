import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { useIsConnected } from '../../api/useIsConnected';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DashedLeader } from '../../components/DashedLeader';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { OperatorBadge } from '../../components/LineBadge';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { SPACING } from '../../theme/tokens';
import { AlertCard } from './AlertCard';
import { useActiveAlerts, useAlertsQuery } from './queries';

// Each source has its own status, so the banner reports only on the request itself.
const REQUEST_STATUS = { liveStatus: 'live', updatedAt: null } as const;

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAlertsQuery();
  const isCurrent = useIsConnected() && !query.error;
  return (
    <Screen
      header={<ScreenHeader title={t('alerts.title')} />}
      toolbar={<DataStatusBanner query={{ ...query, data: query.data && REQUEST_STATUS }} />}
    >
      <QueryContent query={query}>
        {({ sources }) => (
          <AlertsContent sources={sources} isCurrent={isCurrent} onRefresh={query.refresh} />
        )}
      </QueryContent>
    </Screen>
  );
}

interface ContentProps {
  sources: Schemas['AlertSource'][];
  /** False for a cached response, which cannot vouch for normal service. */
  isCurrent: boolean;
  onRefresh: () => Promise<unknown>;
}

function AlertsContent({ sources, isCurrent, onRefresh }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const alerts = useActiveAlerts();
  const hasFailedFeed = sources.some(({ liveStatus }) => liveStatus === 'unavailable');
  const sourcesWithoutAlerts = sources.filter(
    ({ operator, liveStatus }) =>
      liveStatus !== 'notProvided' && !alerts.some((alert) => alert.operator === operator),
  );
  const operators = sources
    .filter(({ liveStatus }) => liveStatus === 'notProvided')
    .map(({ operator }) => t(`common.operators.${operator}`))
    .join(t('alerts.listSeparator'));
  return (
    <ScrollContent onRefresh={onRefresh}>
      {isCurrent && hasFailedFeed && (
        <Banner
          icon={CircleAlert}
          tone="error"
          text={t('alerts.feedFailed')}
          action={{ label: t('common.retry'), onPress: () => void onRefresh() }}
        />
      )}
      {isCurrent && !hasFailedFeed && alerts.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('alerts.noDisruptions.title')}
          body={t('alerts.noDisruptions.body')}
        />
      )}
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {sourcesWithoutAlerts.length > 0 && (
        <>
          <SectionHeader
            title={t(alerts.length > 0 ? 'alerts.otherOperators' : 'alerts.allOperators')}
          />
          <Card isDivided>
            {sourcesWithoutAlerts.map(({ operator, liveStatus }) => (
              <Row key={operator} accessible isSpread wraps style={styles.sourceRow}>
                <OperatorBadge operator={operator} />
                <DashedLeader />
                {isCurrent && liveStatus === 'live' ? (
                  <StatusPill icon={Check} tone="success" label={t('alerts.normal')} />
                ) : (
                  <StatusPill tone="neutral" label={t('alerts.unknown')} />
                )}
              </Row>
            ))}
          </Card>
        </>
      )}
      {operators ? <Footnote text={t('alerts.notProvided', { operators })} /> : null}
      <Footnote text={t('common.disclaimer')} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ sourceRow: { padding: SPACING.md, columnGap: SPACING.xs } });
