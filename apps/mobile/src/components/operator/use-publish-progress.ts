import type { ListingDetail } from '@takeout/domain/listing/listing';
import { getMissingRequirements } from '@takeout/domain/listing/publishing';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../state/now';

/** Returns "2 steps left to publish", or "Ready to publish". */
export function usePublishProgress(listing: ListingDetail): string {
  const { t } = useTranslation('operator');
  const count = getMissingRequirements(listing, useNow()).length;
  return count === 0 ? t('readyToPublish') : t('stepsLeft', { count });
}
