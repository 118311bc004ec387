import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStorageQuery } from '../../hooks/useStorageQuery';
import { getMachineDistances, type Instrument } from '../../services/domain';
import { kitText } from '../../services/i18n/kit';
import { hasMeasuredData } from '../../services/session/sessionResults';
import { useEnterDemo } from '../demo/useEnterDemo';
import { InstrumentChoice } from '../dials/InstrumentChoice';
import { ListRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';

interface KitAlternativesProps {
  sessionId?: string;
  /** Shows the alternatives without waiting for a tap. */
  isKitUnavailable: boolean;
  onContinue: () => void;
}

/** The ways to go on without a laser kit. */
export function KitAlternatives({ sessionId, isKitUnavailable, onContinue }: KitAlternativesProps): ReactElement {
  const { storage, sessionStore } = useServices();
  const enterDemo = useEnterDemo();
  const [isExpanded, setIsExpanded] = useState(false);
  const sessionQuery = useStorageQuery(['sessions', 'connect', sessionId], async () =>
    sessionId ? storage.sessions.findById(sessionId) : null,
  );
  const session = sessionQuery.data;

  async function applyInstrument(instrument: Instrument): Promise<void> {
    const machine = session && (await storage.machines.findById(session.machineId));
    if (machine) {
      const distances = getMachineDistances(machine, instrument);
      await sessionStore.dispatchEvent(session.id, { type: 'instrumentSelected', instrument, distances });
    }
    if (instrument !== 'laser') onContinue();
  }

  if (sessionQuery.isPending || !(isExpanded || isKitUnavailable)) {
    return (
      <PanelList>
        <ListRow
          icon={CircleGauge}
          title={kitText.alternativesTitle}
          subtitle={kitText.alternativesHint}
          onPress={() => setIsExpanded(true)}
        />
      </PanelList>
    );
  }
  return (
    <Section title={kitText.alternativesTitle}>
      <PanelList>
        <ListRow icon={GraduationCap} title={kitText.demo} subtitle={kitText.demoHint} onPress={enterDemo} />
      </PanelList>
      <InstrumentChoice
        value={session?.instrument}
        hasReadings={session ? hasMeasuredData(session) : false}
        onSelect={applyInstrument}
      />
    </Section>
  );
}
