import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { TabParamList } from '../services/navigation-types';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { createStyles } from '../ui/theme/create-styles';
import { SPACING, TOUCH_TARGET } from '../ui/theme/tokens';

const TAB_ICONS = {
  Nearby: 'near_me',
  Map: 'map',
  Favourites: 'favorite',
  Account: 'person',
} as const;

/** Four labels have to fit side by side on a phone that is 320 points wide. */
const MAX_LABEL_SCALE = 1.25;

/** iOS has no trait for the "tab" role, and announces the buttons of a "tabbar" as tabs. */
const IS_IOS = Platform.OS === 'ios';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('shell');
  const styles = useStyles();

  return (
    <View
      accessibilityRole={IS_IOS ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Pressable
            key={route.key}
            role={IS_IOS ? 'button' : 'tab'}
            testID={`tab-${name}`}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? `${TAB_ICONS[name]}-fill` : TAB_ICONS[name]}
              size={26}
              color={color}
            />
            <Text
              variant="caption"
              color={color}
              isBold={isSelected}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET, paddingTop: SPACING.sm },
}));
