import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, the screen closes only if `confirmLeaving` resolves to true. */
export function useLeaveGuard(isActive: boolean, confirmLeaving: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });
}
