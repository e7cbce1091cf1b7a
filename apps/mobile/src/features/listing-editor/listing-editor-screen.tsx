import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnListingLoader } from '../../components/operator/own-listing-loader';
import { OwnListingsLoader } from '../../components/operator/own-listings-loader';
import type { RootScreenProps } from '../../services/navigation-types';
import { BasicsScreen } from './basics/basics-screen';
import { NewListingScreen } from './basics/new-listing-screen';
import { ClosuresScreen } from './closures/closures-screen';
import { EditedListingContext } from './edited-listing';
import type { EditorParamList } from './editor-navigation';
import { HoursScreen } from './hours/hours-screen';
import { LocationScreen } from './location/location-screen';
import { MenuItemScreen } from './menu/menu-item-screen';
import { MenuOrderScreen } from './menu/menu-order-screen';
import { MenuPasteScreen } from './menu/menu-paste-screen';
import { MenuScreen } from './menu/menu-screen';
import { OverviewScreen } from './overview/overview-screen';

const Stack = createNativeStackNavigator<EditorParamList>();

/** A short first step creates the draft. The overview then leads to one small screen per section. */
export function ListingEditorScreen({ route }: RootScreenProps<'ListingEditor'>): ReactNode {
  const { t } = useTranslation('listing-editor');
  const listingId = route.params?.listingId;
  if (listingId === undefined) {
    return (
      <OwnListingsLoader title={t('newListing.title')}>
        {(listings) => <NewListingScreen ownListings={listings} />}
      </OwnListingsLoader>
    );
  }
  return (
    <OwnListingLoader listingId={listingId} title={t('title')}>
      {(listing) => (
        <EditedListingContext value={listing}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="Basics" component={BasicsScreen} />
            <Stack.Screen name="Location" component={LocationScreen} />
            <Stack.Screen name="Hours" component={HoursScreen} />
            <Stack.Screen name="Closures" component={ClosuresScreen} />
            <Stack.Screen name="Menu" component={MenuScreen} />
            <Stack.Screen name="MenuItem" component={MenuItemScreen} />
            <Stack.Screen name="MenuPaste" component={MenuPasteScreen} />
            <Stack.Screen name="MenuOrder" component={MenuOrderScreen} />
          </Stack.Navigator>
        </EditedListingContext>
      )}
    </OwnListingLoader>
  );
}
