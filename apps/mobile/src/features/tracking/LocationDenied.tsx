import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/screens';
import { useServices } from '../../services/services';

export function LocationDenied({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const openSettings = (): void => {
    onClose();
    void location.openSettings();
  };
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('tracking.denied.title')}
      body={t('tracking.denied.body')}
      action={{ label: t('location.openSettings'), onPress: openSettings }}
    />
  );
}

export function LocationDeniedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSearch = (): void => {
    onClose();
    navigation.push('Search');
  };
  return (
    <Sheet title={t('tracking.title')} onClose={onClose}>
      <LocationDenied onClose={onClose} />
      <ActionButton
        variant="secondary"
        icon={Search}
        label={t('tracking.denied.search')}
        onPress={openSearch}
      />
    </Sheet>
  );
}
