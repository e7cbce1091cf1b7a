import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Illustration, type IllustrationName } from '../../ui/illustration';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

const CORNER_DISHES: { name: IllustrationName; style: ViewStyle }[] = [
  { name: 'ramen', style: { top: '8%', left: '8%', transform: [{ rotate: '-10deg' }] } },
  { name: 'sushi', style: { top: '10%', right: '7%', transform: [{ rotate: '10deg' }] } },
  { name: 'curry', style: { bottom: '8%', left: '7%', transform: [{ rotate: '6deg' }] } },
  { name: 'riceBall', style: { bottom: '8%', right: '8%', transform: [{ rotate: '-8deg' }] } },
];

export function OnboardingHero(): ReactNode {
  const styles = useStyles();
  const size = useIsNarrow() ? 96 : 164;
  return (
    <View style={[styles.hero, { minHeight: size * 1.45 }]}>
      <Illustration name="bento" size={size} />
      {CORNER_DISHES.map(({ name, style }) => (
        <View key={name} style={[styles.dish, style]}>
          <Illustration name={name} size={size * 0.43} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xl,
    backgroundColor: colors.accentTint,
  },
  dish: { position: 'absolute' },
}));
