import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import type { StationSummary } from '../stations/StationRow';
import { SearchBody } from './SearchBody';
import { SearchHeader } from './SearchHeader';

interface Props {
  placeholder: string;
  onSelect: (station: StationSummary) => void;
}

/** A whole screen on which the rider finds one station. */
export function StationSearch({ placeholder, onSelect }: Props): ReactElement {
  const [text, setText] = useState('');
  return (
    <Screen header={<SearchHeader placeholder={placeholder} onChangeText={setText} />}>
      <SearchBody
        text={text}
        kinds={['station']}
        onSelect={(result) => result.kind === 'station' && onSelect(result.station)}
      />
    </Screen>
  );
}
