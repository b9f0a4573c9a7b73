import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ChipRow, FilterChip } from '../../components/FilterChip';

interface Props {
  operators: Schemas['Operator'][];
  value: Schemas['Operator'];
  onChange: (operator: Schemas['Operator']) => void;
}

export function OperatorChips({ operators, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {operators.map((operator) => (
        <FilterChip
          key={operator}
          label={t(`common.operators.${operator}`)}
          isSelected={operator === value}
          onPress={() => onChange(operator)}
        />
      ))}
    </ChipRow>
  );
}
