import { accountStrings } from './strings/account';
import { commonStrings } from './strings/common';
import { ecoBoxPassStrings } from './strings/eco-box-pass';
import { errorsStrings } from './strings/errors';
import { favouritesStrings } from './strings/favourites';
import { filtersStrings } from './strings/filters';
import { listingStrings } from './strings/listing';
import { listingDetailStrings } from './strings/listing-detail';
import { listingEditorStrings } from './strings/listing-editor';
import { listingSectionsStrings } from './strings/listing-sections';
import { mapStrings } from './strings/map';
import { menuEditorStrings } from './strings/menu-editor';
import { nearbyStrings } from './strings/nearby';
import { offlineStrings } from './strings/offline';
import { onboardingStrings } from './strings/onboarding';
import { operatorStrings } from './strings/operator';
import { operatorDashboardStrings } from './strings/operator-dashboard';
import { placeSearchStrings } from './strings/place-search';
import { shellStrings } from './strings/shell';
import { signInStrings } from './strings/sign-in';
import { truckScheduleStrings } from './strings/truck-schedule';

export const STRINGS_BY_NAMESPACE = {
  account: accountStrings,
  common: commonStrings,
  'eco-box-pass': ecoBoxPassStrings,
  errors: errorsStrings,
  favourites: favouritesStrings,
  filters: filtersStrings,
  listing: listingStrings,
  'listing-detail': listingDetailStrings,
  'listing-editor': listingEditorStrings,
  'listing-sections': listingSectionsStrings,
  map: mapStrings,
  'menu-editor': menuEditorStrings,
  nearby: nearbyStrings,
  offline: offlineStrings,
  onboarding: onboardingStrings,
  operator: operatorStrings,
  'operator-dashboard': operatorDashboardStrings,
  'place-search': placeSearchStrings,
  shell: shellStrings,
  'sign-in': signInStrings,
  'truck-schedule': truckScheduleStrings,
};

type StringsByNamespace = typeof STRINGS_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof StringsByNamespace]: StringsByNamespace[Namespace]['en'] };
  }
}
