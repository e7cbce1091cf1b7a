import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListingFallbackScreen } from '../../components/listing-fallback-screen';
import { useLocale } from '../../i18n/use-locale';
import type { RootScreenProps } from '../../services/navigation-types';
import { useListingDetail } from '../../state/listings/use-listing-detail';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ThemeProvider } from '../../ui/theme/theme-provider';
import { LIGHT_THEME } from '../../ui/theme/themes';
import { SPACING } from '../../ui/theme/tokens';
import { PassTicket } from './pass-ticket';

export function EcoBoxPassScreen({ route, navigation }: RootScreenProps<'EcoBoxPass'>): ReactNode {
  const { t } = useTranslation(['eco-box-pass', 'common']);
  const locale = useLocale();
  const { listing, status, refresh } = useListingDetail(route.params.listingId);

  if (!listing) return <ListingFallbackScreen status={status} refresh={refresh} />;
  if (!listing.ecoBox) {
    return (
      <Screen edges={['top', 'bottom']}>
        <EmptyState
          illustration="leaf"
          title={t('withdrawn.title')}
          message={t('withdrawn.message')}
          action={{ label: t('common:close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  // The pass ignores dark mode, so that it looks the same to staff on every phone.
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <Screen edges={['top', 'bottom']} statusBarStyle="light" style={styles.screen}>
        <View style={styles.bar}>
          <IconButton
            icon="close"
            label={t('common:close')}
            variant="overlay"
            onPress={navigation.goBack}
          />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <PassTicket listing={listing} />
          <View style={styles.caption}>
            <Text variant="heading" color="onEco" align="center">
              {t('declaration', { lng: 'ja' })}
            </Text>
            {locale !== 'ja' && (
              <Text color="onEco" isBold align="center">
                {t('declaration')}
              </Text>
            )}
            <Text variant="meta" color="onEco" align="center">
              {t('instruction')}
            </Text>
          </View>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: LIGHT_THEME.colors.eco },
  bar: { alignItems: 'flex-end', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  caption: { gap: SPACING.xs },
});
