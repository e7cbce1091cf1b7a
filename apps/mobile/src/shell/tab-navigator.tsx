import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountScreen } from '../features/account/account-screen';
import { FavouritesScreen } from '../features/favourites/favourites-screen';
import { MapScreen } from '../features/map/map-screen';
import { NearbyScreen } from '../features/nearby/nearby-screen';
import { useSignInResumption } from '../features/sign-in/use-sign-in-resumption';
import type { TabParamList } from '../services/navigation-types';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useSignInResumption();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
