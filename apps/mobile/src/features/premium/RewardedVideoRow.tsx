import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useIsAdFreeToday } from './entitlement';

export function RewardedVideoRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CirclePlay}
      title={t('premium.rewarded.title')}
      value={t(useIsAdFreeToday() ? 'premium.rewarded.active' : 'premium.rewarded.watch')}
      onPress={onPress}
    />
  );
}
