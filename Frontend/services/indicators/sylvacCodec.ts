import type { CharacteristicAddress } from '../bluetooth/BleTransport';
import { expandUuid } from '../bluetooth/gatt';
import { MM_PER_INCH } from '../domain';
import { createDataView } from '../utils/bytes';

function createDataAddress(shortUuid: string): CharacteristicAddress {
  return { serviceUuid: expandUuid('5000'), characteristicUuid: expandUuid(shortUuid) };
}

function createCommandAddress(shortUuid: string): CharacteristicAddress {
  const expandOnSylvacBase = (digits: string): string => `c1b2${digits}-caaf-6d0e-4c33-7dae30052840`;
  return { serviceUuid: expandOnSylvacBase('5000'), characteristicUuid: expandOnSylvacBase(shortUuid) };
}

/** Published by Sylvac at github.com/SylvacDev/BluetoothDevTools, in gatt-profiles/README.md. */
export const SYLVAC_CHARACTERISTICS = {
  measurement: createDataAddress('5020'),
  parameters: createDataAddress('5021'),
  button: createCommandAddress('5010'),
  request: createCommandAddress('5012'),
  response: createCommandAddress('5013'),
};

export const PRESENTATION_FORMAT_UUID = expandUuid('2904');

export type MeasuringMode = 'normal' | 'minimum' | 'maximum' | 'tir';

/** Indexed by bits 1 and 0 of the parameters. */
export const MEASURING_MODES = ['normal', 'minimum', 'maximum', 'tir'] as const satisfies MeasuringMode[];

const INVALID_COUNTS = [0x7fffffff, -0x80000000];
/** Keyed by Bluetooth unit UUID: metre and inch. */
const MM_PER_PRESENTATION_UNIT: Record<number, number> = { 0x2701: 1000, 0x27a2: MM_PER_INCH };
const PRESENTATION_FORMAT_LENGTH = 7;

/** Keyed by display unit (bits 15 to 12 of the parameters), then indexed by resolution (bits 11 to 8) less one. */
const RESOLUTIONS_MM: Record<number, readonly number[]> = {
  1: [0.1, 0.01, 0.001, 0.0001, 0.00001],
  2: [0.005, 0.0005, 0.00005, 0.000005].map((inches) => inches * MM_PER_INCH),
};

export function isSylvacName(name: string | null): name is string {
  return name !== null && /^(SY|MTY)/.test(name);
}

/** Returns the length of one count of the measurement, or null for an instrument that measures no length. */
export function decodeCountLength(presentationFormat: Uint8Array): number | null {
  if (presentationFormat.length !== PRESENTATION_FORMAT_LENGTH) return null;
  const view = createDataView(presentationFormat);
  const mmPerUnit = MM_PER_PRESENTATION_UNIT[view.getUint16(2, true)];
  return mmPerUnit === undefined ? null : mmPerUnit * 10 ** view.getInt8(1);
}

/** Returns millimetres, or null for an invalid value. */
export function decodeMeasurement(bytes: Uint8Array, mmPerCount: number): number | null {
  if (bytes.length !== 4) return null;
  const count = createDataView(bytes).getInt32(0, true);
  return INVALID_COUNTS.includes(count) ? null : count * mmPerCount;
}

export function decodeParameters(bytes: Uint8Array): { mode: MeasuringMode; resolutionMm: number | null } | null {
  if (bytes.length !== 2) return null;
  const bits = createDataView(bytes).getUint16(0, true);
  return {
    mode: MEASURING_MODES[bits & 0b11] ?? 'normal',
    resolutionMm: RESOLUTIONS_MM[bits >> 12]?.[((bits >> 8) & 0b1111) - 1] ?? null,
  };
}

export function encodeLine(text: string): Uint8Array {
  return new TextEncoder().encode(`${text}\r`);
}

const MAX_LINE_LENGTH = 200;

/** Returns a function that joins chunks of text, and calls `onLine` at each carriage return. */
export function createLineReader(onLine: (line: string) => void): (chunk: Uint8Array) => void {
  let partialLine = '';
  return function readChunk(chunk) {
    const lines = (partialLine + new TextDecoder().decode(chunk)).split('\r');
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH);
    lines.forEach((line) => onLine(line.trim()));
  };
}

export const SYLVAC_REQUESTS = { unit: 'UNI?', mode: 'MOD?', value: '?' } as const;

export type SylvacReply =
  | { kind: 'unit'; mmPerUnit: number }
  | { kind: 'mode'; mode: MeasuringMode }
  /** In the instrument's display unit. */
  | { kind: 'value'; displayedValue: number };

const KEYWORD_REPLIES = new Map<string, SylvacReply>([
  ['MM', { kind: 'unit', mmPerUnit: 1 }],
  ['IN', { kind: 'unit', mmPerUnit: MM_PER_INCH }],
  ['NOR', { kind: 'mode', mode: 'normal' }],
  ['MIN', { kind: 'mode', mode: 'minimum' }],
  ['MAX', { kind: 'mode', mode: 'maximum' }],
  ['DEL', { kind: 'mode', mode: 'tir' }],
]);

export function parseReply(line: string): SylvacReply | null {
  if (/^[+-]?\d+\.\d+$/.test(line)) return { kind: 'value', displayedValue: Number(line) };
  return KEYWORD_REPLIES.get(line) ?? null;
}
