import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { showMessage } from '../../components/MessageBar';
import { CAMERA_LIMITS, isInBounds } from '../../geo/camera';
import type { Position } from '../../services/location';
import { useServices } from '../../services/services';
import { useRiderLocation } from '../location/useRiderLocation';

export function LocateButton(props: { onLocate: (position: Position) => void }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const { permission, requestPermission } = useRiderLocation();

  async function locateRider(): Promise<void> {
    if (permission !== 'granted' && permission !== 'blocked') await requestPermission();
    if ((await location.getPermission()) !== 'granted') {
      const onPress = (): void => void location.openSettings();
      showMessage({
        text: t('map.locationDenied'),
        action: { label: t('location.openSettings'), onPress },
      });
      return;
    }
    const position = await location.getPosition().catch(() => undefined);
    if (!position) showMessage({ text: t('map.locationFailed') });
    else if (!isInBounds(position, CAMERA_LIMITS)) showMessage({ text: t('map.locationOutside') });
    else props.onLocate(position);
  }

  return (
    <IconButton
      icon={LocateFixed}
      color="primary"
      label={t('map.locate')}
      onPress={() => void locateRider()}
    />
  );
}
