import { useQuery } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../services/services';

/** Says why alerts may not reach a locked phone, and renders nothing when they will. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      isExact: await notifications.canScheduleExactly(),
    }),
    networkMode: 'always',
    staleTime: 0,
  });
  if (!data || (data.permission === 'granted' && data.isExact)) return null;

  const allowNotifications = async (): Promise<void> => {
    if ((await notifications.requestPermission()) !== 'granted') await location.openSettings();
    await refetch();
  };
  const isDenied = data.permission !== 'granted';
  return (
    <Banner
      icon={isDenied ? BellOff : AlarmClock}
      tone="warning"
      text={t(isDenied ? 'tracking.notificationsOff' : 'tracking.exactAlarmsOff')}
      action={{
        label: t('tracking.turnOn'),
        onPress: () =>
          void (isDenied ? allowNotifications() : notifications.openExactAlarmSettings()),
      }}
    />
  );
}
