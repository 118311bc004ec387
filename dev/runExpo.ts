import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI offline from the project root, and returns its standard output. */
export function runExpo(commandArguments: readonly string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    maxBuffer: 64 * 2 ** 20,
  });
}
