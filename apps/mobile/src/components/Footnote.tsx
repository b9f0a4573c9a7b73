import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center', paddingHorizontal: SPACING.lg } });
