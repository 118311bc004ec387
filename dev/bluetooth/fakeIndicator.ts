import { createStore, type StoreApi } from 'zustand/vanilla';

import { MM_PER_INCH } from '../../Frontend/services/domain';
import {
  createLineReader,
  encodeLine,
  MEASURING_MODES,
  type MeasuringMode,
  PRESENTATION_FORMAT_UUID,
  SYLVAC_CHARACTERISTICS,
} from '../../Frontend/services/indicators/sylvacCodec';
import { createFakePeripheral, type FakeEnvironment, type FakePeripheral } from './fakePeripheral';
import { createBytes } from './kitEncoding';

export interface IndicatorSettings {
  mode: MeasuringMode;
  /** Counts down as the plunger is pushed in. */
  isReversed: boolean;
  isInvalid: boolean;
  displayUnit: 'mm' | 'inch';
}

export interface FakeIndicator extends FakePeripheral {
  settings: StoreApi<IndicatorSettings>;
  /** Pushes the plunger in by 1 mm for three values, then releases it. */
  pressPlunger: () => void;
  pressButton: () => void;
  setZero: () => void;
}

/** Signed 32-bit counts of 10^-9 m. */
const PRESENTATION_FORMAT = Uint8Array.of(0x10, 0xf7, 0x01, 0x27, 0x01, 0x00, 0x00);
const COUNTS_PER_MM = 1e6;
const INVALID_COUNT = 0x7fffffff;
const VALUE_PERIOD_MS = 250;
const PRESS_TRAVEL_MM = 1;
const PRESS_VALUE_COUNT = 3;
const MODE_REPLIES: Record<MeasuringMode, string> = { normal: 'NOR', minimum: 'MIN', maximum: 'MAX', tir: 'DEL' };

/** A Sylvac indicator with a resolution of 1 µm. It notifies only changes, and nothing on subscription. */
export function createFakeIndicator(
  environment: FakeEnvironment,
  deviceId: string,
  getTravelMm: () => number,
): FakeIndicator {
  const { measurement, parameters, button, response } = SYLVAC_CHARACTERISTICS;
  const settings = createStore<IndicatorSettings>(() => ({
    mode: 'normal',
    isReversed: false,
    isInvalid: false,
    displayUnit: 'mm',
  }));
  let zeroTravelMm = -2.5;
  let pressedValueCount = 0;
  let displayedMm = 0;

  /** In the minimum, maximum and TIR modes, the display does not follow the plunger. */
  function updateDisplay(): void {
    const { mode, isReversed } = settings.getState();
    const travelMm = getTravelMm() - zeroTravelMm + (pressedValueCount > 0 ? PRESS_TRAVEL_MM : 0);
    if (mode === 'normal') displayedMm = Number((isReversed ? -travelMm : travelMm).toFixed(3));
  }

  function formatDisplay(): string {
    const { displayUnit, isInvalid } = settings.getState();
    const magnitudeMm = Math.abs(displayedMm);
    const digits = displayUnit === 'mm' ? magnitudeMm.toFixed(3) : (magnitudeMm / MM_PER_INCH).toFixed(5);
    return isInvalid ? 'ERR0' : `${displayedMm < 0 ? '-' : '+'}${digits.padStart(7, '0')}`;
  }

  function readNotifiedValues(): { count: number; parameterBits: number } {
    const { mode, displayUnit, isInvalid } = settings.getState();
    updateDisplay();
    return {
      count: isInvalid ? INVALID_COUNT : Math.round(displayedMm * COUNTS_PER_MM),
      parameterBits: (displayUnit === 'mm' ? 0x1300 : 0x2300) | MEASURING_MODES.indexOf(mode),
    };
  }

  function answerRequest(request: string): void {
    const { mode, displayUnit } = settings.getState();
    const replies: Record<string, string> = {
      'UNI?': displayUnit === 'mm' ? 'MM' : 'IN',
      'MOD?': MODE_REPLIES[mode],
      '?': formatDisplay(),
    };
    peripheral.sendNotification(response.characteristicUuid, encodeLine(replies[request] ?? 'ERR1'));
  }

  const readRequestChunk = createLineReader(answerRequest);
  const peripheral = createFakePeripheral(environment, {
    advertisement: { deviceId, name: 'SY289', rssiDbm: -58, serviceData: {} },
    readAttribute: (uuid) => (uuid === PRESENTATION_FORMAT_UUID ? PRESENTATION_FORMAT : null),
    writeAttribute: (_uuid, bytes) => readRequestChunk(bytes),
    startNotifying() {
      let notified = readNotifiedValues();
      function notifyChanges(): void {
        // The link layer holds a notification back until it gets through, and never drops it.
        if (peripheral.faults.getState().isStalled) return;
        const { count, parameterBits } = readNotifiedValues();
        if (parameterBits !== notified.parameterBits) {
          const bytes = createBytes(2, (view) => view.setUint16(0, parameterBits, true));
          peripheral.sendNotification(parameters.characteristicUuid, bytes);
        }
        if (count !== notified.count) {
          const bytes = createBytes(4, (view) => view.setInt32(0, count, true));
          peripheral.sendNotification(measurement.characteristicUuid, bytes);
        }
        notified = { count, parameterBits };
        pressedValueCount = Math.max(pressedValueCount - 1, 0);
      }
      return environment.clock.scheduleInterval(notifyChanges, VALUE_PERIOD_MS);
    },
  });

  return {
    ...peripheral,
    settings,
    pressPlunger: () => void (pressedValueCount = PRESS_VALUE_COUNT),
    pressButton: () => peripheral.sendNotification(button.characteristicUuid, encodeLine(formatDisplay())),
    setZero: () => void (zeroTravelMm = getTravelMm()),
  };
}
