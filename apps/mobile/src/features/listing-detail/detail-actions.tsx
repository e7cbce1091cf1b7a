import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useListingLinks } from './use-listing-links';

interface DetailActionsProps {
  /** Null for a truck with no stop today, whose later stops each have their own button. */
  position: Coordinates | null;
  phone: string | null;
}

export function DetailActions({ position, phone }: DetailActionsProps): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { openDirections, callPhone } = useListingLinks();
  if (position === null && phone === null) return null;
  return (
    <ButtonRow>
      {position && (
        <Button
          label={t('directions')}
          icon="directions-fill"
          onPress={() => openDirections(position)}
        />
      )}
      {phone !== null && (
        <Button
          label={t('call')}
          icon="call-fill"
          variant="secondary"
          onPress={() => callPhone(phone)}
        />
      )}
    </ButtonRow>
  );
}
