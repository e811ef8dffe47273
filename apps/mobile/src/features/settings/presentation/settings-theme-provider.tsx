import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/core/theme/theme-context';

import { useSetting } from './settings-context';

export function SettingsThemeProvider({
  children,
}: PropsWithChildren): ReactNode {
  const theme = useSetting('theme');
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeContext value={theme === 'system' ? systemTheme : theme}>
      {children}
    </ThemeContext>
  );
}
