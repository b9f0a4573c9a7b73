import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../navigation/screens';
import { useNetworkQuery } from '../stations/queries';
import { StationList } from '../stations/StationList';

export function StationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNetworkQuery();
  const [selectedOperator, setSelectedOperator] = useState<Schemas['Operator']>('TRA');
  const operators = [...new Set(query.data?.lines.map((line) => line.operator))];
  return (
    <Screen
      header={<ScreenHeader isRoot title={t('stations.title')} />}
      toolbar={
        <ChipRow>
          {operators.map((operator) => (
            <FilterChip
              key={operator}
              label={t(`common.operators.${operator}`)}
              isSelected={operator === selectedOperator}
              onPress={() => setSelectedOperator(operator)}
            />
          ))}
        </ChipRow>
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
