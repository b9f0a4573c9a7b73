import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { NearbyContent } from './NearbySection';

/** The Nearby list on its own, which voice shortcuts open. */
export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen header={<ScreenHeader title={t('nearby.title')} />}>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <NearbyContent />
      </ScrollContent>
    </Screen>
  );
}
