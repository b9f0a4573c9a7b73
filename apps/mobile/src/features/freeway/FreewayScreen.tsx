import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsLargeText } from '../../theme/theme';
import { CameraSheet } from './CameraSheet';
import { DrivingPanel } from './DrivingPanel';
import { DrivingToggle } from './DrivingToggle';
import { FreewayMap } from './FreewayMap';
import { useDrivingDataQuery, useSegmentsQuery } from './queries';
import { RoadPicker } from './RoadPicker';
import { SegmentList } from './SegmentList';
import type { Segment } from './traffic';
import { useCarriageway } from './useCarriageway';
import { useIsDriving } from './useIsDriving';

export function FreewayScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSegmentsQuery();
  const drivingDataQuery = useDrivingDataQuery();
  const carriageway = useCarriageway(query.data);
  const isDriving = useIsDriving();
  // The road follows the driver, so its picker gives way when large text needs the height.
  const hidesRoadPicker = useIsLargeText() && isDriving;
  const [isMapShown, setIsMapShown] = useState(false);
  const [cameraSegment, setCameraSegment] = useState<Segment>();

  function renderContent(): ReactElement {
    if (!carriageway) {
      return (
        <ScrollContent onRefresh={query.refresh}>
          <EmptyState
            icon={Route}
            title={t('freeway.empty.title')}
            body={t('freeway.empty.body')}
            action={{ label: t('common.retry'), onPress: () => void query.refresh() }}
          />
        </ScrollContent>
      );
    }
    const { road, direction, segments } = carriageway;
    const key = `${road.id},${direction}`;
    return isMapShown ? (
      <FreewayMap
        key={key}
        segments={segments}
        shapesQuery={drivingDataQuery}
        onOpenCamera={setCameraSegment}
      />
    ) : (
      <SegmentList
        key={key}
        segments={segments}
        onOpenCamera={setCameraSegment}
        onRefresh={query.refresh}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('freeway.title')}>
          {carriageway && (
            <IconButton
              icon={isMapShown ? List : MapIcon}
              label={t(isMapShown ? 'freeway.showList' : 'freeway.showMap')}
              onPress={() => setIsMapShown(!isMapShown)}
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        <>
          {isDriving && <DrivingPanel camerasQuery={drivingDataQuery} />}
          {query.data && carriageway && !hidesRoadPicker && (
            <RoadPicker roads={query.data.roads} carriageway={carriageway} />
          )}
          <DataStatusBanner query={query} />
        </>
      }
    >
      <View style={styles.content}>
        <QueryContent query={query}>{renderContent}</QueryContent>
      </View>
      <DrivingToggle />
      {cameraSegment && (
        <CameraSheet segment={cameraSegment} onClose={() => setCameraSegment(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
