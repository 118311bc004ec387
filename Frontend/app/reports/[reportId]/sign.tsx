import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignatureScreen } from '../../../components/report/SignatureScreen';

export default function SignatureRoute(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  return <SignatureScreen reportId={reportId} />;
}
