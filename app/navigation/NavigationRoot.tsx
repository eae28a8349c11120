import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackParams } from '@/navigation/params';
import { useTheme } from '@/themes/ThemeContext';

interface NavigationRootProps {
  linking: LinkingOptions<StackParams>;
  children: ReactNode;
}

export function NavigationRoot({ linking, children }: NavigationRootProps): ReactNode {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
