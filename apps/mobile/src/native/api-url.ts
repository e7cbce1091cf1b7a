import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

/**
 * Returns the origin of `configuredUrl`. Without one, a development build uses the computer that
 * runs Metro, so that a phone on the same network connects.
 */
export function getApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return new URL(configuredUrl.trim()).origin;

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost)
    throw new Error('EXPO_PUBLIC_API_URL must be set in a build that runs without Metro');
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
