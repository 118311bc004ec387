import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Settings } from '../../services/domain';
import { DialogProvider } from '../ui/DialogProvider';
import { ThemeContext } from '../ui/theme';
import { darkTheme, lightTheme } from '../ui/tokens';

interface ThemedRootProps {
  preference: Settings['theme'];
  children: ReactNode;
}

/** The providers that the design system needs. */
export function ThemedRoot({ preference, children }: ThemedRootProps): ReactElement {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
  useEffect(() => {
    // Pickers, text menus and the share sheet otherwise follow the system's theme. A browser cannot override it.
    if (Platform.OS !== 'web') Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style="light" />
            <DialogProvider>{children}</DialogProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
