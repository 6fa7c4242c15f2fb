import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const projectRoot = path.resolve(__dirname, '../..');
const prebuildInputs = ['app.json', 'package.json', 'assets', 'plugins'];

/** Generates `android/` and `ios/` in `outputDirectory`, offline, from a copy of the configuration. */
export function runPrebuild(outputDirectory: string) {
  for (const name of prebuildInputs) {
    cpSync(path.join(projectRoot, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(projectRoot, 'node_modules'), path.join(outputDirectory, 'node_modules'));

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
