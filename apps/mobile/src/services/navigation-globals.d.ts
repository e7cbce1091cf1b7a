import type { AccountParamList, DinerParamList, OperatorParamList } from './navigation-types';

// Gives `useNavigation()` the routes of the root stack.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends DinerParamList, AccountParamList, OperatorParamList {}
  }
}
