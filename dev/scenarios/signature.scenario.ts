import { seedAudit } from '../sample-data/seed-audit';
import { seedAnswers, sendRequest } from '../sample-data/seed-exchange';
import type { Driver, RelativePoint } from '../scenario-runner/driver';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

/** A row of loops that shrink from left to right. */
const signaturePoints = Array.from({ length: 40 }, (_, index): RelativePoint => {
  const angle = index * 0.72;
  const amplitude = 0.2 - index * 0.0045;
  return [
    0.14 + index * 0.018 + 0.25 * amplitude * Math.sin(angle),
    0.6 - amplitude * (1 - Math.cos(angle)),
  ];
});

async function prepareDraft({ context }: ScenarioEnvironment): Promise<void> {
  await seedAudit(context);
}

async function openSignOff(driver: Driver): Promise<void> {
  await driver.press('Crushing plant walkdown');
  await driver.press('Sign off');
  await driver.waitForText('Sign above the line');
}

async function openAndDraw(driver: Driver): Promise<void> {
  await openSignOff(driver);
  await driver.draw('Signature pad', signaturePoints);
}

export const scenarios: Scenario[] = [
  { name: 'signature-auditor-empty', prepare: prepareDraft, open: openSignOff },
  { name: 'signature-auditor-signed', prepare: prepareDraft, open: openAndDraw },
  {
    name: 'signature-discard',
    prepare: prepareDraft,
    async open(driver) {
      await openAndDraw(driver);
      await driver.press('Close');
    },
  },
  {
    name: 'signature-auditee',
    async prepare(auditee) {
      const auditor = await auditee.createDevice();
      const { auditId } = await seedAudit(auditor.context, { isSigned: true });
      await sendRequest(auditor, auditee, auditId);
      await seedAnswers(auditee, auditId);
    },
    async open(driver) {
      await driver.press('Received');
      await driver.press('Crushing plant walkdown');
      await driver.press('Sign');
      await driver.draw('Signature pad', signaturePoints);
    },
  },
];
