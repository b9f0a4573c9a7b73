import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationIndependentTree,
  NavigationRouteContext,
  PreventRemoveContext,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useMemo, type ReactElement } from 'react';

import { ColumnContext } from '../navigation/columns';

/**
 * Makes `useIsFocused` true in both columns, so that both keep polling. React Navigation focuses
 * only a stack's top route; `NavigationIndependentTree` clears that, and the hook then asks
 * `navigation.isFocused`. It also clears the context of `useNavigationState`, which screens
 * therefore cannot use.
 */
export function ColumnFocus({ children }: { children: ReactElement }): ReactElement {
  const isVisible = use(ColumnContext)?.isVisible;
  const container = use(NavigationContainerRefContext);
  const preventRemove = use(PreventRemoveContext);
  const route = useRoute();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const columnNavigation = useMemo(
    () => ({ ...navigation, isFocused: () => isVisible === true }),
    [navigation, isVisible],
  );
  if (isVisible === undefined) return children;
  return (
    <NavigationIndependentTree>
      <NavigationContainerRefContext value={container}>
        <NavigationRouteContext value={route}>
          <NavigationContext value={columnNavigation}>
            <PreventRemoveContext value={preventRemove}>{children}</PreventRemoveContext>
          </NavigationContext>
        </NavigationRouteContext>
      </NavigationContainerRefContext>
    </NavigationIndependentTree>
  );
}
