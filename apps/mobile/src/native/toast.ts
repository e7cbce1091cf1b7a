import { alert, toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../services/interaction';

const DURATION_SECONDS = 3;
const TOAST_PRESETS = { success: 'done', error: 'error', info: 'none' } as const;
/** The native alert rejects the preset "none", although burnt's types allow it. */
const ALERT_PRESETS = { ...TOAST_PRESETS, info: 'done' } as const;

/** What fits on the one line of an iOS toast, which is at most 260 points wide. */
const MAX_TOAST_COLUMNS = 28;

/** A Japanese character is about twice as wide as a Latin one. */
function countColumns(text: string): number {
  return text.replace(/[\u3000-\uffff]/g, '  ').length;
}

export const nativeToast: Toast = {
  show(message, kind = 'info') {
    const options = { title: message, duration: DURATION_SECONDS };
    // burnt's alert wraps its text and also closes by itself. On Android, both are plain toasts.
    if (countColumns(message) > MAX_TOAST_COLUMNS) {
      alert({ ...options, preset: ALERT_PRESETS[kind] });
    } else {
      toast({ ...options, preset: TOAST_PRESETS[kind] });
    }
    // TalkBack reads Android's own toast; VoiceOver does not read the view that burnt draws.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
