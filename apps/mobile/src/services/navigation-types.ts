import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingSummary } from '@takeout/domain/listing/listing';

/** What to do once the user has signed in. */
export type SignInIntent = { kind: 'favourite'; listing: ListingSummary } | { kind: 'operator' };

export type TabParamList = {
  Nearby: undefined;
  Map: undefined;
  Favourites: undefined;
  Account: undefined;
};

export type DinerParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ListingDetail: { listingId: string };
  EcoBoxPass: { listingId: string };
  PhotoViewer: { listingId: string; index: number };
  ReportListing: { listingId: string };
  PlaceSearch: undefined;
};

export type AccountParamList = {
  SignIn: { intent?: SignInIntent } | undefined;
  DisplayName: undefined;
  BlockedOperators: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export type OperatorParamList = {
  OperatorDashboard: undefined;
  ListingEditor: { listingId?: string } | undefined;
  TruckSchedule: { listingId: string };
  StopEditor: { listingId: string; stopId?: string; date?: string };
};

export type RootStackParamList = DinerParamList & AccountParamList & OperatorParamList;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
