import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOnboarding } from '../../state/location/onboarding';
import { useLocationActions } from '../../state/location/use-location-actions';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListItem } from '../../ui/list-item';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { OnboardingHero } from './onboarding-hero';

const TOPICS = [
  { key: 'nearest', icon: 'near_me-fill', color: 'accent' },
  { key: 'ecoBox', icon: 'nest_eco_leaf-fill', color: 'eco' },
  { key: 'location', icon: 'location_on-fill', color: 'secondaryText' },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { requestPermission } = useLocationActions();
  const { completeOnboarding } = useOnboarding();
  const isNarrow = useIsNarrow();
  const [isPrompting, setIsPrompting] = useState(false);

  /** Either answer leads to Nearby, which offers place search after a denial. */
  function handleContinue(): void {
    setIsPrompting(true);
    void requestPermission().finally(completeOnboarding);
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OnboardingHero />
        <View style={styles.text}>
          <Text variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
            {t('title')}
          </Text>
          {TOPICS.map(({ key, icon, color }) => (
            <ListItem
              key={key}
              leading={<Icon name={icon} size={28} color={color} />}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.description`)}
            />
          ))}
        </View>
      </ScrollView>
      <Button
        label={t('continue')}
        isBusy={isPrompting}
        onPress={handleContinue}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  text: { paddingHorizontal: SPACING.sm },
  title: { marginBottom: SPACING.sm },
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
