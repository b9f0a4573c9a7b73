import { NavigationProvider, useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ActiveTripBar } from '../features/tracking/ActiveTripBar';
import { ColumnContext, useIsTwoColumn } from '../navigation/columns';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { findListIndex } from './columnRules';
import { SCREENS } from './routes';

type Props = Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0];
type Descriptor = Props['descriptors'][string];

export function hidesTabBar(screenName: string | undefined): boolean {
  return SCREENS.some((screen) => screen.name === screenName && screen.hidesTabBar);
}

/** The bar navigates on behalf of the screen above it. */
function TripBarSlot({ descriptor }: { descriptor?: Descriptor }): ReactElement | null {
  const isTabFocused = useIsFocused();
  if (!isTabFocused || !descriptor || hidesTabBar(descriptor.route.name)) return null;
  return (
    <NavigationProvider route={descriptor.route} navigation={descriptor.navigation}>
      <ActiveTripBar />
    </NavigationProvider>
  );
}

function DetailPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.placeholder}>
      <Icon icon={MousePointerClick} size={36} color="onSurfaceVariant" />
      <AppText variant="title" color="onSurfaceVariant" style={styles.centered}>
        {t('settings.tablet.noSelection')}
      </AppText>
      <AppText variant="secondary" style={styles.centered}>
        {t('settings.tablet.keyboardHint')}
      </AppText>
    </View>
  );
}

/** Every route stays mounted under its key, so that it keeps its state when it changes column. */
function TwoColumns({ state, descriptors }: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isTabFocused = useIsFocused();
  const listIndex = findListIndex(state.routes.map((route) => route.name));
  const listStyle = [
    styles.list,
    { borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
  ];
  return (
    <View style={styles.columns}>
      {state.routes.map((route, index) => {
        const descriptor = descriptors[route.key];
        const isList = index === listIndex;
        const isShown = isList || index === state.index;
        const column = {
          isVisible: isShown && isTabFocused,
          isBesideParent: listIndex !== -1 && index === listIndex + 1,
          detailRoute: isList ? state.routes[index + 1] : undefined,
        };
        const columnInsets = { ...insets, left: 0, ...(isList && { right: 0, bottom: 0 }) };
        return (
          <View
            key={route.key}
            style={[isList ? listStyle : styles.fill, !isShown && styles.hidden]}
          >
            <SafeAreaInsetsContext value={columnInsets}>
              <ColumnContext value={column}>{descriptor?.render()}</ColumnContext>
              {(listIndex === -1 ? isShown : isList) && <TripBarSlot descriptor={descriptor} />}
            </SafeAreaInsetsContext>
          </View>
        );
      })}
      {listIndex === state.index && <DetailPlaceholder />}
    </View>
  );
}

/** Shows one stack as the native stack in a narrow window, and as list and detail in a wide one. */
export function StackLayout(props: Props): ReactElement {
  const { state, descriptors, children } = props;
  if (useIsTwoColumn()) return <TwoColumns {...props} />;
  const topRoute = state.routes[state.index];
  return (
    <View style={styles.fill}>
      {children}
      <TripBarSlot descriptor={topRoute && descriptors[topRoute.key]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  columns: { flex: 1, flexDirection: 'row' },
  list: { width: '38%', minWidth: 340, maxWidth: 440, borderRightWidth: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  centered: { textAlign: 'center' },
});
