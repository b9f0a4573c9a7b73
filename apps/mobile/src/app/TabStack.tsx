import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ColumnFocus } from './ColumnFocus';
import { truncateToSource } from './columnRules';
import { SCREENS, type Tab } from './routes';
import { StackLayout } from './StackLayout';

const Stack = createNativeStackNavigator();

const STACK_PROPS = {
  screenOptions: { headerShown: false },
  layout: (props) => <StackLayout {...props} />,
  screenLayout: ({ children }) => <ColumnFocus>{children}</ColumnFocus>,
  UNSTABLE_router: (router) => ({
    getStateForAction: (state, action, options) =>
      router.getStateForAction(truncateToSource(state, action), action, options),
  }),
} satisfies Partial<NativeStackNavigatorProps>;

export function TabStack({ tab }: { tab: Tab }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab.rootScreen} {...STACK_PROPS}>
      {SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
