import type { ReactElement } from 'react';
import { create } from 'zustand';

import { showMessage } from '../../src/components/MessageBar';
import { useDrive, useDrivingData } from '../../src/features/freeway/store';
import { DevChoice } from './DevChoice';
import { findNearestIndex, generateFixes, joinShapes } from './simulatedDrive';
import { playFixes } from './trackingServices';

const VIADUCT_ID = '00001A';
const FREEWAY_1_ID = '000010';
// Just before the fake's pair of southbound cameras at Neihu.
const START_POSITION = { lat: 25.0657, lon: 121.5895 };
const FIX_INTERVAL_MS = 1000;

const DRIVES = {
  'Viaduct at 95': { roadId: VIADUCT_ID, speedKmh: 95, accuracyM: 5 },
  'Viaduct at 75': { roadId: VIADUCT_ID, speedKmh: 75, accuracyM: 5 },
  'Surface at 95': { roadId: FREEWAY_1_ID, speedKmh: 95, accuracyM: 5 },
  'Weak GPS': { roadId: VIADUCT_ID, speedKmh: 75, accuracyM: 60 },
};

const usePlayback = create<{ stop?: () => void }>(() => ({}));

function playDrive(name: keyof typeof DRIVES): void {
  const { network } = useDrivingData.getState();
  if (!network || !useDrive.getState().drive) {
    showMessage({ text: 'Start driving mode first.' });
    return;
  }
  const { roadId, speedKmh, accuracyM } = DRIVES[name];
  const shapes = network.shapes.filter(
    (shape) => shape.roadId === roadId && shape.direction === 'southbound',
  );
  const fixes = generateFixes(joinShapes(shapes), speedKmh).map((fix) => ({ ...fix, accuracyM }));
  usePlayback.getState().stop?.();
  usePlayback.setState({
    stop: playFixes(fixes.slice(findNearestIndex(fixes, START_POSITION)), FIX_INTERVAL_MS),
  });
}

export function DrivingControls(): ReactElement {
  return (
    <DevChoice
      title="Simulated drive"
      values={Object.keys(DRIVES) as (keyof typeof DRIVES)[]}
      onSelect={playDrive}
    />
  );
}
