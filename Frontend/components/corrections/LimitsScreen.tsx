import { type ReactElement, useState } from 'react';

import { usePresentPlanRequest } from '../../hooks/useCorrectionPlan';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { isPlanBound, planCorrection } from '../../services/alignment';
import { applyLimitChanges, createLimitsForm, type LimitChanges } from '../../services/corrections/limitsForm';
import { PLANES } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { commonText } from '../../services/i18n/common';
import { limitsText, toolsText } from '../../services/i18n/corrections';
import { getPresentCorrectionData } from '../../services/session/correctionProgress';
import { hasUnmeasuredCorrection } from '../../services/session/sessionResults';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { MovePreview } from './MovePreview';
import { ScenarioFacts } from './ScenarioBriefing';
import { LimitFields, SupportDiagram } from './SupportFields';
import { openTool } from './tools';
import { ToolScreen } from './ToolScreen';
import { useToolForm } from './useToolForm';

export function LimitsScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const unit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const present = getPresentCorrectionData(session);
  const request = usePresentPlanRequest();
  const [form] = useState(() => createLimitsForm(present.setup, unit));
  const { control, value, submitForm } = useToolForm(form);

  const plan = request && value && planCorrection({ ...request, setup: applyLimitChanges(request.setup, value) });
  const isBound = plan !== null && PLANES.some((plane) => isPlanBound(plan[plane]));
  const previews =
    plan &&
    PLANES.map((plane) => <MovePreview key={plane} request={plan.request} plane={plane} planePlan={plan[plane]} />);

  const saveLimits = (changes: LimitChanges): Promise<void> =>
    dispatchEvent({
      type: 'correctionDataChanged',
      setup: applyLimitChanges(present.setup, changes),
      log: { ...present.log, statedLimits: changes.length > 0 ? null : present.log.statedLimits },
    });

  return (
    <ToolScreen
      title={toolsText.limits}
      mode="form"
      aside={isTwoPane && (previews ?? <SupportDiagram />)}
      footer={
        <Button
          variant="primary"
          label={commonText.save}
          onPress={() =>
            submitForm(saveLimits, isBound ? () => openTool(session.id, 'lockedFeet', 'replace') : undefined)
          }
        />
      }
    >
      {hasUnmeasuredCorrection(session) && !session.liveValues && <Banner message={limitsText.unmeasuredMove} />}
      <ScenarioFacts topic="limits" />
      <Text variant="caption" color="textMuted">{`${limitsText.intro} ${alignmentText.viewpoint}`}</Text>
      <LimitFields control={control} fields={form.fields} />
      {!isTwoPane && (previews ?? <SupportDiagram />)}
    </ToolScreen>
  );
}
