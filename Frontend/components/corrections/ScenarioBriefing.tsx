import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { type FactTopic, listScenarioFacts } from '../../services/corrections/demoScenarios';
import { describeToolStatus, type ToolName } from '../../services/corrections/toolStatus';
import type { DemoScenario } from '../../services/domain';
import { toolsText } from '../../services/i18n/corrections';
import { scenarioText } from '../../services/i18n/scenarios';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { openTool } from './tools';

const SCENARIO_TOOLS: Partial<Record<DemoScenario, ToolName>> = {
  softFoot: 'softFoot',
  hotPump: 'targets',
  boltBound: 'limits',
};

/** The task of a demo scenario; null for any other machine. A reminder shows only while its tool is unused. */
export function ScenarioBriefing({ isReminder }: { isReminder?: boolean }): ReactElement | null {
  const { session, machine } = useSession();
  if (!machine.demoScenario) return null;
  const tool = SCENARIO_TOOLS[machine.demoScenario];
  const isToolPending = tool !== undefined && describeToolStatus(session, tool) === null;
  if (isReminder && !isToolPending) return null;
  const { title, briefing } = scenarioText.scenario[machine.demoScenario];
  return (
    <Banner icon={GraduationCap} title={title} message={briefing}>
      {isToolPending && (
        <Button label={scenarioText.formatOpenTool(toolsText[tool])} onPress={() => openTool(session.id, tool)} />
      )}
    </Banner>
  );
}

/** The values that a trainee would find at the machine, shown where they are typed. Null in a real session. */
export function ScenarioFacts({ topic }: { topic: FactTopic }): ReactElement | null {
  const { session, machine } = useSession();
  const unit = useLengthUnit();
  const model = useStore(useServices().demo.simulator.state, (state) => state.machine);
  const facts = session.demo ? listScenarioFacts(machine.demoScenario ?? 'basic', model, topic, unit) : [];
  if (facts.length === 0) return null;
  return (
    <Banner icon={GraduationCap} title={scenarioText.factsTitle}>
      {facts.map(({ label, value }) => (
        <Text key={label} testID="scenario-fact" variant="caption">
          <Text variant="label">{`${label}: `}</Text>
          {value}
        </Text>
      ))}
    </Banner>
  );
}
