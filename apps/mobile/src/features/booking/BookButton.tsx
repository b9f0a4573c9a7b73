import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiClient } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { showMessage } from '../../components/MessageBar';
import { Touchable } from '../../components/Touchable';
import type { StoreApp } from '../../services/booking';
import { useServices } from '../../services/services';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { toMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { findBookingApp, openBooking, type BookingRequest } from './booking';

interface Props extends BookingRequest {
  routeId: string;
  departureTime: string;
  /** A `button` shares the width of a `BottomBar`; a `link` fits in a row. */
  variant?: 'button' | 'link';
}

/** Renders nothing for a train that has left or has no reserved seats. */
export function BookButton({
  routeId,
  departureTime,
  variant = 'button',
  ...request
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const api = useApiClient();
  const { appLauncher } = useServices();
  const [isOpening, setIsOpening] = useState(false);
  const hasDeparted = useClockValue((nowMs) => toMs(departureTime) <= nowMs);
  const app = findBookingApp(request.operator, routeId);
  if (!app || hasDeparted) return null;

  function book(bookingApp: StoreApp): void {
    setIsOpening(true);
    void openBooking(api, appLauncher, bookingApp, request)
      .catch(() => showMessage({ text: t('booking.failed') }))
      .finally(() => setIsOpening(false));
  }

  const label = t(isOpening ? 'booking.opening' : 'booking.book');
  if (variant === 'button') {
    return (
      <ActionButton
        icon={Ticket}
        label={label}
        isDisabled={isOpening}
        onPress={() => book(app)}
        style={styles.button}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('booking.bookTrain', { trainNo: request.trainNo })}
      disabled={isOpening}
      onPress={() => book(app)}
      style={styles.link}
    >
      <Icon icon={Ticket} size={16} color="primary" />
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
