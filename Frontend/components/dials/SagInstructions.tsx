import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { createSagDiagram } from '../../services/dials/dialDiagrams';
import { dialText } from '../../services/i18n/dials';
import { Drawing } from '../diagram/Drawing';
import { Button } from '../ui/Button';
import { NumberedSteps } from './NumberedSteps';

/** The sag test, collapsed until the user asks for it. */
export function SagInstructions(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={dialText.sagHelp}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Drawing diagram={createSagDiagram()} maxHeight={110} />
          <NumberedSteps steps={dialText.sagSteps} />
        </>
      )}
    </>
  );
}
