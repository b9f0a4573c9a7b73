import { useState, type ReactElement } from 'react';

import { FilterChip } from './FilterChip';
import { OptionList } from './OptionList';
import type { ChoiceProps } from './SegmentedTabs';
import { Sheet } from './Sheet';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
}

/** A chip that shows the chosen option and opens a sheet of the others. */
export function MenuChip<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <FilterChip label={label} opensMenu onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            value={value}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
