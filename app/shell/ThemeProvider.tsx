import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppearance } from '@/data/appearance';
import { THEMES } from '@/themes/palettes';
import { ThemeContext } from '@/themes/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    // The root view shows behind the keyboard and during a rotation.
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
