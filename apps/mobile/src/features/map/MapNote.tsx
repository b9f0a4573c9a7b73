import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/tokens';

/** One sentence in a map's footer. */
export function MapNote({ text }: { text: string }): ReactElement {
  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="label">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
