import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectKitScreen } from '../components/kit/ConnectKitScreen';

export default function ConnectRoute(): ReactElement {
  const { sessionId, origin } = useLocalSearchParams<{ sessionId?: string; origin?: string }>();
  return <ConnectKitScreen sessionId={sessionId} isAboveSession={origin === 'session'} />;
}
