import { AppState } from 'react-native';
import type { AppStateService } from '../services/device';

export const nativeAppState: AppStateService = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS passes through "inactive" for system prompts and Control Centre.
      if (state === 'inactive') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
