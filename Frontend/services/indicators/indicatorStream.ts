import { BluetoothError } from '../bluetooth/BleTransport';
import { BATTERY_LEVEL, decodeBatteryLevel } from '../bluetooth/gatt';
import type { GattSession } from '../bluetooth/gattSession';
import type { Clock } from '../device/clock';
import {
  createLineReader,
  decodeCountLength,
  decodeMeasurement,
  decodeParameters,
  encodeLine,
  type MeasuringMode,
  parseReply,
  PRESENTATION_FORMAT_UUID,
  SYLVAC_CHARACTERISTICS,
  SYLVAC_REQUESTS,
} from './sylvacCodec';

const POLL_PERIOD_MS = 250;
const BATTERY_READ_PERIOD_MS = 60_000;

/** What is known of an indicator. */
export interface InstrumentState {
  /** In the instrument's own counting direction; null when invalid, and undefined before the first value. */
  valueMm?: number | null;
  mode?: MeasuringMode;
  resolutionMm?: number | null;
  batteryPct?: number | null;
  /** When the last answered poll was sent. Every change before then has been received. */
  confirmedAtMs?: number;
}

/**
 * An indicator notifies only changes, so silence proves nothing. A poll's reply follows all earlier notifications,
 * and proves the last value current. One poll is outstanding at a time, so a late reply cannot pass for a prompt one.
 */
export async function startIndicatorStream(
  session: GattSession,
  clock: Clock,
  { onChange, onButtonPress }: { onChange: (changes: InstrumentState) => void; onButtonPress: () => void },
): Promise<void> {
  const { measurement, parameters, button, request, response } = SYLVAC_CHARACTERISTICS;
  const mmPerCount = decodeCountLength(await session.readDescriptor(measurement, PRESENTATION_FORMAT_UUID));
  if (mmPerCount === null) throw new BluetoothError('incompatibleDevice');

  // The mode and the value as they were before the connection are not notified.
  const initialRequests: string[] = [SYLVAC_REQUESTS.mode, SYLVAC_REQUESTS.value];
  let mmPerDisplayUnit: number | null = null;
  let pollTimeMs: number | null = null;
  let hasNotifiedValue = false;

  function handleReply(line: string): void {
    const reply = parseReply(line);
    if (reply?.kind === 'mode') {
      onChange({ mode: reply.mode });
    } else if (reply?.kind === 'value' && mmPerDisplayUnit !== null && !hasNotifiedValue) {
      onChange({ valueMm: reply.displayedValue * mmPerDisplayUnit });
    } else if (reply?.kind === 'unit' && pollTimeMs !== null) {
      mmPerDisplayUnit = reply.mmPerUnit;
      if (initialRequests.length === 0) onChange({ confirmedAtMs: pollTimeMs });
      pollTimeMs = null;
    }
  }

  async function pollInstrument(): Promise<void> {
    if (pollTimeMs !== null) return;
    const initialRequest = mmPerDisplayUnit === null ? undefined : initialRequests.shift();
    if (!initialRequest) pollTimeMs = clock.getTimeMs();
    await session.writeCharacteristic(request, encodeLine(initialRequest ?? SYLVAC_REQUESTS.unit));
  }

  async function readBatteryLevel(): Promise<void> {
    onChange({ batteryPct: decodeBatteryLevel(await session.readCharacteristic(BATTERY_LEVEL)) });
  }

  session.monitorCharacteristic(parameters, (bytes) => onChange(decodeParameters(bytes) ?? {}));
  session.monitorCharacteristic(measurement, (bytes) => {
    hasNotifiedValue = true;
    onChange({ valueMm: decodeMeasurement(bytes, mmPerCount) });
  });
  session.monitorCharacteristic(response, createLineReader(handleReply));
  session.monitorCharacteristic(button, createLineReader(onButtonPress));
  await readBatteryLevel();
  session.scheduleTask(pollInstrument, POLL_PERIOD_MS);
  session.scheduleTask(readBatteryLevel, BATTERY_READ_PERIOD_MS);
}
