import { StackActions, useNavigation } from '@react-navigation/native';
import type { Session } from '@takeout/domain/account/sign-in';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { SignInIntent } from '../../services/navigation-types';
import { useServices } from '../../services/services-context';
import { useFavouriteActions } from '../../state/favourites/use-favourite-actions';
import { saveSessionAtom } from '../../state/session/session-atoms';

/** Starts the session, does what the user signed in for, and closes the sheet. */
export function useSignInCompletion(intent: SignInIntent | undefined): (session: Session) => void {
  const { t } = useTranslation('sign-in');
  const { toast } = useServices();
  const navigation = useNavigation();
  const saveSession = useSetAtom(saveSessionAtom);
  const { addFavourite } = useFavouriteActions();

  return (session) => {
    saveSession(session);
    if (intent?.kind === 'favourite') addFavourite(intent.listing);
    else toast.show(t('signedIn'), 'success');

    if (intent?.kind === 'operator') navigation.dispatch(StackActions.popTo('OperatorDashboard'));
    else navigation.goBack();
  };
}
