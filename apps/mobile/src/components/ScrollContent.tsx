import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsConnected } from '../api/useIsConnected';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

type Refresh = () => Promise<unknown>;

export function useContentPadding(): ViewStyle {
  return { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg + useSafeAreaInsets().bottom };
}

/** Spins only for the rider's own pull, not for background refreshes. */
export function useRefreshControl(
  onRefresh?: Refresh,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const isConnected = useIsConnected();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isConnected}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}

export function ScrollContent({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: Refresh;
}): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[useContentPadding(), { gap: SPACING.md }]}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}
