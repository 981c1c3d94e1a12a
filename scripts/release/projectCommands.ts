import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs an installed package's command without network access, and returns its stdout. */
export function runPackageCommand(commandLine: string[], directory = PROJECT_DIRECTORY): string {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
