import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionLayout } from '../../../components/flow/SessionLayout';

export { CrashScreen as ErrorBoundary } from '../../../components/shell/CrashScreen';

export const unstable_settings = { anchor: 'index' };

export default function SessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionLayout sessionId={sessionId} />;
}
