import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BlockedOperatorsScreen } from '../features/account/blocked-operators-screen';
import { DeleteAccountScreen } from '../features/account/delete-account-screen';
import { DisplayNameScreen } from '../features/account/display-name-screen';
import { LicencesScreen } from '../features/account/licences-screen';
import { EcoBoxPassScreen } from '../features/eco-box-pass/eco-box-pass-screen';
import { ListingDetailScreen } from '../features/listing-detail/listing-detail-screen';
import { PhotoViewerScreen } from '../features/listing-detail/photo-viewer-screen';
import { ReportListingScreen } from '../features/listing-detail/report-listing-screen';
import { ListingEditorScreen } from '../features/listing-editor/listing-editor-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { OperatorDashboardScreen } from '../features/operator-dashboard/operator-dashboard-screen';
import { PlaceSearchScreen } from '../features/place-search/place-search-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { StopEditorScreen } from '../features/truck-schedule/stop-editor-screen';
import { TruckScheduleScreen } from '../features/truck-schedule/truck-schedule-screen';
import type { RootStackParamList } from '../services/navigation-types';
import { useOnboarding } from '../state/location/onboarding';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { isComplete: isOnboarded } = useOnboarding();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="ReportListing" component={ReportListingScreen} />
      <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="BlockedOperators" component={BlockedOperatorsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="OperatorDashboard" component={OperatorDashboardScreen} />
      <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
      <Stack.Screen name="TruckSchedule" component={TruckScheduleScreen} />
      <Stack.Screen name="StopEditor" component={StopEditorScreen} />
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="EcoBoxPass" component={EcoBoxPassScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
