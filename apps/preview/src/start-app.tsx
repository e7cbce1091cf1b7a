import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { toNavigationState } from '@takeout/mobile/dev/initial-route';
import { skipOnboarding } from '@takeout/mobile/dev/skip-onboarding';
import { App } from '@takeout/mobile/src/shell/app';
import { FONT_FAMILY } from '@takeout/mobile/src/ui/theme/typography';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createBrowserServices } from './browser-services';
import { emulateFontScale } from './font-scale';
import { parsePreviewOptions } from './preview-options';

async function loadFont(assetId: number, weight: string): Promise<void> {
  const font = new FontFace(FONT_FAMILY, `url(${Asset.fromModule(assetId).uri})`, { weight });
  document.fonts.add(await font.load());
}

export async function startApp(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const [services] = await Promise.all([
    createBrowserServices(options),
    loadFont(NotoSansJP_400Regular, '400'),
    loadFont(NotoSansJP_700Bold, '700'),
  ]);
  if (options.onboarding === 'skip') await skipOnboarding(services.database);
  if (options.fontScale !== 1) emulateFontScale(options.fontScale);

  const navigationState = options.route ? toNavigationState(JSON.parse(options.route)) : undefined;
  registerRootComponent(() => <App services={services} initialNavigationState={navigationState} />);
}
