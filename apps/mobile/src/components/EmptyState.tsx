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
  secondaryAction?: EmptyStateProps['action'];
}

export function EmptyState({
  icon,
  title,
  body,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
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
      {action && (
        <View style={styles.actions}>
          <ActionButton {...action} style={styles.action} />
          {secondaryAction && (
            <ActionButton {...secondaryAction} variant="secondary" style={styles.action} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
  disc: { padding: 15, marginBottom: SPACING.xs, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
  action: { maxWidth: '100%' },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
