import type { InitialState } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from '../src/services/navigation-types';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** The name of a tab, or a route of the root stack. */
export type InitialRoute = keyof TabParamList | StackRoute;

/** A stack route opens on top of the tabs, so that going back works. */
export function toNavigationState(route: InitialRoute): InitialState {
  return typeof route === 'string'
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name: route }] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}
