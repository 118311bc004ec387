import { useSession } from '../../hooks/useSession';
import { checkDialValidity, evaluateManualSource } from '../../services/alignment';
import { changeDialSetup, describeValidityFailure, hasDivisionCounts } from '../../services/dials/dialEntry';
import { getDialName } from '../../services/dials/dialFormatting';
import { hasMeasuredSpans, isSagMissing } from '../../services/dials/dialSetup';
import { convertToOppositeMounting, listCaptures } from '../../services/dials/indicatorCapture';
import { reviseDialSetup } from '../../services/dials/reopenedEntry';
import {
  DEFAULT_DIAL_MOUNTING,
  DIAL_SLOTS,
  type DialDistances,
  type DialEntry,
  type DialSetup,
  type DialSource,
} from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { isEditingMeasurement } from '../../services/session/sessionResults';
import { useDialog } from '../ui/useDialog';
import type { DialEntryProps } from './dialScreenProps';
import { listOptions } from './LabelledChoice';

export function useClearConfirmation(message: string = dialText.clearMessage): () => Promise<boolean> {
  const { askConfirmation } = useDialog();
  return () =>
    askConfirmation({
      title: dialText.clearTitle,
      message,
      confirmLabel: dialText.clearConfirm,
      isDestructive: true,
    });
}

/** Returns the action that changes the setup, after asking if that would discard captures. */
export function useSetupChange({ entry, onChange }: DialEntryProps): (changes: Partial<DialSetup>) => Promise<void> {
  const { session } = useSession();
  const confirmClear = useClearConfirmation();
  return async (changes) => {
    const changed = isEditingMeasurement(session) ? reviseDialSetup(entry, changes) : changeDialSetup(entry, changes);
    if (listCaptures(changed).length === listCaptures(entry).length || (await confirmClear())) onChange(changed);
  };
}

/** Returns the action that completes a dial measurement, after asking about each likely mistake in it. */
export function useDialSubmission(
  entry: DialEntry,
  distances: DialDistances,
  openSetup: () => void,
): (source: DialSource) => Promise<void> {
  const { session, dispatchEvent } = useSession();
  const { askChoice } = useDialog();

  function requestConfirmation(
    title: string,
    message: string,
    proceedLabel: string,
    fixLabel: string,
  ): Promise<boolean | null> {
    const choices = [
      { label: fixLabel, value: false, variant: 'primary' },
      { label: proceedLabel, value: true },
    ] as const;
    return askChoice({ title, message, choices });
  }

  function completeMeasurement(source: DialSource): Promise<void> {
    return dispatchEvent({ type: 'measurementCompleted', source, estimate: evaluateManualSource(source, distances) });
  }

  /** Asks about each default of the setup that decides a sign. Resolves to null when a question is dismissed. */
  async function confirmDefaults(source: DialSource): Promise<DialSource | null> {
    let confirmed = source;
    const { method, setup } = source;
    if (setup.input === 'indicators' && setup.mounting === DEFAULT_DIAL_MOUNTING.mounting) {
      const mounting = await askChoice({ title: dialText.mountingQuestion, choices: listOptions(dialText.mounting) });
      if (!mounting) return null;
      if (mounting === 'opposite') confirmed = convertToOppositeMounting(source);
    }
    if (method !== 'rimFace' || setup.faceSide !== DEFAULT_DIAL_MOUNTING.faceSide) return confirmed;
    const faceSide = await askChoice({
      title: dialText.faceSideQuestion,
      message: dialText.faceSideReason,
      choices: listOptions(dialText.faceSide),
    });
    return faceSide && { ...confirmed, setup: { ...confirmed.setup, faceSide } };
  }

  return async (source) => {
    const { method, setup, readings } = source;
    const { checkReadings } = dialText;
    if (hasDivisionCounts(source, entry.unit)) {
      const { divisionsTitle, divisionsMessage, divisionsConfirm } = dialText;
      if (!(await requestConfirmation(divisionsTitle, divisionsMessage, divisionsConfirm, checkReadings))) return;
    }

    const failures = DIAL_SLOTS.flatMap((slot) => {
      const validity = checkDialValidity(readings[slot], setup.resolutionMm);
      if (!validity || validity.isValid) return [];
      return [`${getDialName(method, slot)}: ${describeValidityFailure(validity, entry)}`];
    });
    if (failures.length > 0) {
      const message = [...failures, dialText.invalidConsequence].join('\n\n');
      if (!(await requestConfirmation(dialText.invalidTitle, message, dialText.useReadings, checkReadings))) return;
    }

    if (!hasMeasuredSpans(session) && isSagMissing(method, setup)) {
      const answer = await requestConfirmation(
        dialText.noSagTitle,
        dialText.noSagMessage,
        dialText.ignoreSag,
        dialText.enterSag,
      );
      if (answer === false) openSetup();
      if (!answer) return;
      // Without a sag the setup may never have been opened.
      const confirmed = await confirmDefaults(source);
      if (confirmed) await completeMeasurement(confirmed);
      return;
    }
    await completeMeasurement(source);
  };
}
