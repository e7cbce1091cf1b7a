import { isApiError } from '@takeout/domain/api/api-error';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import type { RootScreenProps } from '../../services/navigation-types';
import { useSession } from '../../state/session/use-session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListItem } from '../../ui/list-item';
import { RowCard } from '../../ui/row-card';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { useAccountDeletion } from './use-account-deletion';

const DELETED_DATA = [
  { icon: 'favorite', key: 'favourites' },
  { icon: 'storefront', key: 'listings' },
  { icon: 'person', key: 'profile' },
] as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const { getErrorMessage } = useErrorMessages();
  const { user, isExpired } = useSession();
  const { deleteAccount, isDeleting, error } = useAccountDeletion();
  const header = <ScreenHeader title={t('deletion.title')} />;

  // The retry of a deletion whose response was lost cannot be told from a revoked session.
  if (isExpired) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          isInline
          illustration="lock"
          title={t('deletion.signedOutTitle')}
          message={t('deletion.signedOutMessage')}
          action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <Button
      variant="danger"
      label={t('deletion.action')}
      isBusy={isDeleting}
      onPress={deleteAccount}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {error && !isApiError(error, 'unauthorized') && (
        <Banner tone="error" message={getErrorMessage(error)} />
      )}
      <Text variant="heading">{t('deletion.heading')}</Text>
      <Text color="secondaryText">{t('deletion.message', { email: user?.email ?? '' })}</Text>
      <RowCard>
        {DELETED_DATA.map(({ icon, key }) => (
          <ListItem
            key={key}
            icon={icon}
            title={t(`deletion.${key}.title`)}
            subtitle={t(`deletion.${key}.subtitle`)}
          />
        ))}
      </RowCard>
    </ScrollScreen>
  );
}
