import { fork } from 'node:child_process';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createStandInServer } from './createStandInServer';

const LOOPBACK_ADDRESS = '127.0.0.1';
const ANY_FREE_PORT = 0;
const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs `expo start` with this script's arguments. Either process exiting stops the other. */
function startMetro(standInUrl: string): void {
  const metroProcess = fork(
    require.resolve('expo/bin/cli'),
    ['start', DEV_PROJECT_DIRECTORY, '--dev-client', '--web', ...process.argv.slice(2)],
    {
      // Expo CLI must not inherit the TypeScript loader of this process.
      execArgv: [],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...process.env,
        EXPO_PUBLIC_STAND_IN_URL: standInUrl,
      },
    },
  );
  metroProcess.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => metroProcess.kill(signal));
  }
}

const standInServer = createStandInServer().listen(ANY_FREE_PORT, LOOPBACK_ADDRESS, (error) => {
  if (error) throw error;
  const { port } = standInServer.address() as AddressInfo;
  startMetro(`http://${LOOPBACK_ADDRESS}:${port}`);
});
