import { createDataView } from '../utils/bytes';
import type { UnitRole, UnitSample } from './KitLink';

export const PROFILE_VERSION = 1;

/** Byte offsets in a sample notification. Integers are little-endian. */
export const PACKET_LAYOUT = {
  version: 0,
  flags: 1,
  sequenceNumber: 2,
  unitTime: 4,
  angle: 8,
  detector: 12,
  battery: 16,
  length: 17,
} as const;

export const PACKET_FLAGS = { outOfRange: 0b01, movableUnit: 0b10 } as const;
export const ANGLE_COUNTS_PER_DEG = 1000;
export const DETECTOR_COUNTS_PER_MM = 1_000_000;

export interface KitPacket extends UnitSample {
  role: UnitRole;
  /** Wraps at 2^16. */
  sequenceNumber: number;
  /** When the sample was taken, on the unit's own clock. Wraps at 2^32. */
  unitTimeMs: number;
  batteryPct: number;
}

/** Returns null for a wrong length or version, a reserved flag, or a field outside its range. */
export function decodeKitPacket(bytes: Uint8Array): KitPacket | null {
  if (bytes.length !== PACKET_LAYOUT.length || bytes[PACKET_LAYOUT.version] !== PROFILE_VERSION) return null;
  const view = createDataView(bytes);
  const flags = view.getUint8(PACKET_LAYOUT.flags);
  const angleDeg = view.getUint32(PACKET_LAYOUT.angle, true) / ANGLE_COUNTS_PER_DEG;
  const batteryPct = view.getUint8(PACKET_LAYOUT.battery);
  if (flags & ~(PACKET_FLAGS.outOfRange | PACKET_FLAGS.movableUnit) || angleDeg >= 360 || batteryPct > 100) return null;
  return {
    role: flags & PACKET_FLAGS.movableUnit ? 'M' : 'S',
    sequenceNumber: view.getUint16(PACKET_LAYOUT.sequenceNumber, true),
    unitTimeMs: view.getUint32(PACKET_LAYOUT.unitTime, true),
    angleDeg,
    detectorMm: view.getInt32(PACKET_LAYOUT.detector, true) / DETECTOR_COUNTS_PER_MM,
    isOutOfRange: Boolean(flags & PACKET_FLAGS.outOfRange),
    batteryPct,
  };
}

/** Decodes the Clock characteristic. */
export function decodeUnitTime(bytes: Uint8Array): number | null {
  return bytes.length === 4 ? createDataView(bytes).getUint32(0, true) : null;
}
