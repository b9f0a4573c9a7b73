import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { SegmentRow } from './SegmentRow';
import { useDriveState } from './store';
import type { Segment } from './traffic';
import { TravelTimeCard } from './TravelTimeCard';
import { useIsDriving } from './useIsDriving';

interface Props {
  segments: Segment[];
  onOpenCamera: (segment: Segment) => void;
  onRefresh: () => Promise<unknown>;
}

export function SegmentList({ segments, onOpenCamera, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [expandedId, setExpandedId] = useState<string>();
  const isDriving = useIsDriving();
  const drivenId = useDriveState(({ shape }) => shape?.segmentId);
  const drivenIndex = segments.findIndex(({ id }) => id === drivenId);
  // A driver cannot scroll, so the list starts at the current segment.
  const segmentsAhead = segments.slice(Math.max(drivenIndex, 0));
  return (
    <CardList
      items={segmentsAhead}
      getKey={({ id }) => id}
      renderItem={(segment) => (
        <SegmentRow
          segment={segment}
          hasDriver={segment.id === drivenId}
          isExpanded={segment.id === expandedId}
          onPress={() => setExpandedId(segment.id === expandedId ? undefined : segment.id)}
          onOpenCamera={() => onOpenCamera(segment)}
        />
      )}
      isDivided={false}
      header={!isDriving && <TravelTimeCard segments={segments} />}
      footer={<Footnote text={t('freeway.footnote')} />}
      onRefresh={onRefresh}
    />
  );
}
