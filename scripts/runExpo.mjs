import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** These stop the network requests of the CLI itself, so that every script works offline. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * @param {string[]} args
 * @returns {void}
 */
export function runExpo(args) {
  const { status, signal } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} exited with ${status ?? signal}`);
}
