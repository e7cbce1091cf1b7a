import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  /** Overrides the system's colour scheme. */
  theme?: Theme;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme ?? systemTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
