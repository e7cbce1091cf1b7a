import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { runExpo } from './run-expo';

export interface NativeConfig {
  config: ExpoConfig;
  infoPlist: InfoPlist;
  manifest: AndroidManifest['manifest'];
}

/** Returns the native configuration after every config plugin has run. */
export function introspectNativeConfig(): NativeConfig {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}
