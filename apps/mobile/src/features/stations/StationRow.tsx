import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { OperatorBadge } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { formatDistance } from '../../geo/distance';
import { getName, getOtherName, joinDetails, joinPhrases } from '../../i18n/names';
import { isMetroStop, parseStopId } from './stopId';

export type StationSummary = Schemas['InterchangeStation'];

interface Props {
  station: StationSummary & { interchanges?: StationSummary[] };
  distanceM?: number;
  onPress: () => void;
}

/** A metro station's code on each of its lines, such as `BL12 R10`. */
function formatStationCodes(station: Props['station']): string {
  return [station, ...(station.interchanges ?? [])]
    .filter(({ operator }) => operator === station.operator)
    .map(({ stopId }) => parseStopId(stopId).stationId)
    .join(' ');
}

export function StationRow({ station, distanceM, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const name = getName(t, station);
  const distance = distanceM !== undefined && formatDistance(t, distanceM);
  return (
    <ListRow
      leading={<OperatorBadge operator={station.operator} />}
      title={name}
      subtitle={joinDetails(t, [
        isMetroStop(station.stopId) && formatStationCodes(station),
        getOtherName(t, station),
        distance,
      ])}
      accessibilityLabel={joinPhrases(t, [
        name,
        t(`common.operators.${station.operator}`),
        distance,
      ])}
      onPress={onPress}
    />
  );
}
