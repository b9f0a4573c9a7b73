import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { SPACING } from '../theme/tokens';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('status.crashed.title')}
          body={t('status.crashed.body')}
          action={{ label: t('status.crashed.action'), onPress: () => resetErrorBoundary() }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
});
