import { useNavigation } from '@react-navigation/native';
import { getWiderRadiusKm } from '@takeout/domain/nearby/nearby-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../../components/filters/use-filters';
import { countActiveFilters } from '../../state/filters';
import type { ButtonAction } from '../../ui/button';
import { NoticeCard } from './notice-card';

export function EmptyNotice({ isSearchedArea }: { isSearchedArea: boolean }): ReactNode {
  const { t } = useTranslation(['map', 'filters']);
  const navigation = useNavigation();
  const { filters, setRadius, resetFilters } = useFilters();
  const hasFilters = countActiveFilters(filters) > 0;

  function getAction(): ButtonAction {
    const radiusKm = isSearchedArea ? null : getWiderRadiusKm(filters.radiusKm);
    return radiusKm === null
      ? { label: t('searchAnotherPlace'), onPress: () => navigation.navigate('PlaceSearch') }
      : { label: t('widenRadius', { radiusKm }), onPress: () => setRadius(radiusKm) };
  }

  return (
    <NoticeCard
      illustration="search"
      title={isSearchedArea ? t('emptyArea') : t('emptyRadius', { radiusKm: filters.radiusKm })}
      message={t(hasFilters ? 'emptyFilterHint' : 'emptyHint')}
      action={getAction()}
      secondaryAction={
        hasFilters ? { label: t('filters:clear'), onPress: resetFilters } : undefined
      }
    />
  );
}
