import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { CardList } from '../../components/CardList';
import { pickText } from '../../i18n/names';
import { StationRow } from './StationRow';

interface Props {
  network: Schemas['Network'];
  operator: Schemas['Operator'];
  onSelect: (station: Schemas['Station']) => void;
}

/** One operator's stations in line order, longest line first. */
export function StationList({ network, operator, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const stationsById = new Map(
    network.stations
      .filter((station) => station.operator === operator)
      .map((station) => [station.id, station]),
  );
  const items = network.lines
    .filter((line) => line.operator === operator)
    .sort((first, second) => second.stationIds.length - first.stationIds.length)
    .flatMap((line) =>
      [...new Set(line.stationIds)].flatMap((stationId) => {
        const station = stationsById.get(stationId);
        return station ? [{ line, station }] : [];
      }),
    );
  return (
    <CardList
      key={operator}
      items={items}
      getKey={({ line, station }) => `${line.id}/${station.id}`}
      getSectionTitle={({ line }) => pickText(t, line.name, line.nameEn)}
      renderItem={({ station }) => (
        <StationRow station={station} onPress={() => onSelect(station)} />
      )}
    />
  );
}
