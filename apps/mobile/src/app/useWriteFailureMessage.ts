import { useEffect } from 'react';

import { showMessage } from '../components/MessageBar';
import { i18n } from '../i18n/i18n';
import { useWriteFailures } from '../storage/persistedStore';

export function useWriteFailureMessage(): void {
  useEffect(
    () => useWriteFailures.subscribe(() => showMessage({ text: i18n.t('status.saveFailed') })),
    [],
  );
}
