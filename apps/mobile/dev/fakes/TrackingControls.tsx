import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';

import { Card } from '../../src/components/Card';
import { InfoRow } from '../../src/components/InfoRow';
import { showMessage } from '../../src/components/MessageBar';
import { useServices } from '../../src/services/services';
import { formatClockTime } from '../../src/time/time';
import { DevChoice } from './DevChoice';
import { replayRide, stopReplay } from './rideReplay';
import { deliverDueNotifications, useFakeSystem } from './trackingServices';

const SHOWN_NOTIFICATION_COUNT = 5;

/** The ride replay, and what the simulated lock screen holds. */
export function TrackingControls(): ReactElement {
  const services = useServices();
  const { notificationPermission, countdown, delivered } = useFakeSystem();
  useEffect(deliverDueNotifications, []);
  const lockScreenItems = [
    ...(countdown
      ? [{ title: `${countdown.badge} ${countdown.title}`, body: countdown.timeText }]
      : []),
    ...delivered
      .slice(-SHOWN_NOTIFICATION_COUNT)
      .reverse()
      .map(({ atMs, title, body }) => ({ title: `${formatClockTime(atMs)} ${title}`, body })),
  ];
  const selectReplay = (choice: string): void => {
    if (choice === 'stop replay') return stopReplay();
    replayRide(services, choice === 'replay underground').catch((error: unknown) =>
      showMessage({ text: String(error) }),
    );
  };
  return (
    <>
      <DevChoice
        title="Ride (the active trip, or a sample)"
        values={['replay ride', 'replay underground', 'stop replay']}
        onSelect={selectReplay}
      />
      <DevChoice
        title="Notifications"
        values={['notifications on', 'notifications off']}
        selected={notificationPermission === 'blocked' ? 'notifications off' : 'notifications on'}
        onSelect={(choice) =>
          useFakeSystem.setState({
            notificationPermission: choice === 'notifications on' ? 'granted' : 'blocked',
          })
        }
      />
      {lockScreenItems.length > 0 && (
        <Card isDivided>
          {lockScreenItems.map((item, index) => (
            <InfoRow key={index} icon={Lock} {...item} />
          ))}
        </Card>
      )}
    </>
  );
}
