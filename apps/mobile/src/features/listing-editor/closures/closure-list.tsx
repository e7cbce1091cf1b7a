import type { ClosureRange } from '@takeout/domain/hours/closures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/icon-button';
import { ListItem } from '../../../ui/list-item';
import { RowCard } from '../../../ui/row-card';
import { useUpcomingClosures } from './use-upcoming-closures';

interface ClosureListProps {
  isDisabled: boolean;
  onRemove: (range: ClosureRange) => void;
}

export function ClosureList({ isDisabled, onRemove }: ClosureListProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const closures = useUpcomingClosures();
  if (closures.length === 0) return null;
  return (
    <RowCard label={t('closures.upcoming')}>
      {closures.map(({ range, label }) => (
        <ListItem
          key={range.date}
          icon="event_busy"
          title={label}
          trailing={
            <IconButton
              icon="delete"
              color="secondaryText"
              label={t('removeNamed', { name: label })}
              isDisabled={isDisabled}
              onPress={() => onRemove(range)}
            />
          }
        />
      ))}
    </RowCard>
  );
}
