import { fireEventAsync, waitFor, within } from '@testing-library/react-native';

import { changeAudit } from '../../src/services/audits/change-audit';
import { buildFinding } from '../support/builders';
import { seedAuditWithLargePhotos } from '../support/large-photos';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit, seedFinding, seedSignature } from '../support/seed-records';

async function openAudit({ isSigned = false } = {}) {
  const { device } = await createSeededDevice(async (phone) => {
    const auditId = await seedAudit(phone, { title: 'Yard walk' });
    await seedFinding(phone, auditId, { description: 'Guard missing' });
    await seedFinding(phone, auditId, { description: 'Cable damaged' });
    if (isSigned) await seedSignature(phone, auditId);
  });
  const app = await renderApp(device);
  await app.press(/^Yard walk/);
  return {
    ...app,
    async chooseMenuOption(name: string) {
      await app.press('More actions');
      await app.press(name);
    },
  };
}

describe('the audit screen', () => {
  it('opens the camera with one tap', async () => {
    const app = await openAudit();

    await app.press('Add finding');

    await waitFor(() => expect(app.device.cameraLaunchCount).toBe(1));
  });

  it("reduces the report's photos in the background", async () => {
    const { device } = await createSeededDevice((phone) => seedAuditWithLargePhotos(phone, 1));
    const app = await renderApp(device);

    await app.press(/^Crushing plant walkdown/);

    await waitFor(() => expect(device.fileSystem.listFiles('cache/reduced')).toHaveLength(1));
  });

  it('says why the audit cannot close', async () => {
    const app = await openAudit({ isSigned: true });

    await app.press('More actions');

    const name = 'Close audit, 2 findings still to approve.';
    expect(await app.findByRole('button', { name })).toBeDisabled();
  });

  it('returns to the list after deletion', async () => {
    const app = await openAudit();

    await app.chooseMenuOption('Delete');
    await app.press('Delete audit');

    expect(await app.findByText('No audits yet')).toBeOnTheScreen();
  });

  it('changes the due dates of a signed audit after confirmation', async () => {
    const app = await openAudit({ isSigned: true });
    await app.chooseMenuOption('Change due dates');
    await app.press('Select all');
    await app.press('Choose due date');
    await app.press('Tomorrow');

    await app.press('Clear signature');

    await app.findByText('Draft');
    expect(app.getAllByRole('button', { name: /Due tomorrow/ })).toHaveLength(2);
  });

  it('renumbers the findings after reordering', async () => {
    const app = await openAudit();
    await app.chooseMenuOption('Reorder');
    await app.press('2. Cable damaged', 'radio');
    await app.press('Move to top');

    await app.press('Save order');

    expect(await app.findByRole('button', { name: /^1\. Cable damaged/ })).toBeOnTheScreen();
  });

  it('opens a follow-up audit that shows the repeat', async () => {
    const app = await openAudit({ isSigned: true });
    await app.chooseMenuOption('Audit this location again');
    const group = within(await app.findByLabelText('Result for number 1'));
    await fireEventAsync.press(group.getByRole('radio', { name: 'Raise again' }));

    await app.press('Start audit');

    expect(await app.findByText('Repeat')).toBeOnTheScreen();
  });

  it('keeps the signature when the details are saved unchanged', async () => {
    const app = await openAudit({ isSigned: true });
    await app.press('Edit');

    await app.press('Save');

    expect(await app.findByRole('button', { name: 'Send bundle' })).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 500 findings', async () => {
    const { device } = await createSeededDevice(async (phone) => {
      const auditId = await seedAudit(phone, { title: 'Yard walk' });
      const findings = Array.from({ length: 500 }, (_, sortOrder) =>
        buildFinding({ auditId, sortOrder, findingNumber: sortOrder + 1 }),
      );
      await changeAudit(phone.context, auditId, (data) => ({ ...data, findings }));
    });
    const app = await renderApp(device);

    await app.press(/^Yard walk/);

    expect((await app.findAllByRole('button', { name: /^\d+\. / })).length).toBeLessThan(40);
  });
});
