import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedTabs } from '../../components/SegmentedTabs';
import { PERIODS, type Period } from './statistics';

export function PeriodTabs(props: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`history.periods.${value}`) }));
  return <SegmentedTabs options={options} {...props} />;
}
