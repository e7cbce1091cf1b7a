import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { Linking, Platform } from 'react-native';
import type { LinkingService } from '../services/interaction';

/** Each URL opens the maps app, or a web page if that app is not installed. */
function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`;
}

export const nativeLinking: LinkingService = {
  openUrl: (url) => Linking.openURL(url),
  openDirections: (destination) => Linking.openURL(getDirectionsUrl(destination)),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
