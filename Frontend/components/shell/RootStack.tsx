import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../ui/theme';

export function RootStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="index" />
      {/* The iOS back swipe covers the whole screen, and would compete with turning the shaft or orbiting. */}
      <Stack.Screen name="alignment/[sessionId]" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
