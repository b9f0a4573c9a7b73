import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/SkeletonList';

/** The loading or failed state of a read from the device. */
export function HistoryPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {query.isError ? (
        <EmptyState
          icon={CircleAlert}
          title={t('history.failed.title')}
          body={t('history.failed.body')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollContent>
  );
}
