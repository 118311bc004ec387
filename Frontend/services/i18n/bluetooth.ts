import type { BluetoothFailure } from '../bluetooth/BleTransport';
import type { BluetoothProblem, ConnectionPhase } from '../bluetooth/bluetoothStatus';

const FAILURE_MESSAGES: Partial<Record<BluetoothFailure, string>> = {
  pairingRefused:
    'Pairing was refused. Tap again and accept the request. If none appears, forget the device in Bluetooth settings first.',
  incompatibleDevice: 'Collinear cannot read this device. Choose another.',
};

export const bluetoothText = {
  problem: {
    off: { title: 'Bluetooth is off', message: 'Turn it on in Settings, under Bluetooth, then come back.' },
    denied: {
      title: 'Bluetooth permission needed',
      message: 'Collinear uses it only to talk to your instruments. Older Android versions call it Location.',
    },
    blocked: {
      title: 'Bluetooth permission is off',
      message: 'In Settings, allow Collinear to use Bluetooth. Android calls it Nearby devices, or Location.',
    },
    unsupported: { title: 'No Bluetooth on this device', message: 'You can still type in readings or results.' },
    locationOff: {
      title: 'Location is off',
      message:
        'This Android version finds Bluetooth devices only with Location on. Collinear never reads your position.',
    },
    scanFailed: { title: 'The search did not start', message: 'Turn Bluetooth off and on, then try again.' },
  } satisfies Record<BluetoothProblem, { title: string; message: string }>,
  openSettings: 'Open settings',
  phase: {
    disconnected: 'Not connected',
    connecting: 'Connecting',
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    lost: 'Connection lost',
  } satisfies Record<ConnectionPhase, string>,
  connect: 'Connect',
  signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
  formatBattery: (batteryPct: number): string => `Battery ${batteryPct}%`,
  formatLowBattery: (batteryPct: number): string => `Battery low: ${batteryPct}%`,
  formatFailure: (failure: BluetoothFailure): string =>
    FAILURE_MESSAGES[failure] ?? 'Could not connect. Switch it on, move closer and tap again.',
  formatPausedTitle: (deviceNames: readonly string[]): string => `Paused: no signal from ${deviceNames.join(' and ')}`,
  formatPausedMessage: (secondCount: number): string =>
    `Reconnecting for ${secondCount} s more. Your readings are kept.`,
  formatLostTitle: (deviceNames: readonly string[]): string => `Could not reconnect ${deviceNames.join(' and ')}`,
  lostMessage: 'Check the power and move closer. Your readings are kept.',
  reconnect: 'Reconnect',
} as const;
