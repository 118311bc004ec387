import type { Unsubscribe } from '../../Frontend/services/device/clock';
import { type KitSample, UNIT_ROLES, type UnitRole } from '../../Frontend/services/kit/KitLink';
import type { KitPacket } from '../../Frontend/services/kit/kitPacket';
import { KIT_PROFILES, type KitModelId, type UnitIdentity } from '../../Frontend/services/kit/kitProfile';
import type { Simulator } from '../../Frontend/services/simulator/simulator';
import { createEmitter } from '../../Frontend/services/utils/emitter';
import { clampNumber } from '../../Frontend/services/utils/numbers';
import { createFakePeripheral, type FakeEnvironment, type FakePeripheral } from './fakePeripheral';
import { createBytes, encodeKitPacket, encodeServiceData } from './kitEncoding';

export interface SentPacket extends KitPacket {
  /** When the sample was due, on the app's clock. A busy thread sends it later. */
  timeMs: number;
}

export interface FakeKit {
  units: Record<UnitRole, FakePeripheral & { identity: UnitIdentity }>;
  /** `isStaggered` makes the M unit sample half a period after the S unit: the worst case for pairing. */
  setPacketRate: (rateHz: number, options?: { isStaggered?: boolean }) => void;
  getPacketRate: () => number;
  /** Calls `listener` just before each packet is handed to the link. */
  subscribeToPackets: (listener: (packet: SentPacket) => void) => Unsubscribe;
}

interface FakeKitOptions {
  simulator: Pick<Simulator, 'takeSample'>;
  modelId: KitModelId;
  kitNumber: number;
  rssiDbm: number;
}

/** The S unit's clock wraps 10 s after the start, and its sequence number after 100 packets. */
const UNIT_CLOCKS = {
  S: { startMs: 2 ** 32 - 10_000, rate: 1 + 120e-6, firstSequenceNumber: 2 ** 16 - 100 },
  M: { startMs: 7_654_321, rate: 1 - 90e-6, firstSequenceNumber: 0 },
};
const DEFAULT_RATE_HZ = 20;
/** Packets that fell due while timers did not run arrive in a burst, as from a phone's buffer. */
const MAX_BACKLOG_MS = 2000;

/** Two measuring units that follow docs/kit-profile.md, on the simulator's machine. */
export function createFakeKit(
  environment: FakeEnvironment,
  { simulator, modelId, kitNumber, rssiDbm }: FakeKitOptions,
): FakeKit {
  const { clock } = environment;
  const profile = KIT_PROFILES[modelId];
  const startMs = clock.getTimeMs();
  const sentPackets = createEmitter<SentPacket>();
  const ticks = createEmitter<{ sample: KitSample; roles: readonly UnitRole[] }>();
  let timing = { rateHz: DEFAULT_RATE_HZ, isStaggered: false };
  let tickCount = 0;
  let cancelTick: Unsubscribe | null = null;

  const getTickPeriod = (): number => (timing.isStaggered ? 500 : 1000) / timing.rateHz;

  function scheduleTick(firstDueMs: number): void {
    cancelTick = clock.scheduleTimeout(
      () => {
        const timeMs = clock.getTimeMs();
        let dueMs = clampNumber(firstDueMs, timeMs - MAX_BACKLOG_MS, timeMs);
        for (; dueMs <= timeMs; dueMs += getTickPeriod()) {
          tickCount += 1;
          const roles = UNIT_ROLES.filter((_role, index) => !timing.isStaggered || index === tickCount % 2);
          ticks.emit({ sample: { ...simulator.takeSample(), timeMs: dueMs }, roles });
        }
        if (ticks.getListenerCount() > 0) scheduleTick(dueMs);
      },
      Math.max(firstDueMs - clock.getTimeMs(), 0),
    );
  }

  function createUnit(role: UnitRole): FakeKit['units'][UnitRole] {
    const identity = { deviceId: `fake-${kitNumber}-${role}`, role, modelId, kitNumber };
    const unitClock = UNIT_CLOCKS[role];
    const getUnitTime = (timeMs: number): number => (unitClock.startMs + (timeMs - startMs) * unitClock.rate) >>> 0;
    let sequenceNumber = unitClock.firstSequenceNumber;

    function sendSample({ timeMs, stationary, movable }: KitSample): void {
      const { batteryPct, isOutOfRange } = peripheral.faults.getState();
      const sample = role === 'S' ? stationary : movable;
      sequenceNumber = (sequenceNumber + 1) % 2 ** 16;
      const packet = {
        ...(isOutOfRange ? { ...sample, detectorMm: 0, isOutOfRange } : sample),
        role,
        sequenceNumber,
        batteryPct,
        timeMs,
        unitTimeMs: getUnitTime(timeMs),
      };
      sentPackets.emit(packet);
      peripheral.sendNotification(profile.sample.characteristicUuid, encodeKitPacket(packet));
    }

    const serviceData = { [profile.serviceUuid]: encodeServiceData(identity) };
    const peripheral = createFakePeripheral(environment, {
      advertisement: { deviceId: identity.deviceId, name: null, rssiDbm, serviceData },
      readAttribute: (uuid) =>
        uuid === profile.clock.characteristicUuid
          ? createBytes(4, (view) => view.setUint32(0, getUnitTime(clock.getTimeMs()), true))
          : null,
      startNotifying() {
        if (ticks.getListenerCount() === 0) scheduleTick(clock.getTimeMs() + getTickPeriod());
        const unsubscribe = ticks.subscribe(({ sample, roles }) => roles.includes(role) && sendSample(sample));
        return () => {
          unsubscribe();
          if (ticks.getListenerCount() === 0) cancelTick?.();
        };
      },
    });
    return { ...peripheral, identity };
  }

  return {
    units: { S: createUnit('S'), M: createUnit('M') },
    setPacketRate(rateHz, { isStaggered = false } = {}) {
      timing = { rateHz, isStaggered };
    },
    getPacketRate: () => timing.rateHz,
    subscribeToPackets: sentPackets.subscribe,
  };
}
