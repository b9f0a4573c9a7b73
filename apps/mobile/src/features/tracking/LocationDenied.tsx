import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/screens';
import { useServices } from '../../services/services';

interface Props {
  onClose: () => void;
  onSearch?: () => void;
}

export function LocationDenied({ onClose, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const openSettings = (): void => {
    onClose();
    void location.openSettings();
  };
  const openSearch = (): void => {
    onClose();
    onSearch?.();
  };
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('tracking.denied.title')}
      body={t('tracking.denied.body')}
      action={{ label: t('location.openSettings'), onPress: openSettings }}
      secondaryAction={onSearch && { label: t('tracking.denied.search'), onPress: openSearch }}
    />
  );
}

export function LocationDeniedSheet({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet title={t('tracking.title')} onClose={onClose}>
      <LocationDenied onClose={onClose} onSearch={() => navigation.push('Search')} />
    </Sheet>
  );
}
