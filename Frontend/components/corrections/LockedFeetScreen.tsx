import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import {
  isPlanBound,
  listLockOptions,
  MOVABLE_SUPPORTS,
  movesStationaryMachine,
  type PlanePlan,
  planPlane,
  type PlanRequest,
  selectLockOption,
} from '../../services/alignment';
import {
  applyStationaryInput,
  createStationaryForm,
  type StationaryInput,
} from '../../services/corrections/limitsForm';
import { describeSupportPair } from '../../services/corrections/summary';
import { type Plane, PLANES, type SupportPair } from '../../services/domain';
import { describeFootMove } from '../../services/i18n/alignment';
import { limitsText, toolsText } from '../../services/i18n/corrections';
import { getPresentCorrectionData } from '../../services/session/correctionProgress';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { useDialog } from '../ui/useDialog';
import { useLayout } from '../ui/useLayout';
import { MovePreview } from './MovePreview';
import { PlaneSelector } from './PlaneSelector';
import { LimitFields, StationaryDistanceSection, SupportDiagram } from './SupportFields';
import { MeasurementGate, ToolScreen } from './ToolScreen';
import { useToolForm } from './useToolForm';

function LockedFeetForm({ request }: { request: PlanRequest }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { askConfirmation } = useDialog();
  const { isTwoPane } = useLayout();
  const [form] = useState(() => createStationaryForm(request.setup, request.unit));
  const { control, value, submitForm } = useToolForm(form);
  const boundPlanes = PLANES.filter((candidate) => isPlanBound(planPlane(request, candidate, MOVABLE_SUPPORTS)));
  const [plane, setPlane] = useState(boundPlanes[0] ?? session.correctionPlane);
  const [choices, setChoices] = useState<Partial<Record<Plane, SupportPair>>>({});
  const [showsLimits, setShowsLimits] = useState(form.limitFields.some(({ initialText }) => initialText !== ''));

  const enteredRequest = value && { ...request, setup: applyStationaryInput(request.setup, value) };
  const selected = enteredRequest && {
    vertical: selectLockOption(enteredRequest, 'vertical', choices.vertical),
    horizontal: selectLockOption(enteredRequest, 'horizontal', choices.horizontal),
  };
  const preview = enteredRequest && selected && (
    <MovePreview request={enteredRequest} plane={plane} planePlan={selected[plane]} />
  );

  async function saveLocks(input: StationaryInput): Promise<void> {
    if (!selected) return;
    const { setup, log } = getPresentCorrectionData(session);
    const movedSupports = { vertical: selected.vertical.supports, horizontal: selected.horizontal.supports };
    const statedLimits = input.limitChanges.length > 0 ? null : log.statedLimits;
    await dispatchEvent({
      type: 'correctionDataChanged',
      setup: applyStationaryInput(setup, input),
      log: { ...log, movedSupports, statedLimits },
    });
  }

  const movesPump = selected !== null && Object.values(selected).some(movesStationaryMachine);

  async function confirmLocks(): Promise<void> {
    const caution = {
      title: limitsText.pipingTitle,
      message: limitsText.pipingMessage,
      confirmLabel: limitsText.pipingConfirm,
    };
    if (!movesPump || (await askConfirmation(caution))) await submitForm(saveLocks);
  }

  function describeOption({ moves, reachesTolerance }: PlanePlan): string {
    if (!reachesTolerance) return limitsText.missesTolerance;
    return moves.map(({ move }) => describeFootMove(move, request.unit)).join(' · ');
  }

  return (
    <ToolScreen
      title={toolsText.lockedFeet}
      mode="form"
      aside={
        isTwoPane && (
          <>
            <SupportDiagram showsStationaryDistances />
            {preview}
          </>
        )
      }
      footer={<Button variant="primary" label={limitsText.useMoves} onPress={confirmLocks} />}
    >
      {boundPlanes.length > 0 && (
        <Banner
          tone="warn"
          title={boundPlanes.map((bound) => limitsText.boundTitle[bound]).join(' · ')}
          message={limitsText.motorBoundMessage}
        />
      )}
      {!isTwoPane && <SupportDiagram showsStationaryDistances />}
      <StationaryDistanceSection control={control} fields={form.distanceFields} hint={limitsText.lockIntro} />
      {showsLimits ? (
        <LimitFields control={control} fields={form.limitFields} />
      ) : (
        <Button label={limitsText.stationaryLimits} onPress={() => setShowsLimits(true)} />
      )}
      {enteredRequest && selected && (
        <>
          <PlaneSelector plane={plane} onChange={setPlane} />
          <Section title={limitsText.lockTitle[plane]} hint={limitsText.lockHint}>
            <PanelList role="radiogroup" aria-label={limitsText.lockTitle[plane]}>
              {listLockOptions(enteredRequest, plane).map((option) => (
                <RadioRow
                  key={option.supports.join()}
                  title={describeSupportPair(option.supports)}
                  subtitle={describeOption(option)}
                  isChecked={option.supports.join() === selected[plane].supports.join()}
                  onPress={() => setChoices({ ...choices, [plane]: option.supports })}
                />
              ))}
            </PanelList>
          </Section>
          {!isTwoPane && preview}
        </>
      )}
    </ToolScreen>
  );
}

export function LockedFeetScreen(): ReactElement {
  return (
    <MeasurementGate title={toolsText.lockedFeet}>{(request) => <LockedFeetForm request={request} />}</MeasurementGate>
  );
}
