import type { Clock, Unsubscribe } from '../device/clock';
import type { Advertisement, BleTransport, BluetoothError } from './BleTransport';
import type { ScanPhase } from './bluetoothStatus';
import type { Radio } from './radio';

const SCAN_DURATION_MS = 20_000;
/** Android fails, or silently ignores, a sixth start within 30 s. */
const MAX_STARTS_PER_WINDOW = 4;
const START_WINDOW_MS = 30_000;
/** Connecting directly after a scan makes GATT error 133 more likely. */
const CONNECT_DELAY_MS = 500;
/** Keeps consecutive connection attempts from using up the scan starts. */
const RESUME_DELAY_MS = 1000;

export interface ScanRequest {
  serviceUuids: readonly string[];
  onAdvertisement: (advertisement: Advertisement) => void;
  hasFoundDevice: (deviceId: string) => boolean;
  onEnd: (phase: Exclude<ScanPhase, 'scanning'>) => void;
}

/** The only owner of the transport's scan. */
export interface Scanner {
  /** Ends any other request. */
  startScan: (request: ScanRequest) => void;
  /** Does nothing unless `request` is the current one. */
  stopScan: (request: ScanRequest) => void;
  /** Whether a scan is under way that has not found `deviceId`. */
  isScanningWithout: (deviceId: string) => boolean;
  /** Runs `operation` once the radio has been idle for `CONNECT_DELAY_MS`, and scans on afterwards. */
  runWithScanPaused: (operation: () => Promise<void>) => Promise<void>;
}

export function createScanner(transport: BleTransport, radio: Radio, clock: Clock): Scanner {
  let request: ScanRequest | null = null;
  /** The transport's scan, and the request that it serves. */
  let activeScan: { request: ScanRequest } | null = null;
  let pendingStop: Promise<void> | null = null;
  let startTimesMs: number[] = [];
  let stopTimeMs = -Infinity;
  let resumeTimeMs = -Infinity;
  let pauseCount = 0;
  let cancelDelayedStart: Unsubscribe | null = null;
  let cancelScanTimeout: Unsubscribe | null = null;

  function endRequest(phase: Parameters<ScanRequest['onEnd']>[0]): void {
    const endedRequest = request;
    request = null;
    updateTransportScan();
    endedRequest?.onEnd(phase);
  }

  function handleScanError({ failure }: BluetoothError): void {
    // The radio state reports this too, and the scan starts again when the radio is back.
    if (failure === 'radioOff') return;
    if (failure === 'unauthorized') void radio.restoreAccess();
    endRequest(failure === 'locationOff' ? 'locationOff' : 'failed');
  }

  function startTransportScan(scanRequest: ScanRequest): void {
    const scan = { request: scanRequest };
    activeScan = scan;
    startTimesMs = [...startTimesMs, clock.getTimeMs()].slice(-MAX_STARTS_PER_WINDOW);
    cancelScanTimeout ??= clock.scheduleTimeout(() => endRequest('finished'), SCAN_DURATION_MS);
    transport.startScan(scanRequest.serviceUuids, {
      onValue(advertisement) {
        if (activeScan === scan) scanRequest.onAdvertisement(advertisement);
      },
      onError(error) {
        if (activeScan === scan) handleScanError(error);
      },
    });
  }

  function stopTransportScan(): void {
    activeScan = null;
    pendingStop = transport.stopScan().then(() => {
      pendingStop = null;
      stopTimeMs = clock.getTimeMs();
      updateTransportScan();
    });
  }

  function updateTransportScan(): void {
    cancelDelayedStart?.();
    const readyRequest = radio.getAvailability() === 'ready' ? request : null;
    if (!readyRequest) {
      cancelScanTimeout?.();
      cancelScanTimeout = null;
    }
    const dueRequest = pauseCount === 0 ? readyRequest : null;
    if (activeScan && activeScan.request !== dueRequest) stopTransportScan();
    if (activeScan || pendingStop || !dueRequest) return;
    const windowEndMs = (startTimesMs.at(-MAX_STARTS_PER_WINDOW) ?? -Infinity) + START_WINDOW_MS;
    const delayMs = Math.min(Math.max(windowEndMs, resumeTimeMs) - clock.getTimeMs(), START_WINDOW_MS);
    if (delayMs > 0) cancelDelayedStart = clock.scheduleTimeout(() => startTransportScan(dueRequest), delayMs);
    else startTransportScan(dueRequest);
  }

  radio.subscribeToAvailability(updateTransportScan);

  return {
    startScan(nextRequest) {
      endRequest('idle');
      request = nextRequest;
      updateTransportScan();
    },
    stopScan(stoppedRequest) {
      if (request === stoppedRequest) endRequest('idle');
    },
    isScanningWithout: (deviceId) => request !== null && !request.hasFoundDevice(deviceId),
    async runWithScanPaused(operation) {
      pauseCount += 1;
      updateTransportScan();
      try {
        await pendingStop;
        const delayMs = Math.min(stopTimeMs - clock.getTimeMs(), 0) + CONNECT_DELAY_MS;
        if (delayMs > 0) await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, delayMs));
        await operation();
      } finally {
        pauseCount -= 1;
        resumeTimeMs = clock.getTimeMs() + RESUME_DELAY_MS;
        updateTransportScan();
      }
    },
  };
}
