import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip } from '../../components/FilterChip';
import { Footnote } from '../../components/Footnote';
import { Sheet } from '../../components/Sheet';
import { CameraFeed } from './CameraFeed';
import { useSegmentQuery } from './queries';
import { formatMarker, formatSegmentName, type Segment } from './traffic';

interface Props {
  segment: Segment;
  onClose: () => void;
}

export function CameraSheet({ segment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cctvs = useSegmentQuery(segment.id).data?.cctvs ?? [];
  const [url, setUrl] = useState(segment.cctvUrl ?? '');
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <Sheet title={formatSegmentName(segment)} onClose={onClose}>
      <CameraFeed
        key={`${attemptCount},${url}`}
        url={url}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
      <ChipRow>
        {cctvs.map((cctv) => (
          <FilterChip
            key={cctv.id}
            label={formatMarker(cctv.km)}
            isSelected={cctv.url === url}
            onPress={() => setUrl(cctv.url)}
          />
        ))}
      </ChipRow>
      <Footnote text={t('freeway.camera.credit')} />
    </Sheet>
  );
}
