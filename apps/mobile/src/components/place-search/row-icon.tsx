import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { createStyles } from '../../ui/theme/create-styles';
import { useTheme } from '../../ui/theme/theme-provider';
import { RADII } from '../../ui/theme/tokens';

interface RowIconProps {
  name: IconName;
  isAccented?: boolean;
  isBusy?: boolean;
}

export function RowIcon({ name, isAccented = false, isBusy = false }: RowIconProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isAccented ? 'accent' : 'secondaryText';
  return (
    <View style={[styles.circle, isAccented && styles.accented]}>
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={name} size={22} color={color} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  accented: { backgroundColor: colors.accentTint },
}));
