import { UNIT_ROLES } from '../../Frontend/services/kit/KitLink';
import {
  ANGLE_COUNTS_PER_DEG,
  DETECTOR_COUNTS_PER_MM,
  type KitPacket,
  PACKET_FLAGS,
  PACKET_LAYOUT,
  PROFILE_VERSION,
} from '../../Frontend/services/kit/kitPacket';
import { SERVICE_DATA_LAYOUT, type UnitIdentity } from '../../Frontend/services/kit/kitProfile';
import { createDataView } from '../../Frontend/services/utils/bytes';

export function createBytes(length: number, writeFields: (view: DataView) => void): Uint8Array {
  const bytes = new Uint8Array(length);
  writeFields(createDataView(bytes));
  return bytes;
}

export function encodeKitPacket(packet: KitPacket): Uint8Array {
  const flags =
    (packet.isOutOfRange ? PACKET_FLAGS.outOfRange : 0) | (packet.role === 'M' ? PACKET_FLAGS.movableUnit : 0);
  const angleCount = Math.round(packet.angleDeg * ANGLE_COUNTS_PER_DEG) % (360 * ANGLE_COUNTS_PER_DEG);
  return createBytes(PACKET_LAYOUT.length, (view) => {
    view.setUint8(PACKET_LAYOUT.version, PROFILE_VERSION);
    view.setUint8(PACKET_LAYOUT.flags, flags);
    view.setUint16(PACKET_LAYOUT.sequenceNumber, packet.sequenceNumber, true);
    view.setUint32(PACKET_LAYOUT.unitTime, packet.unitTimeMs, true);
    view.setUint32(PACKET_LAYOUT.angle, angleCount, true);
    view.setInt32(PACKET_LAYOUT.detector, Math.round(packet.detectorMm * DETECTOR_COUNTS_PER_MM), true);
    view.setUint8(PACKET_LAYOUT.battery, packet.batteryPct);
  });
}

export function encodeServiceData({ role, kitNumber }: UnitIdentity): Uint8Array {
  return createBytes(SERVICE_DATA_LAYOUT.length, (view) => {
    view.setUint8(SERVICE_DATA_LAYOUT.version, PROFILE_VERSION);
    view.setUint8(SERVICE_DATA_LAYOUT.role, UNIT_ROLES.indexOf(role));
    view.setUint32(SERVICE_DATA_LAYOUT.kitNumber, kitNumber, true);
  });
}
