import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { type FactTopic, listScenarioFacts } from '../../services/corrections/demoScenarios';
import { scenarioText } from '../../services/i18n/scenarios';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

/** The task of a demo scenario. Null for any other machine. */
export function ScenarioBriefing(): ReactElement | null {
  const { demoScenario } = useSession().machine;
  if (!demoScenario) return null;
  const { title, briefing } = scenarioText.scenario[demoScenario];
  return <Banner icon={GraduationCap} title={title} message={briefing} />;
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
