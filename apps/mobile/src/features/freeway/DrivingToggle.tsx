import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { EmptyState } from '../../components/EmptyState';
import { showMessage } from '../../components/MessageBar';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/services';
import { beginDrive, endDrive } from './driveRecording';
import { useDrive } from './store';

export function DrivingToggle(): ReactElement {
  const { t } = useTranslation();
  const { clock, location, notifications, haptics } = useServices();
  const { drive } = useDrive();
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  async function turnOn(): Promise<void> {
    if ((await location.requestPermission()) !== 'granted') {
      setIsLocationDenied(true);
      return;
    }
    // Speech and the display work without notifications, so a refusal does not stop the drive.
    await notifications.requestPermission();
    beginDrive(clock.getNow());
    haptics.play('success');
  }

  async function turnOff(): Promise<void> {
    const outcome = drive && (await endDrive(drive, clock.getNow()));
    // The app reports a failed write by itself.
    if (outcome && outcome !== 'failed') showMessage({ text: t(`freeway.driving.${outcome}`) });
  }

  return (
    <BottomBar>
      <ActionButton
        variant={drive ? 'secondary' : 'primary'}
        icon={drive ? Square : Navigation}
        label={t(drive ? 'freeway.driving.end' : 'freeway.driving.start')}
        onPress={() => void (drive ? turnOff() : turnOn())}
        style={styles.button}
      />
      {isLocationDenied && (
        <Sheet title={t('freeway.driving.title')} onClose={() => setIsLocationDenied(false)}>
          <EmptyState
            icon={MapPinOff}
            title={t('freeway.driving.locationDenied.title')}
            body={t('freeway.driving.locationDenied.body')}
            action={{
              label: t('location.openSettings'),
              onPress: () => {
                setIsLocationDenied(false);
                void location.openSettings();
              },
            }}
          />
        </Sheet>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
