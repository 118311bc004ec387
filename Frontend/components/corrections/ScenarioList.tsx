import Crosshair from 'lucide-react-native/icons/crosshair';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { prepareScenarioMachine } from '../../services/corrections/demoScenarios';
import { DEMO_SCENARIOS, type DemoScenario } from '../../services/domain';
import { scenarioText } from '../../services/i18n/scenarios';
import { useStartAlignment } from '../flow/useStartAlignment';
import type { IconGlyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { TOOLS } from './tools';

const SCENARIO_ICONS: Record<DemoScenario, IconGlyph> = {
  basic: Crosshair,
  tightSpace: FoldHorizontal,
  softFoot: TOOLS.softFoot.icon,
  hotPump: TOOLS.targets.icon,
  boltBound: TOOLS.limits.icon,
};

export function ScenarioList(): ReactElement {
  const { storage, clock } = useServices();
  const startAlignment = useStartAlignment('replace');
  return (
    <Section title={scenarioText.listTitle}>
      <PanelList>
        {DEMO_SCENARIOS.map((scenario) => (
          <ListRow
            key={scenario}
            icon={SCENARIO_ICONS[scenario]}
            title={scenarioText.scenario[scenario].title}
            subtitle={scenarioText.scenario[scenario].summary}
            onPress={async () =>
              startAlignment(await prepareScenarioMachine(storage.machines, scenario, clock.getTimeMs()))
            }
          />
        ))}
      </PanelList>
    </Section>
  );
}
