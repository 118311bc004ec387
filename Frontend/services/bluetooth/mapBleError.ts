import { z } from 'zod';

import { BluetoothError, type BluetoothFailure } from './BleTransport';

/** Keys are the values of react-native-ble-plx's `BleErrorCode`. */
const FAILURES_BY_ERROR_CODE: Record<number, BluetoothFailure> = {
  2: 'cancelled',
  3: 'timeout',
  100: 'unsupported',
  101: 'unauthorized',
  102: 'radioOff',
  103: 'radioOff',
  104: 'radioOff',
  200: 'connectionFailed',
  201: 'connectionFailed',
  203: 'connectionFailed',
  204: 'connectionFailed',
  205: 'connectionFailed',
  300: 'connectionFailed',
  302: 'incompatibleDevice',
  403: 'connectionFailed',
  404: 'incompatibleDevice',
  503: 'incompatibleDevice',
  600: 'scanFailed',
  601: 'locationOff',
};

/** The library has no code for a refused pairing; it passes on these codes of the platform. */
const PAIRING_ERROR_CODES = {
  /** Insufficient authentication, key size and encryption. Android reuses 8, insufficient authorisation, for link loss. */
  attErrorCode: [5, 12, 15],
  /** GATT_AUTH_FAIL and GATT_NOT_ENCRYPTED. */
  androidErrorCode: [0x89, 0x8e],
  /** `CBError.peerRemovedPairingInformation` and `CBError.encryptionTimedOut`. */
  iosErrorCode: [14, 15],
};

const codeSchema = z.number().catch(-1);
const bleErrorSchema = z.object({
  errorCode: codeSchema,
  attErrorCode: codeSchema,
  androidErrorCode: codeSchema,
  iosErrorCode: codeSchema,
});

/** Maps an error of react-native-ble-plx by its codes. */
export function mapBleError(error: unknown): BluetoothError {
  const codes = bleErrorSchema.safeParse(error).data;
  if (!codes) return new BluetoothError('unknown', error);
  const isPairingRefused =
    PAIRING_ERROR_CODES.attErrorCode.includes(codes.attErrorCode) ||
    PAIRING_ERROR_CODES.androidErrorCode.includes(codes.androidErrorCode) ||
    PAIRING_ERROR_CODES.iosErrorCode.includes(codes.iosErrorCode);
  const failure = isPairingRefused ? 'pairingRefused' : FAILURES_BY_ERROR_CODE[codes.errorCode];
  return new BluetoothError(failure ?? 'unknown', error);
}
