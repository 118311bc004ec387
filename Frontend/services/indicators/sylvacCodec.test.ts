import fc from 'fast-check';

import {
  createLineReader,
  decodeCountLength,
  decodeMeasurement,
  decodeParameters,
  isSylvacName,
  parseReply,
} from './sylvacCodec';

const NANOMETRE_FORMAT = Uint8Array.of(0x10, 0xf7, 0x01, 0x27, 0x01, 0x00, 0x00);

describe('the Sylvac codec', () => {
  test("decodes the maker's example as 20.58 mm", () => {
    const mmPerCount = decodeCountLength(NANOMETRE_FORMAT);
    expect(decodeMeasurement(Uint8Array.of(0xa0, 0x06, 0x3a, 0x01), mmPerCount)).toBeCloseTo(20.58, 9);
    expect(decodeMeasurement(Uint8Array.of(0x60, 0xf9, 0xc5, 0xfe), mmPerCount)).toBeCloseTo(-20.58, 9);
  });

  test('takes the exponent and the unit from the descriptor, and refuses an angle', () => {
    expect(decodeCountLength(Uint8Array.of(0x10, 0xf9, 0x01, 0x27, 1, 0, 0))).toBeCloseTo(1e-4, 12);
    expect(decodeCountLength(Uint8Array.of(0x10, 0xfb, 0xa2, 0x27, 1, 0, 0))).toBeCloseTo(25.4e-5, 12);
    expect(decodeCountLength(Uint8Array.of(0x10, 0xfc, 0x63, 0x27, 1, 0, 0))).toBeNull();
  });

  test.each([[[0xff, 0xff, 0xff, 0x7f]], [[0, 0, 0, 0x80]], [[1, 2, 3]], [[]]])(
    'refuses the measurement %j',
    (bytes) => {
      expect(decodeMeasurement(Uint8Array.from(bytes), 1e-6)).toBeNull();
    },
  );

  test.each([
    [0x1302, 'maximum', 0.001],
    [0x1200, 'normal', 0.01],
    [0x2301, 'minimum', expect.closeTo(0.00127, 9)],
    [0x0003, 'tir', null],
  ])('decodes the parameters %d as %s mode', (bits, mode, resolutionMm) => {
    expect(decodeParameters(Uint8Array.of(bits & 0xff, bits >> 8))).toEqual({ mode, resolutionMm });
  });

  test('recognises the advertised names', () => {
    expect(['SY289', 'SY', 'MTY12', 'EASY', 'Sync', null].filter(isSylvacName)).toEqual(['SY289', 'SY', 'MTY12']);
  });

  test('joins chunks into replies', () => {
    const replies = [];
    const readChunk = createLineReader((line) => replies.push(parseReply(line)));
    ['+001.', '234\rM', 'M\r-0.05000\rERR1\r', 'MAX'].forEach((text) => readChunk(Buffer.from(text)));
    expect(replies).toEqual([
      { kind: 'value', displayedValue: 1.234 },
      { kind: 'unit', mmPerUnit: 1 },
      { kind: 'value', displayedValue: -0.05 },
      null,
    ]);
  });

  test('gives null or a finite number for random bytes', () => {
    const values = fc
      .sample(fc.uint8Array({ maxLength: 8 }), { seed: 1, numRuns: 5000 })
      .flatMap((bytes) => [
        decodeCountLength(bytes),
        decodeMeasurement(bytes, 1e-6),
        decodeParameters(bytes)?.resolutionMm,
      ]);
    expect(values.filter((value) => !Number.isFinite(value ?? 0))).toEqual([]);
  });
});
