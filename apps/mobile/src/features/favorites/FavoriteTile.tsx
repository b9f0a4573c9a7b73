import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/client';
import type { ApiQuery } from '../../api/useApiQuery';
import { useIsConnected } from '../../api/useIsConnected';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { LiveResponse } from '../../components/DataStatusBanner';
import { Row } from '../../components/Row';
import { SkeletonBar } from '../../components/SkeletonList';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { isDataStale } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';

interface Props<Data> {
  badge: ReactElement;
  title: string;
  query: ApiQuery<Data>;
  onPress: () => void;
  children: (data: Data) => ReactNode;
}

/** The frame and the states that every favourite's card on Home shares. */
export function FavoriteTile<Data extends LiveResponse>({
  badge,
  title,
  query,
  onPress,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { data, error } = query;
  const notice = useClockValue((nowMs) => {
    if (data?.liveStatus === 'unavailable') return t('status.liveUnavailable');
    if (!data?.updatedAt || !isDataStale(data.updatedAt, nowMs)) return null;
    return t('status.updatedAt', { time: formatDatedTime(t, data.updatedAt, nowMs) });
  });

  function renderBody(): ReactNode {
    if (getErrorCode(error) === 'notFound')
      return <AppText variant="secondary">{t('favorites.noLongerServed')}</AppText>;
    if (data) {
      return (
        <>
          {children(data)}
          {notice && (
            <AppText variant="caption" color="warning">
              {notice}
            </AppText>
          )}
        </>
      );
    }
    if (error || !isConnected)
      return <AppText variant="secondary">{t('favorites.unavailable')}</AppText>;
    return (
      <View style={styles.skeleton}>
        <SkeletonBar width="55%" height={24} />
        <SkeletonBar width="85%" height={10} />
        <SkeletonBar width="60%" height={10} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <Row wraps style={styles.title}>
          {badge}
          <AppText variant="title">{title}</AppText>
        </Row>
        {renderBody()}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, minHeight: 116, padding: 14 },
  title: { marginBottom: 6 },
  skeleton: { gap: SPACING.sm },
});
