import { useNavigation } from '@react-navigation/native';
import { useSession } from '../session/use-session';

/** Returns a function that opens the operator dashboard, through sign-in for a guest. */
export function useOpenDashboard(): () => void {
  const navigation = useNavigation();
  const { user } = useSession();
  return () => {
    if (user) navigation.navigate('OperatorDashboard');
    else navigation.navigate('SignIn', { intent: { kind: 'operator' } });
  };
}
