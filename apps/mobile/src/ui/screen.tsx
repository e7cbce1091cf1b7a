import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme/theme-provider';

interface ScreenProps {
  /** The edges at which content stays inside the safe area. */
  edges?: readonly ('top' | 'bottom')[];
  /** The colour of the status bar's text. Defaults to the one that suits the theme. */
  statusBarStyle?: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  edges = ['top'],
  statusBarStyle,
  style,
  children,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const baseStyle = {
    flex: 1,
    backgroundColor: colors.background,
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };
  return (
    <View style={[baseStyle, style]}>
      <StatusBar style={statusBarStyle ?? (isDark ? 'light' : 'dark')} />
      {children}
    </View>
  );
}
