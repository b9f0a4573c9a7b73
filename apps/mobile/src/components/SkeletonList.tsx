import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Row';

export function SkeletonBar({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactElement {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return <View style={{ width, height, backgroundColor, borderRadius: RADIUS.badge }} />;
}

export function SkeletonList({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isDivided accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBar width={60} height={28} />
          <View style={styles.lines}>
            <SkeletonBar width="55%" height={14} />
            <SkeletonBar width="80%" height={10} />
          </View>
          <SkeletonBar width={44} height={20} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 18 },
  lines: { flex: 1, gap: SPACING.sm },
});
