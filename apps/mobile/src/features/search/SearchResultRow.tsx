import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { getName, getOtherName, joinDetails } from '../../i18n/names';
import { BusRouteRow } from '../bus/BusRouteRow';
import { BusStopRow } from '../bus/BusStopRow';
import { getCityName } from '../bus/busText';
import { StationRow } from '../stations/StationRow';
import type { SearchResult } from './searchResult';

interface Props {
  result: SearchResult;
  onSelect: (result: SearchResult) => void;
}

export function SearchResultRow({ result, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const select = (): void => onSelect(result);
  switch (result.kind) {
    case 'station':
      return <StationRow station={result.station} onPress={select} />;
    case 'busRoute':
    case 'coachRoute':
      return <BusRouteRow route={result.route} onPress={select} />;
    case 'busStop':
      return <BusStopRow stop={result.stop} onPress={select} />;
    case 'bikeStation':
      return (
        <ListRow
          icon={Bike}
          title={getName(t, result.station)}
          subtitle={joinDetails(t, [
            getCityName(t, result.station),
            getOtherName(t, result.station),
          ])}
          onPress={select}
        />
      );
  }
}
