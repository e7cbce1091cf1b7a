import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/offline-banner';
import { useSession } from '../../state/session/use-session';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { SPACING } from '../../ui/theme/tokens';
import { FavouriteList } from './favourite-list';
import { FavouritesPlaceholder } from './favourites-placeholder';
import { useFavourites } from './use-favourites';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const { isExpired } = useSession();
  const { entries, syncResult, refresh } = useFavourites();

  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      {entries.length === 0 ? (
        <FavouritesPlaceholder syncResult={syncResult} onRetry={refresh} />
      ) : (
        <>
          {isExpired && (
            <Banner
              icon="lock"
              message={t('sessionExpired')}
              action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
              style={styles.banner}
            />
          )}
          <OfflineBanner hasRefreshFailed={syncResult === 'failed'} onRetry={refresh} />
          <FavouriteList entries={entries} onRefresh={refresh} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
