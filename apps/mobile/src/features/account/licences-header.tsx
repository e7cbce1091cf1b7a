import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useOpenUrl } from '../../state/use-open-page';
import { LinkItem } from '../../ui/link-item';
import { RowCard } from '../../ui/row-card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { DATA_SOURCES } from './data-sources';

/** The data attribution, and the title of the package list that follows it. */
export function LicencesHeader(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'licences' });
  const locale = useLocale();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.header}>
      <Section title={t('dataTitle')}>
        <RowCard>
          {DATA_SOURCES.map(({ use, credit, licence, url }) => (
            <LinkItem
              key={url}
              title={use[locale]}
              subtitle={`${credit}\n${licence}`}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowCard>
      </Section>
      <Text variant="section">{t('softwareTitle')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xl, paddingVertical: SPACING.sm } });
