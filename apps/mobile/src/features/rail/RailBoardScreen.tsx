import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/screens';
import { MetroBoard } from '../metro/MetroBoard';
import { isMetroStop } from '../stations/stopId';
import { RailwayBoard } from './RailwayBoard';

export function RailBoardScreen({ route: { params } }: ScreenProps<'RailBoard'>): ReactElement {
  return isMetroStop(params.stopId) ? <MetroBoard {...params} /> : <RailwayBoard {...params} />;
}
