import { useRef } from 'react';

import { useSession } from '../../hooks/useSession';
import type { CorrectionPlan } from '../../services/alignment';
import { shimText } from '../../services/i18n/shims';
import { useDialog } from '../ui/useDialog';

interface ShimConfirmation {
  /** The plan lists shims to change. */
  hasChanges: boolean;
  isFitted: boolean;
  setFitted: (isFitted: boolean) => Promise<void>;
  /** Asks once whether unconfirmed shims were fitted. Resolves to false when the user dismisses the question. */
  confirmShimsFitted: () => Promise<boolean>;
}

/** Advice is not evidence: a stack is recorded only when the user states that it was fitted. */
export function useShimConfirmation({ vertical: { shimChanges } }: CorrectionPlan): ShimConfirmation {
  const { session, dispatchEvent } = useSession();
  const { askChoice } = useDialog();
  const isDeclinedRef = useRef(false);
  const hasChanges = shimChanges?.some(({ changeMm }) => changeMm !== 0) ?? false;
  const isFitted = session.correctionLog.pendingShimChanges.length > 0;

  function setFitted(isChecked: boolean): Promise<void> {
    const pendingShimChanges = isChecked && shimChanges ? [...shimChanges] : [];
    return dispatchEvent({ type: 'correctionDataChanged', log: { pendingShimChanges } });
  }

  async function confirmShimsFitted(): Promise<boolean> {
    if (!hasChanges || isFitted || isDeclinedRef.current) return true;
    const answer = await askChoice({
      title: shimText.fittedQuestion,
      choices: [
        { label: shimText.fittedAsListed, value: 'fitted', variant: 'primary' },
        { label: shimText.notAsListed, value: 'declined' },
      ],
    });
    isDeclinedRef.current = answer === 'declined';
    if (answer === 'fitted') await setFitted(true);
    return answer !== null;
  }

  return { hasChanges, isFitted, setFitted, confirmShimsFitted };
}
