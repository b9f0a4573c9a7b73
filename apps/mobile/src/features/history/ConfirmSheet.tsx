import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{body}</AppText>
      <ActionButton variant="destructive" label={confirmLabel} onPress={confirm} />
      <ActionButton variant="secondary" label={t('history.cancel')} onPress={onClose} />
    </Sheet>
  );
}
