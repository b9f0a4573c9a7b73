import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import type { BusEstimate } from './busStatus';
import { listTipKeys, markTipSeen, useTips } from './tips';

/** Explains a status the first time that it appears. One visit to a screen shows one tip. */
export function BusTipSheet({ estimates }: { estimates: BusEstimate[] }): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const seenKeys = useTips((state) => state.seenKeys);
  const [hasShownTip, setHasShownTip] = useState(false);
  const tipKey = listTipKeys(estimates).find((key) => !seenKeys.includes(key));
  if (!tipKey || hasShownTip || !isFocused) return null;
  const close = (): void => {
    markTipSeen(tipKey);
    setHasShownTip(true);
  };
  return (
    <Sheet title={t(`bus.tips.${tipKey}.title`)} onClose={close}>
      <AppText>{t(`bus.tips.${tipKey}.body`)}</AppText>
      <ActionButton label={t('bus.tips.dismiss')} onPress={close} />
    </Sheet>
  );
}
