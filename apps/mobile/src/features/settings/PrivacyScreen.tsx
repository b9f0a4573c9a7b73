import CreditCard from 'lucide-react-native/icons/credit-card';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';

const TOPICS = [
  { name: 'accounts', icon: UserX },
  { name: 'history', icon: Smartphone },
  { name: 'location', icon: MapPin },
  { name: 'maps', icon: MapIcon },
  { name: 'payments', icon: CreditCard },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <ScrollContent>
        <Card isDivided>
          {TOPICS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              body={t(`settings.privacy.${name}.body`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
