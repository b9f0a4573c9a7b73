import type { ComponentProps, ReactElement } from 'react';

import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

interface Props extends Pick<ComponentProps<typeof SectionHeader>, 'title' | 'action'> {
  children: ReactElement[];
}

/** A heading over a card of rows. It renders nothing without rows. */
export function CardSection({ children, ...headerProps }: Props): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <Card isDivided>{children}</Card>
    </>
  );
}
