import type { Advertisement, CharacteristicAddress } from '../bluetooth/BleTransport';
import { createDataView } from '../utils/bytes';
import { UNIT_ROLES, type UnitModel, type UnitRole } from './KitLink';
import { PROFILE_VERSION } from './kitPacket';

export const KIT_MODEL_IDS = ['C20', 'C30'] as const;
export type KitModelId = (typeof KIT_MODEL_IDS)[number];

export interface KitProfile {
  model: UnitModel;
  serviceUuid: string;
  sample: CharacteristicAddress;
  clock: CharacteristicAddress;
}

function createProfile(uuidPrefix: string, model: UnitModel): KitProfile {
  const getUuid = (suffix: string): string => `${uuidPrefix}${suffix}-7b3e-4d58-9a61-2f4c8e0d5b17`;
  const serviceUuid = getUuid('00');
  return {
    model,
    serviceUuid,
    sample: { serviceUuid, characteristicUuid: getUuid('01') },
    clock: { serviceUuid, characteristicUuid: getUuid('02') },
  };
}

/** Specified in docs/kit-profile.md. */
export const KIT_PROFILES: Record<KitModelId, KitProfile> = {
  C20: createProfile('c01120', { name: 'C20', detectorHalfRangeMm: 10, bracketHeightMm: 100, maxDistanceMm: 3000 }),
  C30: createProfile('c01130', { name: 'C30', detectorHalfRangeMm: 15, bracketHeightMm: 100, maxDistanceMm: 10_000 }),
};

export interface UnitIdentity {
  deviceId: string;
  role: UnitRole;
  modelId: KitModelId;
  /** The same for both units of a kit. */
  kitNumber: number;
}

export interface DiscoveredUnit extends UnitIdentity {
  rssiDbm: number | null;
}

/** Byte offsets in the advertised service data. */
export const SERVICE_DATA_LAYOUT = { version: 0, role: 1, kitNumber: 2, length: 6 } as const;

export function parseKitAdvertisement({ deviceId, rssiDbm, serviceData }: Advertisement): DiscoveredUnit | null {
  for (const modelId of KIT_MODEL_IDS) {
    const bytes = serviceData[KIT_PROFILES[modelId].serviceUuid];
    if (bytes?.length !== SERVICE_DATA_LAYOUT.length) continue;
    const view = createDataView(bytes);
    const role = UNIT_ROLES[view.getUint8(SERVICE_DATA_LAYOUT.role)];
    if (!role || view.getUint8(SERVICE_DATA_LAYOUT.version) !== PROFILE_VERSION) continue;
    return { deviceId, rssiDbm, role, modelId, kitNumber: view.getUint32(SERVICE_DATA_LAYOUT.kitNumber, true) };
  }
  return null;
}
