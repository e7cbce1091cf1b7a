import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootStackParamList } from '../services/navigation-types';
import { useServices } from '../services/services-context';
import { parseListingLink } from './deep-link';

/**
 * Opens the listing that a link names, on top of whatever the user was doing. The link waits until
 * `canOpen`; the `linking` prop of React Navigation would open it over the onboarding screen.
 */
export function useDeepLinks(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  canOpen: boolean,
): void {
  const { linking } = useServices();
  // Each link is a new object, so that the same link opens again.
  const [link, setLink] = useState<{ listingId: string } | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const listingId = url && parseListingLink(url);
      if (listingId) setLink({ listingId });
    }
    void linking.getInitialUrl().then(receiveUrl);
    return linking.subscribe(receiveUrl);
  }, [linking]);

  useEffect(() => {
    if (link && canOpen) navigationRef.dispatch(StackActions.push('ListingDetail', link));
  }, [link, canOpen, navigationRef]);
}
