import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { OPERATOR_COLORS } from '../../theme/tokens';

const OPERATOR_ORDER = Object.keys(OPERATOR_COLORS);

interface Props {
  station: Schemas['Station'];
  onChange: (stopId: string) => void;
}

/** One tab per operator at the station's interchange; nothing if it has only one. */
export function InterchangeTabs({ station, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const stations = [station, ...station.interchanges];
  const options = OPERATOR_ORDER.flatMap((operator) => {
    const candidates = stations.filter((candidate) => candidate.operator === operator);
    // From the Airport MRT's Taipei Main, riders expect the metro's, though Beimen is nearer.
    const nearest = candidates.find(({ nameZh }) => nameZh === station.nameZh) ?? candidates[0];
    return nearest
      ? [{ value: nearest.stopId, label: t(`common.operators.${nearest.operator}`) }]
      : [];
  });
  return options.length > 1 ? (
    <SegmentedTabs options={options} value={station.stopId} onChange={onChange} />
  ) : null;
}
