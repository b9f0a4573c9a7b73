import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import { useVoice } from './voice';

export function TrackingSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isEnabled } = useVoice();
  return (
    <ListRow
      icon={Volume2}
      title={t('tracking.settings.title')}
      value={t(isEnabled ? 'tracking.voice.on' : 'tracking.voice.off')}
      onPress={() => navigation.navigate('TrackingSettings')}
    />
  );
}
