import TramFront from 'lucide-react-native/icons/tram-front';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LineBadge } from '../../components/LineBadge';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getName, joinDetails, joinPhrases, pickText } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import type { MapMarker } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { useNetworkQuery } from '../stations/queries';
import { buildMetroDiagram, CODE_MIN_ZOOM } from './metroDiagram';
import { listMapOperators, METRO_OPERATORS } from './metroSystems';
import { OperatorChips } from './OperatorChips';
import { TransitMap } from './TransitMap';

interface Props {
  network: Schemas['Network'];
  operator: Schemas['Operator'];
}

function LineLegend({ network, operator }: Props): ReactElement {
  const { t } = useTranslation();
  // A branch's ID is its line's with a third part, as in `TRTC:O:1`.
  const lines = listMapOperators(operator).flatMap((mapOperator) =>
    network.lines.filter(
      (line) => line.operator === mapOperator && line.id.split(':').length === 2,
    ),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.legendContent}
    >
      {lines.map((line) => (
        <Row key={line.id} gap="xs" accessible>
          <LineBadge label={line.id.split(':')[1] ?? ''} colorHex={line.colorHex} />
          <AppText variant="secondary">{pickText(t, line.name, line.nameEn)}</AppText>
        </Row>
      ))}
    </ScrollView>
  );
}

function MetroMap({ network, operator }: Props): ReactElement {
  const { t } = useTranslation();
  const { onSurface, onSurfaceVariant } = useAppTheme().colors;
  const navigation = useAppNavigation();
  const [showsCodes, setShowsCodes] = useState(false);
  const { stations, lines } = useMemo(
    () => buildMetroDiagram(network, listMapOperators(operator), onSurfaceVariant),
    [network, operator, onSurfaceVariant],
  );
  const ownStations = stations.filter(({ stops }) =>
    stops.some((stop) => stop.operator === operator),
  );
  if (ownStations.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={TramFront}
          title={t('map.metro.emptyTitle')}
          body={t('map.metro.emptyBody')}
        />
      </ScrollContent>
    );
  }

  const markers = stations.map(({ lat, lon, stops, colorHex }): MapMarker => {
    const stop = stops.find((item) => item.operator === operator) ?? stops[0];
    const codes = stops.map(({ id }) => id);
    const isTransfer = stops.some((item) => item.isTransfer);
    return {
      id: stop.stopId,
      lat,
      lon,
      label: getName(t, stop),
      text: showsCodes ? codes.join('\n') : undefined,
      colorHex: stops.length > 1 ? onSurface : colorHex,
      variant: isTransfer ? 'transfer' : undefined,
      accessibilityLabel: joinPhrases(t, [
        getName(t, stop),
        ...codes,
        isTransfer && t('map.transferStation'),
      ]),
      onPress: () => navigation.navigate('RailBoard', { stopId: stop.stopId }),
    };
  });
  return (
    <>
      <TransitMap
        isSchematic
        lines={lines}
        markers={[
          ...markers.filter(({ variant }) => variant),
          ...markers.filter(({ variant }) => !variant),
        ]}
        focusPositions={ownStations}
        onBoundsChange={(_, zoom) => setShowsCodes(zoom >= CODE_MIN_ZOOM)}
      />
      <LineLegend network={network} operator={operator} />
    </>
  );
}

export function MetroMapScreen({ route }: ScreenProps<'MetroMap'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNetworkQuery();
  const operator = METRO_OPERATORS.find((item) => item === route.params?.operator) ?? 'TRTC';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('map.metro.title')}
          subtitle={joinDetails(t, [t(`common.operators.${operator}`), t('map.metro.hint')])}
        />
      }
      toolbar={
        <OperatorChips
          operators={METRO_OPERATORS}
          value={operator}
          onChange={(value) => navigation.setParams({ operator: value })}
        />
      }
    >
      <QueryContent query={query}>
        {(network) => <MetroMap key={operator} network={network} operator={operator} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0 },
  legendContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
