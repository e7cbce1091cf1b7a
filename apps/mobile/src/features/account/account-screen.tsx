import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOpenDashboard } from '../../state/operator/use-open-dashboard';
import { useSession } from '../../state/session/use-session';
import { useOpenPage } from '../../state/use-open-page';
import { LinkItem } from '../../ui/link-item';
import { ListItem } from '../../ui/list-item';
import { RowCard } from '../../ui/row-card';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { SPACING } from '../../ui/theme/tokens';
import { GuestCard } from './guest-card';
import { LanguageItem } from './language-item';
import { ProfileCard } from './profile-card';
import { useSignOut } from './use-sign-out';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user, isExpired } = useSession();
  const signOut = useSignOut();
  const openPage = useOpenPage();
  const openDashboard = useOpenDashboard();

  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      <ScrollView contentContainerStyle={styles.content}>
        {user ? <ProfileCard user={user} /> : <GuestCard isExpired={isExpired} />}
        <RowCard>
          <ListItem
            icon="storefront"
            title={t('myListings')}
            subtitle={t(user?.role === 'operator' ? 'myListingsOperatorHint' : 'myListingsHint')}
            onPress={openDashboard}
          />
          <LanguageItem />
          <ListItem
            icon="block"
            title={t('blocked.title')}
            onPress={() => navigation.navigate('BlockedOperators')}
          />
        </RowCard>
        <RowCard>
          <LinkItem icon="help" title={t('support')} onPress={() => openPage('/support')} />
          <LinkItem icon="description" title={t('terms')} onPress={() => openPage('/terms')} />
          <LinkItem icon="shield" title={t('privacy')} onPress={() => openPage('/privacy')} />
          <ListItem
            icon="info"
            title={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </RowCard>
        {(user || isExpired) && (
          <RowCard>
            <ListItem
              icon="logout"
              title={t(user ? 'signOut.action' : 'signOut.clearAction')}
              hasChevron={false}
              onPress={signOut}
            />
            {user && (
              <ListItem
                icon="delete"
                color="error"
                title={t('deletion.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </RowCard>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});
