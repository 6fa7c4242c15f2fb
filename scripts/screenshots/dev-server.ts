import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { previewUrl } from '../../test/browser/support/chromium';

const startTimeoutMs = 60_000;

function isServerRunning(): Promise<boolean> {
  return fetch(`${previewUrl}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `npm run dev` unless it is running. A server started here ends with this process. */
export async function ensureDevServer(): Promise<void> {
  if (await isServerRunning()) return;
  const server = spawn('npm', ['run', 'dev'], { detached: true, stdio: 'ignore' });
  server.unref();
  process.once('exit', () => {
    // A negative id addresses the process group, which includes Metro.
    if (server.pid !== undefined && server.exitCode === null) process.kill(-server.pid);
  });
  const deadlineMs = Date.now() + startTimeoutMs;
  while (!(await isServerRunning())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${previewUrl} did not respond within ${startTimeoutMs} ms`);
    }
    await sleep(500);
  }
}
