import { SHIBUYA } from '@takeout/domain/test/factories';
import { alert as showAlert, toast } from 'burnt';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Alert, Linking, Platform, Share } from 'react-native';
import { nativeAlerts } from '../../src/native/alerts';
import { nativeHaptics } from '../../src/native/haptics';
import { nativeLinking } from '../../src/native/linking';
import { nativeShare } from '../../src/native/share';
import { nativeToast } from '../../src/native/toast';

jest.mock('burnt', () => ({ alert: jest.fn(), toast: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));

beforeEach(() => jest.clearAllMocks());

describe('alerts', () => {
  const OPTIONS = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Keep' };
  const alert = jest.spyOn(Alert, 'alert');

  it.each([
    ['Delete', true],
    ['Keep', false],
  ])('resolves a press of "%s" to %s', async (label, expected) => {
    alert.mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

    expect(await nativeAlerts.confirm(OPTIONS)).toBe(expected);
  });

  it("resolves to false when Android's back action dismisses the dialog", async () => {
    alert.mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

    expect(await nativeAlerts.confirm(OPTIONS)).toBe(false);
  });
});

describe('toast', () => {
  it('puts the message in the title, the only text that Android shows', () => {
    nativeToast.show('Saved', 'success');

    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Saved', preset: 'done' }));
  });

  it.each(['The photo could not be uploaded', '写真をアップロードできませんでした'])(
    'shows "%s" in an alert, because an iOS toast would truncate it',
    (message) => {
      nativeToast.show(message, 'error');

      expect(showAlert).toHaveBeenCalledWith(expect.objectContaining({ title: message }));
    },
  );

  it('announces the message only where the OS does not', () => {
    nativeToast.show('Saved');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
      Platform.select({ ios: [['Saved']], android: [] }),
    );
  });
});

describe('haptics', () => {
  it('plays the light effect as a light impact', () => {
    jest.mocked(impactAsync).mockResolvedValue();

    nativeHaptics.play('light');

    expect(impactAsync).toHaveBeenCalledWith('light');
  });
});

describe('share', () => {
  it('sends the URL in the field that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    const url = 'https://takeout.example/l/1';

    await nativeShare.share({ title: 'Corner Bento', url });

    expect(share.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { message: 'Corner Bento', url },
        android: { message: `Corner Bento\n${url}` },
      }),
    );
  });
});

describe('linking', () => {
  it("opens walking directions in the platform's maps app", async () => {
    await nativeLinking.openDirections(SHIBUYA);

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=35.658,139.7016&dirflg=w',
        android:
          'https://www.google.com/maps/dir/?api=1&destination=35.658%2C139.7016&travelmode=walking',
      }),
    );
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(nativeLinking.openUrl('tel:0300000000')).rejects.toThrow('Unable to open URL');
  });

  it('reports a link that is opened while the app runs', () => {
    const listener = jest.fn();
    nativeLinking.subscribe(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'takeoutfinder://l/1' });

    expect(listener).toHaveBeenCalledWith('takeoutfinder://l/1');
  });
});
