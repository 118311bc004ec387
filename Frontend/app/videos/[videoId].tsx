import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VideoScreen } from '../../components/videos/VideoScreen';

export default function VideoRoute(): ReactElement {
  const { videoId, step } = useLocalSearchParams<{ videoId: string; step?: string }>();
  return <VideoScreen videoId={videoId} stepId={step} />;
}
