import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette, useThemeName } from '../theme/theme-context';
import { ToastPanel } from '../toasts/toast-panel';
import { useToastLifecycle } from '../toasts/use-toast-lifecycle';

export function RootNavigator(): ReactNode {
  const themeName = useThemeName();
  const { background } = usePalette();

  // The window background is visible during transitions and rotation.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={themeName === 'light' ? 'dark' : 'light'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: background },
        }}
      />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

function ToastHost(): ReactNode {
  useToastLifecycle();
  // The map screen places the toast beneath its own panels.
  return usePathname() !== '/' && <ToastPanel />;
}
