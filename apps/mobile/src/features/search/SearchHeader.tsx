import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { BackButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../theme/tokens';

export function SearchHeaderFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      {children}
    </Row>
  );
}

/** `children` are icon buttons after the field. */
export function SearchHeader({
  children,
  ...fieldProps
}: PropsWithChildren<ComponentProps<typeof SearchField>>): ReactElement {
  return (
    <SearchHeaderFrame>
      <SearchField {...fieldProps} />
      {children}
    </SearchHeaderFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
