import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The router tells two sessions apart only when `[sessionId]` is a whole route name, which this layout makes it. */
export default function AlignmentRoutes(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, gestureEnabled: false }} />;
}
