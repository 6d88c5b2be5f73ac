import { execFileSync } from 'node:child_process';

/** Without these, the CLI waits for Expo's servers. Its `--offline` flag would also serve the preview to the LAN. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI to completion without network access, and throws when it fails. */
export function runExpoCli(cliArguments: readonly string[], workingDirectory: string = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
}
