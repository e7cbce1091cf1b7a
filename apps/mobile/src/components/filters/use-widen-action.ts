import { useNavigation } from '@react-navigation/native';
import { getWiderRadiusKm } from '@takeout/domain/nearby/nearby-query';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../ui/button';
import { useFilters } from './use-filters';

/** Selects the next radius, or opens place search when the radius is already the widest. */
export function useWidenAction(): ButtonAction {
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const { filters, setRadius } = useFilters();
  const radiusKm = getWiderRadiusKm(filters.radiusKm);
  return radiusKm === null
    ? { label: t('searchAnotherPlace'), onPress: () => navigation.navigate('PlaceSearch') }
    : { label: t('widen', { radiusKm }), onPress: () => setRadius(radiusKm) };
}
