import { execFileSync } from 'node:child_process';

export const RELEASE_SETTINGS = {
  APP_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.takeout.example',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
};

/** Runs the Expo CLI as a production build does and returns its output. Throws if it fails. */
export function runExpo(args: string[], settings: Partial<typeof RELEASE_SETTINGS> = {}): string {
  return execFileSync('npm', ['exec', '--', 'expo', ...args], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...RELEASE_SETTINGS,
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
