import { getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import type { ListingType } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n/use-locale';
import { Badge } from '../ui/badge';

export function ListingTypeBadge({ type }: { type: ListingType }): ReactNode {
  const label = getListingTypeLabel(type, useLocale());
  if (type === 'shop') return <Badge label={label} icon="storefront-fill" />;
  return <Badge label={label} icon="local_shipping-fill" tone="strong" />;
}

export function EcoBoxBadge(): ReactNode {
  const { t } = useTranslation('listing');
  return <Badge label={t('ecoBox')} icon="nest_eco_leaf-fill" tone="eco" />;
}
