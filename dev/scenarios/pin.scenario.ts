import { lockAudit } from '../../src/services/pin/lock-audit';
import { setPin } from '../../src/services/pin/set-pin';
import { verifyPin } from '../../src/services/pin/verify-pin';
import { seedAudit } from '../sample-data/seed-audit';
import type { Driver } from '../scenario-runner/driver';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

const samplePin = '2580';
const wrongPin = '1111';

async function seedLockedAudit({ context }: ScenarioEnvironment): Promise<void> {
  const { auditId } = await seedAudit(context, { findings: [] });
  await setPin(context, samplePin);
  await lockAudit(context, auditId);
}

async function openPrompt(driver: Driver): Promise<void> {
  await driver.press('Crushing plant walkdown');
  await driver.press('Edit');
  await driver.waitForText('Enter your PIN');
}

async function pressDigits(driver: Driver, digits: string): Promise<void> {
  for (const digit of digits) await driver.press(digit);
}

async function openWarning(driver: Driver): Promise<void> {
  await driver.press('Settings');
  await driver.press('Set a PIN');
}

export const scenarios: Scenario[] = [
  { name: 'pin-no-recovery-warning', open: openWarning },
  {
    name: 'pin-set',
    async open(driver) {
      await openWarning(driver);
      await driver.press('Choose a PIN');
      await pressDigits(driver, '25801');
    },
  },
  {
    name: 'pin-enter',
    prepare: seedLockedAudit,
    async open(driver) {
      await openPrompt(driver);
      await pressDigits(driver, '25');
    },
  },
  {
    name: 'pin-wrong',
    prepare: seedLockedAudit,
    async open(driver) {
      await openPrompt(driver);
      await pressDigits(driver, wrongPin);
      await driver.press('Confirm PIN');
      await driver.waitForText('Wrong PIN');
    },
  },
  {
    name: 'pin-lockout',
    async prepare(environment) {
      await seedLockedAudit(environment);
      environment.setTime('2027-01-10T09:59:47');
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await verifyPin(environment.context, wrongPin, 'changePin');
      }
    },
    async open(driver) {
      await openPrompt(driver);
      await driver.waitForText('Too many tries');
    },
  },
  {
    name: 'pin-remove',
    prepare: seedLockedAudit,
    async open(driver) {
      await driver.press('Settings');
      await driver.press('Remove PIN');
    },
  },
];
