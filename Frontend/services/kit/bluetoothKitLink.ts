import { createStore } from 'zustand/vanilla';

import type { ConnectionPhase, ConnectionStatus, DeviceScan } from '../bluetooth/bluetoothStatus';
import type { Central } from '../bluetooth/central';
import { createDeviceConnection, type DeviceConnection } from '../bluetooth/deviceConnection';
import { createDeviceScan } from '../bluetooth/deviceScan';
import { createEmitter } from '../utils/emitter';
import { createAimMonitor } from './aimMonitor';
import {
  type AimStatus,
  type KitLink,
  type KitSample,
  type KitState,
  MAX_SAMPLE_AGE_MS,
  UNIT_ROLES,
  type UnitRole,
  type UnitStatus,
} from './KitLink';
import { type DiscoveredUnit, KIT_PROFILES, parseKitAdvertisement, type UnitIdentity } from './kitProfile';
import { createSamplePairer } from './samplePairing';
import { startUnitStream } from './unitStream';

export type BluetoothUnitStatus = UnitStatus & UnitIdentity & ConnectionStatus;

export interface BluetoothKitState extends KitState {
  units: Record<UnitRole, BluetoothUnitStatus | null>;
}

export interface BluetoothKitLink extends KitLink {
  getState: () => BluetoothKitState;
  scan: DeviceScan<DiscoveredUnit>;
  aim: AimStatus;
  /** Replaces the unit of the same role, and any unit of another kit, which may be on another machine. */
  connectUnit: (unit: UnitIdentity) => void;
  /** Connects units by id, without scanning or asking for permission. Does nothing once a unit is selected. */
  restoreUnits: (units: readonly UnitIdentity[]) => void;
  disconnect: () => void;
}

interface SelectedUnit {
  identity: UnitIdentity;
  connection: DeviceConnection;
  batteryPct: number | null;
}

/** The kit has the first of these phases that either unit has. */
const PHASE_PRECEDENCE: readonly ConnectionPhase[] = ['disconnected', 'lost', 'reconnecting', 'connecting'];

function getUnitStatus(unit: SelectedUnit | undefined): BluetoothUnitStatus | null {
  if (!unit) return null;
  const { identity, connection, batteryPct } = unit;
  return { ...identity, ...connection.getStatus(), model: KIT_PROFILES[identity.modelId].model, batteryPct };
}

function computeKitState(selectedUnits: ReadonlyMap<UnitRole, SelectedUnit>): BluetoothKitState {
  const units = { S: getUnitStatus(selectedUnits.get('S')), M: getUnitStatus(selectedUnits.get('M')) };
  const unitPhases = UNIT_ROLES.map((role) => units[role]?.phase ?? 'disconnected');
  const phase = PHASE_PRECEDENCE.find((candidate) => unitPhases.includes(candidate)) ?? 'connected';
  const deadlineMs = Math.min(...UNIT_ROLES.map((role) => units[role]?.reconnectDeadlineMs ?? Infinity));
  return { phase, units, reconnectDeadlineMs: phase === 'reconnecting' ? deadlineMs : null };
}

function markOutOfRange({ timeMs, stationary, movable }: KitSample): KitSample {
  return { timeMs, stationary: { ...stationary, isOutOfRange: true }, movable: { ...movable, isOutOfRange: true } };
}

export function createBluetoothKitLink(central: Central): BluetoothKitLink {
  const { clock, radio } = central;
  const selectedUnits = new Map<UnitRole, SelectedUnit>();
  const state = createStore(() => computeKitState(selectedUnits));
  const samples = createEmitter<KitSample>();
  const rawSamples = createEmitter<KitSample>();
  const aim = createAimMonitor();
  const serviceUuids = Object.values(KIT_PROFILES).map((profile) => profile.serviceUuid);
  const scan = createDeviceScan(central, serviceUuids, parseKitAdvertisement);
  const publishState = (): void => state.setState(computeKitState(selectedUnits));

  const addSample = createSamplePairer((pair) => {
    if (state.getState().phase !== 'connected' || clock.getTimeMs() - pair.timeMs >= MAX_SAMPLE_AGE_MS) return;
    samples.emit(aim.checkSample(pair) ? pair : markOutOfRange(pair));
    rawSamples.emit(pair);
  });

  function selectUnit({ deviceId, role, modelId, kitNumber }: UnitIdentity): SelectedUnit {
    const identity = { deviceId, role, modelId, kitNumber };
    const connection = createDeviceConnection(central, {
      deviceId,
      onStatusChange: publishState,
      startStream(session, reportFreshData) {
        aim.reportInterruption();
        return startUnitStream(session, {
          unit: identity,
          clock,
          onBatteryLevel(batteryPct) {
            if (batteryPct === unit.batteryPct) return;
            unit.batteryPct = batteryPct;
            publishState();
          },
          onSample(sample) {
            reportFreshData();
            addSample(role, sample);
          },
        });
      },
    });
    const unit: SelectedUnit = { identity, connection, batteryPct: null };
    selectedUnits.set(role, unit);
    return unit;
  }

  function deselectUnit({ identity, connection }: SelectedUnit): void {
    connection.close();
    selectedUnits.delete(identity.role);
  }

  function connectUnit(identity: UnitIdentity): void {
    selectedUnits.forEach((unit) => {
      const { deviceId, role, modelId, kitNumber } = unit.identity;
      const isSameKit = kitNumber === identity.kitNumber && modelId === identity.modelId;
      if (!isSameKit || (role === identity.role) !== (deviceId === identity.deviceId)) deselectUnit(unit);
    });
    (selectedUnits.get(identity.role) ?? selectUnit(identity)).connection.connect();
  }

  // A selected unit that had stopped connecting starts again when a scan discovers it.
  let discoveredCount = 0;
  scan.subscribeToState(() => {
    const { devices } = scan.getState();
    const newDevices = devices.slice(discoveredCount);
    discoveredCount = devices.length;
    newDevices
      .filter(({ role, deviceId }) => selectedUnits.get(role)?.identity.deviceId === deviceId)
      .forEach(connectUnit);
  });

  return {
    getState: state.getState,
    subscribeToState: state.subscribe,
    subscribeToSamples: samples.subscribe,
    scan,
    aim: { ...aim, subscribeToRawSamples: rawSamples.subscribe },
    connectUnit,
    restoreUnits(units) {
      if (selectedUnits.size > 0) return;
      units.forEach(connectUnit);
      void radio.restoreAccess();
    },
    reconnect() {
      selectedUnits.forEach(({ connection }) => connection.connect());
      void radio.requestAccess();
    },
    disconnect() {
      selectedUnits.forEach(deselectUnit);
      publishState();
    },
  };
}
