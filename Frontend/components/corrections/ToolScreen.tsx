import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { usePresentPlanRequest } from '../../hooks/useCorrectionPlan';
import { useSession } from '../../hooks/useSession';
import type { PlanRequest } from '../../services/alignment';
import { toolsText } from '../../services/i18n/corrections';
import { Screen, type ScreenProps } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** The frame of an optional tool, which opens above a step of the job. */
export function ToolScreen(props: ScreenProps): ReactElement {
  const { session, machine } = useSession();
  return <Screen subtitle={machine.name} isDemoRecord={session.demo} {...props} />;
}

/** Renders a tool that works from a result, or says why it cannot open. */
export function MeasurementGate({
  title,
  children,
}: {
  title: string;
  children: (request: PlanRequest) => ReactElement;
}): ReactElement {
  const request = usePresentPlanRequest();
  if (request) return children(request);
  return (
    <ToolScreen title={title}>
      <StateMessage icon={Ruler} title={toolsText.notMeasuredTitle} message={toolsText.notMeasuredMessage} />
    </ToolScreen>
  );
}
