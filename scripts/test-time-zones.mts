import { spawnSync } from 'node:child_process';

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
];

for (const timeZone of timeZones) {
  console.log(`Testing in ${timeZone}`);
  const { status } = spawnSync('npx', ['jest', ...jestArguments], {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
  if (status !== 0) process.exitCode = 1;
}
