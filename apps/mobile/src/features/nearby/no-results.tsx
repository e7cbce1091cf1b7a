import { getWiderRadiusKm } from '@takeout/domain/nearby/nearby-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../../components/filters/use-filters';
import { useWidenAction } from '../../components/filters/use-widen-action';
import { countActiveFilters } from '../../state/filters';
import { useOpenDashboard } from '../../state/operator/use-open-dashboard';
import type { ButtonAction } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NoResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation(['nearby', 'filters']);
  const { filters, resetFilters } = useFilters();
  const widenAction = useWidenAction();
  const { radiusKm } = filters;
  const openDashboard = useOpenDashboard();

  function getMessageAndActions(): { message: string; secondaryActions?: ButtonAction[] } {
    if (countActiveFilters(filters) > 0) {
      return {
        message: t('empty.filteredMessage'),
        secondaryActions: [{ label: t('filters:clear'), onPress: resetFilters }],
      };
    }
    if (searchText !== '') return { message: t('empty.searchMessage') };
    return {
      message: t(
        getWiderRadiusKm(radiusKm) === null ? 'empty.widestMessage' : 'empty.widenMessage',
      ),
      secondaryActions: [{ label: t('listYourShop'), onPress: openDashboard }],
    };
  }

  return (
    <EmptyState
      isInline
      illustration="search"
      title={
        searchText === ''
          ? t('empty.title', { radiusKm })
          : t('empty.searchTitle', { radiusKm, searchText })
      }
      action={widenAction}
      {...getMessageAndActions()}
    />
  );
}
