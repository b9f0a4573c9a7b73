import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={icon} size={26} color="primary" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {body}
      </AppText>
      {action && <ActionButton {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
  disc: { padding: 15, marginBottom: SPACING.xs, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
