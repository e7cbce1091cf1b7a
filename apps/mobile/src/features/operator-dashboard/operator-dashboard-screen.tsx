import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnListingsLoader } from '../../components/operator/own-listings-loader';
import { Dashboard } from './dashboard';

export function OperatorDashboardScreen(): ReactNode {
  const { t } = useTranslation('operator-dashboard');
  return (
    <OwnListingsLoader title={t('title')}>
      {(listings) => <Dashboard listings={listings} />}
    </OwnListingsLoader>
  );
}
