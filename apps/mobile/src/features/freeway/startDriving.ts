import { showMessage } from '../../components/MessageBar';
import type { Services } from '../../services/services';
import type { PositionFix } from '../../services/tracking';
import { MINUTE_MS } from '../../time/time';
import { getTranslator } from '../settings/getTranslator';
import { formatApproach } from './approachText';
import type { CameraApproach } from './cameraRules';
import { endDrive, getLastMovementMs, recordFix } from './driveRecording';
import {
  advanceDrive,
  buildDrivingIndex,
  INITIAL_DRIVE_STATE,
  type DrivingIndex,
} from './driveState';
import { useDrive, useDriveState, useDrivingData, type Drive } from './store';

// A forgotten drive would otherwise keep GPS on until the battery is empty.
const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;
const NOTIFICATION = { id: 'driving', path: 'freeway' };

/** Follows the driver whenever a drive is active. Returns a function that stops the controller. */
export function startDriving(services: Services): () => void {
  let stopFollowing: (() => void) | undefined;

  function syncSubscription(): void {
    const isDriving = useDrive.getState().drive !== null;
    if (isDriving === Boolean(stopFollowing)) return;
    stopFollowing?.();
    useDriveState.setState(INITIAL_DRIVE_STATE);
    stopFollowing = isDriving ? followDriver(services) : undefined;
  }

  const { drive } = useDrive.getState();
  if (drive && isIdle(drive, services)) void endDrive(drive, getLastMovementMs(drive));
  syncSubscription();
  const unsubscribe = useDrive.subscribe(syncSubscription);
  return () => {
    unsubscribe();
    stopFollowing?.();
  };
}

function followDriver(services: Services): () => void {
  let index = buildDrivingIndex(useDrivingData.getState());
  const unsubscribeData = useDrivingData.subscribe((data) => {
    index = buildDrivingIndex(data);
  });
  const t = getTranslator();
  const notice = { title: t('freeway.driving.isOn'), body: t('freeway.driving.notice') };
  const unsubscribeFixes = services.positionStream.subscribe(notice, (fix) =>
    handleFix(fix, index, services),
  );
  return () => {
    unsubscribeData();
    unsubscribeFixes();
  };
}

function handleFix(fix: PositionFix, index: DrivingIndex, services: Services): void {
  const { drive } = useDrive.getState();
  if (!drive) return;
  if (isIdle(drive, services)) {
    void endDrive(drive, getLastMovementMs(drive));
    const t = getTranslator();
    services.notifications.show({
      ...NOTIFICATION,
      title: t('freeway.driving.timedOut.title'),
      body: t('freeway.driving.timedOut.body'),
    });
    return;
  }
  const { state, alert } = advanceDrive(useDriveState.getState(), fix, index, drive.levelOverride);
  useDriveState.setState(state);
  if (alert) void announceCamera(alert, services);
  if (state.fix) recordFix(drive, state.fix);
}

function isIdle(drive: Drive, { clock }: Services): boolean {
  return clock.getNow() - getLastMovementMs(drive) > IDLE_TIMEOUT_MS;
}

async function announceCamera(approach: CameraApproach, services: Services): Promise<void> {
  const { speech, haptics, notifications } = services;
  const t = getTranslator();
  const { title, body, spokenText } = formatApproach(t, approach);
  // A driver cannot look at the screen, so this ignores the voice setting for trips.
  speech.speak(spokenText, t('common.languageCode') === 'en' ? 'en-US' : 'zh-TW');
  haptics.play('warning');
  notifications.show({ ...NOTIFICATION, title, body });
  if ((await notifications.getPermission()) !== 'granted') showMessage({ text: title });
}
