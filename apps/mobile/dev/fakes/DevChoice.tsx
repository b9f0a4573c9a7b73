import type { ReactElement } from 'react';

import { FilterChip } from '../../src/components/FilterChip';
import { Row } from '../../src/components/Row';
import { SectionHeader } from '../../src/components/SectionHeader';

interface Props<Value> {
  title: string;
  values: readonly Value[];
  selected?: Value;
  onSelect: (value: Value) => void;
}

export function DevChoice<Value extends string>({
  title,
  values,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Row wraps>
        {values.map((value) => (
          <FilterChip
            key={value}
            label={value}
            isSelected={value === selected}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </>
  );
}
