import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

import { useServices } from '../../hooks/useServices';
import { type Machine, MAX_QR_VALUE_LENGTH } from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { qrText } from '../../services/i18n/qr';
import { getNewMachineHref } from '../../services/machines/newMachineRoute';
import { type CodeSource, listMachinesByCode } from '../../services/machines/qrCodes';
import { useRemovePicker } from '../machines/useRemovePicker';
import { useDialog } from '../ui/useDialog';

/** A scanned code is handled again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 3000;

/** Returns a function that opens the machine with a code, or offers to create one, in place of the calling screen. */
export function useCodeLookup(startsAlignment: boolean): (qrValue: string, source: CodeSource) => void {
  const { storage, clock } = useServices();
  const { askChoice, askConfirmation, showMessage, showError } = useDialog();
  const navigation = useNavigation();
  const removePicker = useRemovePicker();
  // Refs, because the camera repeats its event before React can render again.
  const isBusyRef = useRef(false);
  const lastScanRef = useRef({ qrValue: '', timeMs: 0 });

  async function chooseMachine(machines: Machine[]): Promise<Machine | null> {
    if (machines.length === 1) return machines[0] ?? null;
    const choices = machines.map((machine) => ({ label: `${machine.qrValue}: ${machine.name}`, value: machine }));
    return askChoice<Machine | null>({
      title: qrText.ambiguousTitle,
      message: qrText.ambiguousMessage,
      choices: [...choices, { label: commonText.cancel, value: null, variant: 'plain' }],
    });
  }

  async function resolveHref(qrValue: string, source: CodeSource): Promise<string | null> {
    if (qrValue.length > MAX_QR_VALUE_LENGTH) {
      await showMessage(qrText.tooLongTitle, qrText.formatTooLong(MAX_QR_VALUE_LENGTH));
      return null;
    }
    const machines = await listMachinesByCode(storage.machines, qrValue, source);
    if (machines.length > 0) {
      const machine = await chooseMachine(machines);
      return machine && `/machines/${machine.id}`;
    }
    const isConfirmed = await askConfirmation({
      title: qrText.unknownTitle,
      message: qrValue,
      confirmLabel: qrText.create,
    });
    return isConfirmed ? getNewMachineHref({ qrValue, startsAlignment }) : null;
  }

  async function openCode(qrValue: string, source: CodeSource): Promise<void> {
    isBusyRef.current = true;
    const href = await resolveHref(qrValue, source).catch(showError);
    if (href && navigation.isFocused()) {
      removePicker();
      return router.replace(href);
    }
    lastScanRef.current = { qrValue, timeMs: clock.getTimeMs() };
    isBusyRef.current = false;
  }

  return function lookUpCode(qrValue, source) {
    if (isBusyRef.current) return;
    const timeMs = clock.getTimeMs();
    const lastScan = lastScanRef.current;
    const isRepeat = source === 'camera' && lastScan.qrValue === qrValue && timeMs - lastScan.timeMs < RESCAN_DELAY_MS;
    if (isRepeat) lastScanRef.current = { qrValue, timeMs };
    else void openCode(qrValue, source);
  };
}
