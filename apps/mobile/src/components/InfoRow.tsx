import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A card's row that explains something and cannot be pressed. */
export function InfoRow({ icon, title, body }: Props): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon icon={icon} color="primary" />
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="secondary">{body}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
