import type { Machine } from '../domain';
import type { MachineRepository } from '../storage/repositories';

const GENERATED_PREFIX = 'CL-';
const GENERATED_DIGIT_COUNT = 8;

/** Returns the stored machine, after giving it a QR value if it has none. */
export async function ensureQrValue(
  machines: MachineRepository,
  machineId: string,
  timeMs: number,
): Promise<Machine & { qrValue: string }> {
  const machine = await machines.findById(machineId);
  if (!machine) throw new Error(`No machine has machineId = ${machineId}`);
  if (machine.qrValue !== null) return { ...machine, qrValue: machine.qrValue };
  // Derived from the id, so that two devices which hold the same machine print the same label.
  const fullValue = GENERATED_PREFIX + machineId.toUpperCase();
  const shortValue = fullValue.slice(0, GENERATED_PREFIX.length + GENERATED_DIGIT_COUNT);
  const isShortValueTaken = (await machines.listByQrValueIgnoringCase(shortValue)).length > 0;
  const updated = { ...machine, qrValue: isShortValueTaken ? fullValue : shortValue, updatedAt: timeMs };
  await machines.save(updated);
  return updated;
}

export type CodeSource = 'camera' | 'keyboard';

/**
 * The machines that `qrValue` can mean. A scanned value must match exactly, because codes such as short URLs
 * are case-sensitive. A typed value without an exact match may differ in case.
 */
export async function listMachinesByCode(
  machines: MachineRepository,
  qrValue: string,
  source: CodeSource,
): Promise<Machine[]> {
  const exactMatch = await machines.findByQrValue(qrValue);
  if (exactMatch) return [exactMatch];
  return source === 'keyboard' ? machines.listByQrValueIgnoringCase(qrValue) : [];
}
