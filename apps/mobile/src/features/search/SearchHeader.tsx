import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { BackButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../theme/tokens';

export function SearchHeader(fieldProps: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <SearchField {...fieldProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
