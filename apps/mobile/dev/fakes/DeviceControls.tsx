import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DrivingControls } from './DrivingControls';
import { PremiumControls } from './PremiumControls';
import { TrackingControls } from './TrackingControls';
import { DevChoice } from './DevChoice';
import { POSITIONS, useDevState, type DevState } from './devState';

const POSITION_NAMES = Object.keys(POSITIONS) as (keyof typeof POSITIONS)[];

/** The dev menu's controls for the simulated device. */
export function DeviceControls(): ReactElement {
  const queryClient = useQueryClient();
  const state = useDevState();
  const changeLocation = (change: Partial<DevState>): void => {
    useDevState.setState(change);
    void queryClient.invalidateQueries({ queryKey: ['location'] });
  };
  return (
    <>
      <DevChoice
        title="Connectivity"
        values={['online', 'offline']}
        selected={state.isConnected ? 'online' : 'offline'}
        onSelect={(value) => useDevState.setState({ isConnected: value === 'online' })}
      />
      <DevChoice
        title="Location permission"
        values={['undetermined', 'granted', 'blocked']}
        selected={state.locationPermission}
        onSelect={(locationPermission) => changeLocation({ locationPermission })}
      />
      <DevChoice
        title="Position"
        values={POSITION_NAMES}
        selected={POSITION_NAMES.find((name) => POSITIONS[name].lat === state.position.lat)}
        onSelect={(name) => changeLocation({ position: POSITIONS[name] })}
      />
      <TrackingControls />
      <DrivingControls />
      <PremiumControls />
    </>
  );
}
