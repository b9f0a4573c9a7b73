import type {
  NavigationAction,
  ParamListBase,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

/** Screens that stay in the left column while what they open shows on the right. */
const LIST_SCREENS = [
  'Home',
  'Search',
  'RailBoard',
  'BusRoute',
  'BusStop',
  'BikeBoard',
  'StationPairs',
  'Plan',
  'Favorites',
  'History',
  'More',
];
const STACK_CHANGING_ACTIONS = ['NAVIGATE', 'PUSH', 'REPLACE', 'GO_BACK'];

/** The index of the left column's screen in a stack, or -1 if the top screen fills the window. */
export function findListIndex(screenNames: string[]): number {
  const topIndex = screenNames.length - 1;
  const isList = screenNames.map((name) => LIST_SCREENS.includes(name));
  const parentIndex = isList.slice(0, topIndex).lastIndexOf(true);
  // Search starts a new selection, so it never shows as another screen's detail.
  if (parentIndex === -1 || screenNames[topIndex] === 'Search') {
    return isList[topIndex] ? topIndex : -1;
  }
  return parentIndex;
}

/** Removes the routes above the action's source, so that a list replaces its open detail. */
export function truncateToSource(state: StackState, action: NavigationAction): StackState {
  const index = state.routes.findIndex((route) => route.key === action.source);
  if (index === -1 || index === state.index || !STACK_CHANGING_ACTIONS.includes(action.type)) {
    return state;
  }
  return { ...state, index, routes: state.routes.slice(0, index + 1) };
}
