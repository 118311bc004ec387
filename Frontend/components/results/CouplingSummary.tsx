import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { type AlignmentResult, COUPLING_KEYS } from '../../services/domain';
import { resultsText } from '../../services/i18n/results';
import { PanelList, Section } from '../ui/Panel';
import { CouplingValue } from './CouplingValue';

/** The four graded values at the coupling. */
export function CouplingSummary({ result }: { result: AlignmentResult }): ReactElement {
  const { tolerance, correctionSetup } = useSession().session;
  const values = (
    <PanelList>
      {COUPLING_KEYS.map((key) => (
        <CouplingValue
          key={key}
          valueKey={key}
          result={result}
          tolerance={tolerance}
          couplingDiameterMm={correctionSetup.couplingDiameterMm}
        />
      ))}
    </PanelList>
  );
  return result.target ? <Section title={resultsText.deviationTitle}>{values}</Section> : values;
}
