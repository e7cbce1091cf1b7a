import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

const TONES = {
  draft: 'warning',
  published: 'open',
  hidden: 'neutral',
  suspended: 'error',
} as const;

export function ListingStatusBadge({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('operator');
  const status = listing.isSuspended ? 'suspended' : listing.status;
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
