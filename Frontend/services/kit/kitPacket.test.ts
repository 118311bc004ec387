import fc from 'fast-check';

import { encodeKitPacket } from '../../../dev/bluetooth/kitEncoding';
import { decodeKitPacket } from './kitPacket';
import { parseKitAdvertisement } from './kitProfile';

function parseHex(hex) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

// The examples in docs/kit-profile.md.
const EXAMPLE_HEX = '01 02 34 12 40 E2 01 00 84 61 01 00 30 ED EC FF 57';
const EXAMPLE_PACKET = {
  role: 'M',
  sequenceNumber: 4660,
  unitTimeMs: 123_456,
  angleDeg: 90.5,
  detectorMm: -1.25,
  isOutOfRange: false,
  batteryPct: 87,
};
const C30_SERVICE_UUID = 'c0113000-7b3e-4d58-9a61-2f4c8e0d5b17';

describe('decodeKitPacket', () => {
  test('decodes the documented example, which the fake kit reproduces', () => {
    expect(decodeKitPacket(parseHex(EXAMPLE_HEX))).toEqual(EXAMPLE_PACKET);
    expect(encodeKitPacket(EXAMPLE_PACKET)).toEqual(parseHex(EXAMPLE_HEX));
  });

  test('decodes the limits of every field', () => {
    expect(decodeKitPacket(parseHex('01 01 FFFF FFFFFFFF 3F7E0500 FFFFFF7F 64'))).toEqual({
      role: 'S',
      sequenceNumber: 65_535,
      unitTimeMs: 2 ** 32 - 1,
      angleDeg: 359.999,
      detectorMm: 2147.483647,
      isOutOfRange: true,
      batteryPct: 100,
    });
  });

  test('decodes a view into a larger buffer', () => {
    expect(decodeKitPacket(parseHex(`FFFFFF ${EXAMPLE_HEX} FF`).subarray(3, 20))).toEqual(EXAMPLE_PACKET);
  });

  test.each([
    ['no bytes', ''],
    ['a missing byte', EXAMPLE_HEX.slice(0, -3)],
    ['an extra byte', `${EXAMPLE_HEX} 00`],
    ['another version', '02 02 3412 40E20100 84610100 30EDECFF 57'],
    ['a reserved flag', '01 06 3412 40E20100 84610100 30EDECFF 57'],
    ['an angle of 360°', '01 02 3412 40E20100 407E0500 30EDECFF 57'],
    ['a battery level of 101%', '01 02 3412 40E20100 84610100 30EDECFF 65'],
  ])('returns null for %s', (_description, hex) => {
    expect(decodeKitPacket(parseHex(hex))).toBeNull();
  });

  test('never throws or returns a non-finite number for random bytes', () => {
    const mutatedExample = fc.array(fc.tuple(fc.nat(16), fc.nat(255))).map((mutations) => {
      const bytes = parseHex(EXAMPLE_HEX);
      mutations.forEach(([index, value]) => (bytes[index] = value));
      return bytes;
    });
    const inputs = fc.sample(fc.oneof(fc.uint8Array({ maxLength: 40, size: 'max' }), mutatedExample), {
      seed: 1,
      numRuns: 20_000,
    });
    const packets = inputs.map(decodeKitPacket).filter(Boolean);
    const numbers = packets.flatMap(({ role: _role, isOutOfRange: _isOutOfRange, ...fields }) => Object.values(fields));
    expect(packets.length).toBeGreaterThan(1000);
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

describe('parseKitAdvertisement', () => {
  function parseServiceData(serviceData) {
    return parseKitAdvertisement({ deviceId: 'id', name: null, rssiDbm: -60, serviceData });
  }

  test('takes the model from the service and the role from its data', () => {
    expect(parseServiceData({ [C30_SERVICE_UUID]: parseHex('01 01 12 04 00 00') })).toEqual({
      deviceId: 'id',
      rssiDbm: -60,
      role: 'M',
      modelId: 'C30',
      kitNumber: 1042,
    });
  });

  test.each(['', '01 01 12', '02 01 12040000', '01 02 12040000'])('ignores the service data "%s"', (hex) => {
    expect(parseServiceData({ [C30_SERVICE_UUID]: parseHex(hex) })).toBeNull();
  });
});
