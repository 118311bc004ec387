import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { CorrectScreen } from '../correct/CorrectScreen';
import { ManualMeasureScreen } from '../dials/ManualMeasureScreen';
import { DistancesScreen } from '../distances/DistancesScreen';
import { MeasureScreen } from '../measure/MeasureScreen';
import { ResultsScreen } from '../results/ResultsScreen';
import { SetupScreen } from './SetupScreen';

/** The saved state selects the screen, so no link, reload or back action can show a step out of order. */
export function CurrentStepScreen(): ReactElement | null {
  const { session } = useSession();
  const measurement = session.measurements.at(-1);
  if (session.state === 'setup') return <SetupScreen />;
  if (session.state === 'results' && measurement) return <ResultsScreen measurement={measurement} />;
  if (session.state === 'correcting' && measurement) return <CorrectScreen measurement={measurement} />;
  if (session.state === 'distances' || !session.distances) return <DistancesScreen />;
  if (session.distances.instrument === 'laser') return <MeasureScreen distances={session.distances} />;
  return <ManualMeasureScreen distances={session.distances} />;
}
