import { z } from 'zod';

import type { Unsubscribe } from '../device/clock';
import type { DraftKey, DraftRepository } from '../storage/repositories';
import { ignoreRejection } from '../utils/promises';
import type { BluetoothKitLink } from './bluetoothKitLink';
import { UNIT_ROLES } from './KitLink';
import { KIT_MODEL_IDS } from './kitProfile';

const LAST_KIT_KEY: DraftKey = { kind: 'lastKit', ownerId: null };

const lastKitSchema = z.array(
  z.object({ deviceId: z.string(), role: z.enum(UNIT_ROLES), modelId: z.enum(KIT_MODEL_IDS), kitNumber: z.int() }),
);

/**
 * Reconnects the stored kit, if any, and stores each kit that connects, until the returned function is called.
 * Storage failures are ignored: their only effect is that the kit must be selected again on Connect kit.
 */
export function syncLastKit(kitLink: BluetoothKitLink, drafts: DraftRepository): Unsubscribe {
  let isActive = true;
  let storedJson = '';

  void drafts
    .read(LAST_KIT_KEY, lastKitSchema)
    .catch(ignoreRejection)
    .then((units) => {
      if (units && isActive) kitLink.restoreUnits(units);
    });

  const unsubscribe = kitLink.subscribeToState(() => {
    const { phase, units } = kitLink.getState();
    if (phase === 'disconnected') storedJson = '';
    if (phase !== 'connected') return;
    const lastKit = lastKitSchema.parse([units.S, units.M]);
    if (JSON.stringify(lastKit) === storedJson) return;
    storedJson = JSON.stringify(lastKit);
    drafts.write(LAST_KIT_KEY, lastKit).catch(ignoreRejection);
  });

  return () => {
    isActive = false;
    unsubscribe();
  };
}

/** Disconnects the kit and stops it from reconnecting at the next start. */
export async function forgetKit(kitLink: BluetoothKitLink, drafts: DraftRepository): Promise<void> {
  await drafts.remove(LAST_KIT_KEY);
  kitLink.disconnect();
}
