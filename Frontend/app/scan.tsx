import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScanScreen } from '../components/qr/ScanScreen';

export default function ScanRoute(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return <ScanScreen startsAlignment={intent === 'align'} />;
}
