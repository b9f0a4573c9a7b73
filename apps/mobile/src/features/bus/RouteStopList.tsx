import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { useFontScale } from '../../theme/theme';
import { useRiderLocation } from '../location/useRiderLocation';
import { findNearestRow, type RouteRow } from './routeRows';
import { RouteStopRow } from './RouteStopRow';

// The list opens with this many earlier stops in view, where the approaching bus is.
const PRECEDING_ROW_COUNT = 3;

interface Props {
  rows: RouteRow[];
  colorHex: string;
  /** The stop to highlight; without it, the one nearest to the rider. */
  stopId?: string;
  isLoading: boolean;
  onSelect: (row: RouteRow) => void;
  onRefresh: () => Promise<unknown>;
}

export function RouteStopList(props: Props): ReactElement {
  const { rows, colorHex, stopId, isLoading, onSelect, onRefresh } = props;
  const { t } = useTranslation();
  const { position } = useRiderLocation();
  const nearest = findNearestRow(rows, position);
  const linkedRow = rows.find(({ stop }) => stop.stopId === stopId);
  const highlightedRow = linkedRow ?? nearest?.row;
  const precedingCount = Math.floor(PRECEDING_ROW_COUNT / useFontScale());
  const initialIndex = highlightedRow ? rows.indexOf(highlightedRow) - precedingCount : 0;
  return (
    <CardList
      // The first fix can arrive after the list; later ones must not move it.
      key={String(!linkedRow && !position)}
      items={rows}
      getKey={({ stopIndex }) => String(stopIndex)}
      isDivided={false}
      initialIndex={initialIndex > 0 ? initialIndex : undefined}
      renderItem={(row, index) => (
        <RouteStopRow
          row={row}
          colorHex={colorHex}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          isHighlighted={row === highlightedRow}
          isLoading={isLoading}
          distanceM={row === nearest?.row ? nearest.distanceM : undefined}
          onPress={() => onSelect(row)}
        />
      )}
      footer={<Footnote text={t('common.disclaimer')} />}
      onRefresh={onRefresh}
    />
  );
}
