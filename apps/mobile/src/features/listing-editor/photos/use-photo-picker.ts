import { useState } from 'react';
import type { PickedImage } from '../../../services/image-picker';
import { useServices } from '../../../services/services-context';

interface PhotoPicker {
  pickPhotos: (maxCount: number) => Promise<void>;
  /** Why the last pick gave fewer images than the operator chose. */
  refusal: 'denied' | 'unreadable' | 'tooMany' | null;
}

export function usePhotoPicker(onPicked: (images: PickedImage[]) => void): PhotoPicker {
  const { imagePicker } = useServices();
  const [refusal, setRefusal] = useState<PhotoPicker['refusal']>(null);
  return {
    refusal,
    async pickPhotos(maxCount) {
      setRefusal(null);
      try {
        const result = await imagePicker.pickImages(maxCount);
        if (result.kind === 'denied') setRefusal('denied');
        if (result.kind !== 'picked') return;
        if (result.images.length > maxCount) setRefusal('tooMany');
        onPicked(result.images.slice(0, maxCount));
      } catch {
        setRefusal('unreadable');
      }
    },
  };
}
