import type { Unsubscribe } from '../device/clock';
import type { BluetoothFailure } from './BleTransport';
import type { ConnectionPhase, ConnectionStatus } from './bluetoothStatus';
import type { Central } from './central';
import { type GattSession, type GattSessionHandle, openGattSession } from './gattSession';

const RECONNECT_TIMEOUT_MS = 30_000;
/** A first connection is retried three times. */
const MAX_INITIAL_ATTEMPTS = 4;
const SUPERVISION_PERIOD_MS = 250;
/**
 * The phone reports link loss only after 5 to 20 s, so silence is supervised here. It is counted in periods,
 * not in time: after a suspension or a blocked thread, queued packets get their turn before the link is judged.
 */
const SILENT_PERIODS_TO_PAUSE = 5;
const SILENT_PERIODS_TO_DISCONNECT = 12;

export interface DeviceConnectionOptions {
  deviceId: string;
  /** Runs after every connection. The stream calls `reportFreshData` for each valid, fresh value. */
  startStream: (session: GattSession, reportFreshData: () => void) => Promise<void>;
  onStatusChange: () => void;
}

/** Keeps one device connected: retries, supervision of silence, and the reconnection deadline. */
export interface DeviceConnection {
  getStatus: () => ConnectionStatus;
  /** Starts `connecting` from `disconnected`, and `reconnecting` from `lost`. */
  connect: () => void;
  /** Disconnects for good, without a status change. */
  close: () => void;
}

export function createDeviceConnection(
  central: Central,
  { deviceId, startStream, onStatusChange }: DeviceConnectionOptions,
): DeviceConnection {
  const { clock, radio, scanner, lifecycle } = central;
  let status: ConnectionStatus = { phase: 'disconnected', failure: null, reconnectDeadlineMs: null };
  let sessionHandle: GattSessionHandle | null = null;
  let stopSupervision: Unsubscribe | null = null;
  /** Null until the session's stream has started. */
  let silentPeriodCount: number | null = null;
  let attemptCount = 0;
  let deadlineMs = 0;

  function setPhase(phase: ConnectionPhase, failure: BluetoothFailure | null = null): void {
    attemptCount = 0;
    deadlineMs = clock.getTimeMs() + RECONNECT_TIMEOUT_MS;
    status = { phase, failure, reconnectDeadlineMs: phase === 'reconnecting' ? deadlineMs : null };
    onStatusChange();
  }

  function endSession(): void {
    sessionHandle?.close();
    sessionHandle = null;
    silentPeriodCount = null;
  }

  function startSupervision(): void {
    stopSupervision ??= clock.scheduleInterval(superviseConnection, SUPERVISION_PERIOD_MS);
  }

  function stopConnecting(): void {
    endSession();
    stopSupervision?.();
    stopSupervision = null;
  }

  function reportFreshData(): void {
    silentPeriodCount = 0;
    if (status.phase !== 'connected') setPhase('connected');
  }

  function handleFailure(failure: BluetoothFailure): void {
    endSession();
    if (failure === 'unauthorized') void radio.restoreAccess();
    const isPermanent = failure === 'pairingRefused' || failure === 'incompatibleDevice';
    if (status.phase === 'connected') {
      setPhase('reconnecting');
    } else if (status.phase === 'connecting' && (isPermanent || attemptCount >= MAX_INITIAL_ATTEMPTS)) {
      stopConnecting();
      setPhase('disconnected', failure);
    } else if (status.phase === 'lost' || failure === 'pairingRefused') {
      // Retrying a refused pairing would show the system's dialog again and again.
      stopConnecting();
      setPhase('lost', failure);
    }
  }

  function attemptConnection(): void {
    // Attempts pause the scan, so a device that is not advertising waits until the scan has ended.
    if (scanner.isScanningWithout(deviceId)) {
      if (!sessionHandle?.isConnected()) endSession();
      return;
    }
    if (sessionHandle || radio.getAvailability() !== 'ready') return;
    attemptCount += 1;
    startSupervision();
    sessionHandle = openGattSession(central, {
      deviceId,
      startStream: (session) => startStream(session, reportFreshData),
      onStarted: () => (silentPeriodCount ??= 0),
      onFailure: handleFailure,
    });
  }

  function enforceDeadline(): void {
    if (clock.getTimeMs() < deadlineMs) return;
    if (status.phase === 'reconnecting') {
      stopConnecting();
      setPhase('lost');
    } else if (status.phase === 'connecting' && !sessionHandle) {
      stopConnecting();
      setPhase('disconnected', 'timeout');
    }
  }

  function superviseConnection(): void {
    if (silentPeriodCount !== null) {
      silentPeriodCount += 1;
      if (silentPeriodCount >= SILENT_PERIODS_TO_DISCONNECT) handleFailure('timeout');
      else if (silentPeriodCount >= SILENT_PERIODS_TO_PAUSE && status.phase === 'connected') setPhase('reconnecting');
    }
    enforceDeadline();
    if (status.phase === 'connecting' || status.phase === 'reconnecting') attemptConnection();
  }

  function connect(): void {
    if (status.phase !== 'disconnected' && status.phase !== 'lost') return;
    startSupervision();
    setPhase(status.phase === 'lost' ? 'reconnecting' : 'connecting');
    attemptConnection();
  }

  const unsubscribeFromRadio = radio.subscribeToAvailability(() => {
    if (radio.getAvailability() === 'ready') connect();
    else if (sessionHandle) handleFailure('radioOff');
  });

  // No attempt ran while the app was suspended, so an expired deadline still gets one.
  const unsubscribeFromResume = lifecycle.subscribeToResume(() => {
    enforceDeadline();
    if (status.phase === 'lost' && status.failure !== 'pairingRefused') attemptConnection();
  });

  return {
    getStatus: () => status,
    connect,
    close() {
      unsubscribeFromRadio();
      unsubscribeFromResume();
      stopConnecting();
    },
  };
}
