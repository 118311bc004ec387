import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { planPlane, type PlanRequest, replaceShims } from '../../services/alignment';
import type { CorrectionSetup, Support } from '../../services/domain';
import { getSupportLabel } from '../../services/i18n/alignment';
import { limitsText, toolsText } from '../../services/i18n/corrections';
import { describeShims, shimText } from '../../services/i18n/shims';
import { getPresentCorrectionData } from '../../services/session/correctionProgress';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { PanelList, Section } from '../ui/Panel';
import { useLayout } from '../ui/useLayout';
import { MovePreview } from './MovePreview';
import { ScenarioFacts } from './ScenarioBriefing';
import { ShimAdvice } from './ShimAdvice';
import { ShimStackSheet } from './ShimStackSheet';
import { MeasurementGate, ToolScreen } from './ToolScreen';

function ShimPacks({ request }: { request: PlanRequest }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { isTwoPane } = useLayout();
  const [editedSupport, setEditedSupport] = useState<Support | null>(null);
  const { setup, unit } = request;
  const plan = useMemo(
    () => planPlane({ ...request, setup: { ...request.setup, usesShimPacks: true } }, 'vertical'),
    [request],
  );
  const preview = <MovePreview request={request} plane="vertical" planePlan={plan} />;

  const saveSetup = (nextSetup: CorrectionSetup): Promise<void> =>
    dispatchEvent({ type: 'correctionDataChanged', setup: nextSetup, log: getPresentCorrectionData(session).log });

  async function selectMode(usesShimPacks: boolean): Promise<void> {
    await saveSetup({ ...setup, usesShimPacks });
    navigateBack();
  }

  async function saveStack(support: Support, sizesMm: number[] | null): Promise<void> {
    // A total that was typed as a limit stays; one that only summed the forgotten sizes goes with them.
    const totalMm = setup.shimStacksMm[support] ? null : setup.limits[support].shimsMm;
    await saveSetup(replaceShims(setup, support, sizesMm ?? totalMm));
    setEditedSupport(null);
  }

  function describeStack(support: Support): string {
    const { shimsMm } = setup.limits[support];
    const stackMm = shimsMm === 0 ? [] : setup.shimStacksMm[support];
    if (stackMm) return describeShims(stackMm, unit);
    return shimsMm === null ? shimText.unknownStack : shimText.formatTotalOnly(describeShims([shimsMm], unit));
  }

  return (
    <ToolScreen
      title={toolsText.shims}
      aside={isTwoPane && preview}
      footer={<Button variant="primary" label={shimText.usePacks} onPress={() => selectMode(true)} />}
    >
      {!plan.reachesTolerance &&
        (plan.isLimited ? (
          <Banner tone="warn" title={limitsText.boundTitle.vertical} message={limitsText.boundMessage} />
        ) : (
          <Banner tone="warn" title={limitsText.coarseShimsTitle} message={limitsText.coarseShimsMessage} />
        ))}
      {plan.shimChanges && <ShimAdvice changes={plan.shimChanges} />}
      <Section title={shimText.presentTitle} hint={shimText.presentHint}>
        <PanelList>
          {plan.supports.map((support) => (
            <ListRow
              key={support}
              title={getSupportLabel(support, plan.supports)}
              subtitle={describeStack(support)}
              onPress={() => setEditedSupport(support)}
            />
          ))}
        </PanelList>
        <ScenarioFacts topic="shims" />
      </Section>
      {!isTwoPane && preview}
      <PanelList>
        <ListRow
          title={shimText.setsTitle}
          subtitle={shimText.setsSummary}
          onPress={() => router.push('/settings/shims')}
        />
      </PanelList>
      {setup.usesShimPacks && <Button label={shimText.useExact} onPress={() => selectMode(false)} />}
      {editedSupport && (
        <ShimStackSheet
          title={getSupportLabel(editedSupport, plan.supports)}
          initialSizesMm={setup.shimStacksMm[editedSupport] ?? []}
          onSave={(sizesMm) => saveStack(editedSupport, sizesMm)}
          onClose={() => setEditedSupport(null)}
        />
      )}
    </ToolScreen>
  );
}

export function ShimsScreen(): ReactElement {
  return <MeasurementGate title={toolsText.shims}>{(request) => <ShimPacks request={request} />}</MeasurementGate>;
}
