import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { SPACING, TOUCH_TARGET } from './theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from './theme/typography';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,

  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      {/* Mirrors the trailing width, which centres the title until the title needs the room. */}
      <View style={[styles.leading, { width: trailingWidth }]}>
        <IconButton icon="arrow_back" label={t('back')} onPress={navigation.goBack} />
      </View>
      {title !== undefined && (
        <Text
          variant="name"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        style={styles.trailing}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  leading: { flexShrink: 1000, minWidth: TOUCH_TARGET },
  trailing: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: { flexShrink: 1 },
});
