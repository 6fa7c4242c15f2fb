import { randomUUID } from 'node:crypto';

import { saveDraft } from '../../../src/services/drafts/save-draft';
import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import type { ServiceContext } from '../../../src/services/service-context';
import {
  deleteSeverity,
  moveSeverity,
  saveSeverity,
} from '../../../src/services/settings/severities';
import { readDrafts } from '../../../src/storage/draft-records';
import { readSeverities } from '../../../src/storage/settings-records';
import { severityIds } from '../../support/builders';
import { seedAudit, seedFinding, startServices } from '../../support/seed-records';

async function readRankedNames({ storage }: ServiceContext) {
  return (await readSeverities(storage)).map(({ rank, name }) => `${rank} ${name}`);
}

function addSeverity(context: ServiceContext, name: string) {
  return saveSeverity(context, { id: randomUUID(), name, defaultDueDays: 0 });
}

describe('saveSeverity', () => {
  it('adds a severity as the most severe', async () => {
    const { context } = await startServices();

    await addSeverity(context, 'Critical');

    expect(await readRankedNames(context)).toEqual(['0 Low', '1 Medium', '2 High', '3 Critical']);
  });

  it('keeps the rank of an edited severity', async () => {
    const { context } = await startServices();
    const input = { id: severityIds.medium, name: 'Moderate', defaultDueDays: 14 };

    await saveSeverity(context, input);

    expect(await readSeverities(context.storage)).toContainEqual({ ...input, rank: 1 });
  });

  it('rejects a duplicate name', async () => {
    const { context } = await startServices();

    await expect(addSeverity(context, 'high')).rejects.toThrow('Another severity has this name.');
  });

  it('rejects a seventh severity', async () => {
    const { context } = await startServices();
    for (const name of ['Fourth', 'Fifth', 'Sixth']) await addSeverity(context, name);

    await expect(addSeverity(context, 'Seventh')).rejects.toThrow('at most 6');
  });
});

describe('moveSeverity', () => {
  it('keeps the ranks consecutive', async () => {
    const { context } = await startServices();

    await moveSeverity(context, severityIds.low, 1);

    expect(await readRankedNames(context)).toEqual(['0 Medium', '1 Low', '2 High']);
  });
});

describe('deleteSeverity', () => {
  it('keeps the ranks consecutive', async () => {
    const { context } = await startServices();

    await deleteSeverity(context, severityIds.medium);

    expect(await readRankedNames(context)).toEqual(['0 Low', '1 High']);
  });

  it('keeps two severities', async () => {
    const { context } = await startServices();
    await deleteSeverity(context, severityIds.medium);

    await expect(deleteSeverity(context, severityIds.low)).rejects.toThrow('at least 2');
  });

  it('rejects a severity in use with its finding count', async () => {
    const phone = await startServices();
    const auditId = await seedAudit(phone);
    await seedFinding(phone, auditId, { severityId: severityIds.high });
    await seedFinding(phone, auditId, { severityId: severityIds.high });

    await expect(deleteSeverity(phone.context, severityIds.high)).rejects.toMatchObject({
      title: 'Used by 2 findings',
    });
  });

  it("clears a finding draft's reference and keeps its text", async () => {
    const phone = await startServices();
    await saveDraft(phone.context, {
      kind: 'finding',
      recordId: randomUUID(),
      auditId: await seedAudit(phone),
      formValues: { description: 'Loose cable', severityId: severityIds.low },
      photos: [],
      isAwaitingPhoto: false,
    });

    await deleteSeverity(phone.context, severityIds.low);

    expect(await readDrafts(phone.context.storage)).toMatchObject([
      { formValues: { description: 'Loose cable', severityId: '' } },
    ]);
  });
});

it.each<[string, (context: ServiceContext) => Promise<void>]>([
  ['saveSeverity', (context) => addSeverity(context, 'Critical')],
  ['moveSeverity', (context) => moveSeverity(context, severityIds.low, 1)],
  ['deleteSeverity', (context) => deleteSeverity(context, severityIds.low)],
])('%s requires the PIN while an audit is locked', async (_name, changeSeverities) => {
  const phone = await startServices();
  await setPin(phone.context, '2468');
  await lockAudit(phone.context, await seedAudit(phone));

  await expect(changeSeverities(phone.context)).rejects.toBeInstanceOf(PinRequiredError);
});
