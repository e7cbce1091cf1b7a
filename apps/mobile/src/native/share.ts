import { Platform, Share } from 'react-native';
import type { ShareService } from '../services/interaction';

export const nativeShare: ShareService = {
  async share({ title, url }) {
    // Android ignores `url`, and iOS builds its link preview from it.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
};
