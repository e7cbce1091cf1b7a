import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';

interface PhotoCounterProps {
  pageIndex: number;
  photoCount: number;
}

export function PhotoCounter({ pageIndex, photoCount }: PhotoCounterProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text
        variant="meta"
        color="onScrim"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >{`${pageIndex + 1} / ${photoCount}`}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
