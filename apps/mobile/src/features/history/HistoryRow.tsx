import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import { useCurrentMinute } from '../../time/useClockValue';
import { listInPeriod } from './statistics';
import { useSummariesQuery } from './useHistoryQuery';

export function HistoryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = listInPeriod(useSummariesQuery().data ?? [], 'month', useCurrentMinute()).length;
  return (
    <ListRow
      icon={History}
      title={t('history.title')}
      value={count > 0 ? t('history.thisMonth', { count }) : undefined}
      onPress={() => navigation.navigate('History')}
    />
  );
}
