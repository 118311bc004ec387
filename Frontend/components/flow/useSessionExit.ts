import { router } from 'expo-router';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { AlignmentSession } from '../../services/domain';
import { flowText } from '../../services/i18n/flow';
import { hasUnmeasuredCorrection } from '../../services/session/sessionResults';
import { navigateHome } from '../ui/navigation';
import { useDialog } from '../ui/useDialog';

interface SessionExit {
  /** Gives the safety reminder, then creates the report and opens it in place of the flow. */
  finishSession: () => Promise<void>;
  /** Asks, then abandons the session and returns to Home. */
  abandonSession: () => Promise<void>;
}

function getFinishMessage(session: AlignmentSession): string {
  if (session.measurements.length === 0) return `${flowText.finishMessage}\n\n${flowText.finishUnmeasured}`;
  if (hasUnmeasuredCorrection(session)) return `${flowText.finishMessage}\n\n${flowText.finishUnverified}`;
  return flowText.finishMessage;
}

export function useSessionExit(): SessionExit {
  const { sessionStore } = useServices();
  const { session, dispatchEvent } = useSession();
  const { askConfirmation } = useDialog();
  return {
    async finishSession() {
      // Live values must not follow the brackets, which the user removes while the reminder is shown.
      const { liveValues, correctionLog } = sessionStore.state.getState().active?.session ?? session;
      const message = getFinishMessage(session);
      if (!(await askConfirmation({ title: flowText.finishTitle, message, confirmLabel: flowText.finishConfirm })))
        return;
      const report = await sessionStore.finishSession(session.id, { liveValues, correctionLog });
      router.replace(`/reports/${report.id}`);
    },
    async abandonSession() {
      const isConfirmed = await askConfirmation({
        title: flowText.abandonTitle,
        message: flowText.abandonMessage,
        confirmLabel: flowText.abandonConfirm,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatchEvent({ type: 'abandoned' });
      navigateHome();
    },
  };
}
