import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../navigation/screens';
import { useNetworkQuery } from '../stations/queries';
import { StationList } from '../stations/StationList';
import { METRO_OPERATORS } from './metroSystems';
import { OperatorChips } from './OperatorChips';

const OPERATORS: Schemas['Operator'][] = ['TRA', 'THSR', ...METRO_OPERATORS, 'AFR'];

export function StationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNetworkQuery();
  const [selectedOperator, setSelectedOperator] = useState<Schemas['Operator']>('TRA');
  const operators = OPERATORS.filter((operator) =>
    query.data?.lines.some((line) => line.operator === operator),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('stations.title')} />}
      toolbar={
        <OperatorChips
          operators={operators}
          value={selectedOperator}
          onChange={setSelectedOperator}
        />
      }
    >
      <QueryContent query={query}>
        {(network) => (
          <StationList
            network={network}
            operator={selectedOperator}
            onSelect={({ stopId }) => navigation.navigate('RailBoard', { stopId })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
