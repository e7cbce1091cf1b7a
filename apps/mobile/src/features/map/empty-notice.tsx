import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../../components/filters/use-filters';
import { useWidenAction } from '../../components/filters/use-widen-action';
import { countActiveFilters } from '../../state/filters';
import { NoticeCard } from './notice-card';

export function EmptyNotice({ isSearchedArea }: { isSearchedArea: boolean }): ReactNode {
  const { t } = useTranslation(['map', 'nearby', 'filters']);
  const navigation = useNavigation();
  const { filters, resetFilters } = useFilters();
  const widenAction = useWidenAction();
  const hasFilters = countActiveFilters(filters) > 0;
  const searchAction = {
    label: t('nearby:searchAnotherPlace'),
    onPress: () => navigation.navigate('PlaceSearch'),
  };
  return (
    <NoticeCard
      illustration="search"
      title={
        isSearchedArea ? t('emptyArea') : t('nearby:empty.title', { radiusKm: filters.radiusKm })
      }
      message={t(hasFilters ? 'nearby:empty.filteredMessage' : 'emptyHint')}
      action={isSearchedArea ? searchAction : widenAction}
      secondaryAction={
        hasFilters ? { label: t('filters:clear'), onPress: resetFilters } : undefined
      }
    />
  );
}
