import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/client';
import type { ApiQuery } from '../api/useApiQuery';
import { useIsConnected } from '../api/useIsConnected';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './SkeletonList';

interface PlaceholderProps<Data> {
  query: ApiQuery<Data>;
  skeleton?: ReactElement;
  notFound?: { title: string; body: string };
}

/** The loading, offline or failed state of a query that has nothing to show. */
export function QueryPlaceholder<Data>({
  query,
  skeleton = <SkeletonList />,
  notFound,
}: PlaceholderProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const getText = (
    key: 'offline' | 'failed' | 'notFound' | 'dateOutOfRange',
  ): { title: string; body: string } => ({
    title: t(`status.${key}.title`),
    body: t(`status.${key}.body`),
  });
  const errorCode = getErrorCode(query.error);
  if (errorCode === 'notFound' || errorCode === 'invalidParameter') {
    return <EmptyState icon={SearchX} {...(notFound ?? getText('notFound'))} />;
  }
  if (errorCode === 'dateOutOfRange')
    return <EmptyState icon={CalendarX} {...getText('dateOutOfRange')} />;
  if (!isConnected) return <EmptyState icon={WifiOff} {...getText('offline')} />;
  if (!query.error) return skeleton;
  const retry = { label: t('common.retry'), onPress: () => void query.refresh() };
  return <EmptyState icon={CloudOff} {...getText('failed')} action={retry} />;
}

interface Props<Data> extends PlaceholderProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A screen's content once `query` has data, and its placeholder until then. */
export function QueryContent<Data>({ children, ...placeholderProps }: Props<Data>): ReactNode {
  const { data, error } = placeholderProps.query;
  if (data !== undefined && getErrorCode(error) !== 'notFound') return children(data);
  return (
    <ScrollContent>
      <QueryPlaceholder {...placeholderProps} />
    </ScrollContent>
  );
}
