import Armchair from 'lucide-react-native/icons/armchair';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { formatNonReservedCars } from './thsr';
import type { Train } from './trainProgress';

/** What a rider needs to know to board; nothing for most trains. */
export function TrainNotes({
  train,
  style,
}: {
  train: Train;
  style?: ViewStyle;
}): ReactElement | null {
  const { t } = useTranslation();
  const text = train.requiresTicket
    ? t('rail.ticketRequiredNote')
    : formatNonReservedCars(t, train.nonReservedCars);
  return text ? (
    <View style={style}>
      <Banner icon={train.requiresTicket ? Ticket : Armchair} tone="primary" text={text} />
    </View>
  ) : null;
}
