import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

export function GuestCard({ isExpired }: { isExpired: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="section">{t(isExpired ? 'expiredTitle' : 'guestTitle')}</Text>
          <Text color="secondaryText">{t(isExpired ? 'expiredMessage' : 'guestMessage')}</Text>
        </View>
        {!isNarrow && <Illustration name={isExpired ? 'lock' : 'bento'} size={72} />}
      </View>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
