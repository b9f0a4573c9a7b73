import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';

export function TrainAlertButton(_props: {
  train: Schemas['TrainDetail'];
  stopIndex: number | undefined;
}): ReactElement | null {
  return null;
}
