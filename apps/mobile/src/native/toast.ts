import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../services/interaction';

const DURATION_SECONDS = 3;
const PRESETS = { success: 'done', error: 'error', info: 'none' } as const;

export const nativeToast: Toast = {
  show(message, kind = 'info') {
    toast({ title: message, preset: PRESETS[kind], duration: DURATION_SECONDS, haptic: 'none' });
    // TalkBack reads Android's own toast; VoiceOver does not read the view that burnt draws.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
