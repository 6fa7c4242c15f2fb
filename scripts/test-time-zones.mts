import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';

import { Semaphore } from 'async-mutex';

const timeZones = [
  'America/New_York',
  'America/Bogota',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

// The time zone does not depend on the phone preset, so one preset is enough.
const jestArguments = [
  '--selectProjects',
  'node',
  'android',
  '--testPathPattern',
  '\\.zoned\\.test\\.|workbook',
  // Starting workers costs more than these few files, so the time zones run in parallel instead.
  '--runInBand',
];

async function testTimeZone(timeZone: string): Promise<void> {
  const jest = spawn('npx', ['jest', ...jestArguments], {
    env: { ...process.env, TZ: timeZone },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  // Jest reports on stderr, which is printed in one piece so that parallel runs do not interleave.
  const [report, [exitCode]] = await Promise.all([text(jest.stderr), once(jest, 'close')]);
  console.log(`Tested in ${timeZone}\n${report}`);
  if (exitCode !== 0) process.exitCode = 1;
}

const semaphore = new Semaphore(availableParallelism());
await Promise.all(
  timeZones.map((timeZone) => semaphore.runExclusive(() => testTimeZone(timeZone))),
);
