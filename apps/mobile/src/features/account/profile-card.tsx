import { useNavigation } from '@react-navigation/native';
import type { User } from '@takeout/domain/account/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { ListItem } from '../../ui/list-item';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const avatar = (
    <View style={styles.avatar}>
      <Illustration name="riceBall" size={36} />
    </View>
  );
  return (
    <Card isPadded={false}>
      <ListItem
        leading={!isNarrow && avatar}
        title={user.displayName || t('displayName.unset')}
        subtitle={user.email}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { padding: SPACING.md, borderRadius: RADII.pill, backgroundColor: colors.accentTint },
}));
