import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { getName } from '../../i18n/names';
import { getTextColorOn } from '../../theme/contrast';
import { SPACING } from '../../theme/tokens';

interface Props {
  route: Schemas['RouteSummary'];
  stationId: string;
  children: ReactNode;
}

/** A line's rows under a band in its colour, with the station's code as on the signs. */
export function LineCard({ route, stationId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const textColor = getTextColorOn(route.colorHex);
  return (
    <Card isDivided>
      <Row accessible role="heading" style={[styles.band, { backgroundColor: route.colorHex }]}>
        <LineBadge label={stationId} colorHex={textColor} />
        <AppText variant="title" style={{ color: textColor }}>
          {getName(t, route)}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});
