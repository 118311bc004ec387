import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

import { useTheme } from '../ui/theme';

/** Android's own limit between phones and tablets, in dp. */
const MIN_ROTATING_SCREEN_SIDE = 600;

/**
 * A phone stays upright, because in landscape the header and footer leave no room for the values or the keyboard.
 * The app config's `orientation` would also lock Android tablets and full-screen video.
 */
function useOrientation(): 'portrait_up' | 'default' {
  // Unfolding a phone changes its screen along with the window.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_ROTATING_SCREEN_SIDE ? 'portrait_up' : 'default';
}

export function RootStack(): ReactElement {
  const { isDark, colors } = useTheme();
  const orientation = useOrientation();
  // Every stack paints this background behind its screens, which shows during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, orientation }}>
        <Stack.Screen name="index" />
        {/* The iOS back swipe covers the whole screen, and would compete with turning the shaft or orbiting. */}
        <Stack.Screen name="alignment" options={{ gestureEnabled: false }} />
        <Stack.Screen name="videos/[videoId]" options={{ orientation: 'default' }} />
      </Stack>
    </ThemeProvider>
  );
}
