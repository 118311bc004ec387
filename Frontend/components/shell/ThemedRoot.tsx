import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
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
