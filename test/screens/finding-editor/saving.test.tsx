import { act, fireEvent } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { maxFindingsPerAudit } from '../../../src/domain/limits';
import { changeAudit } from '../../../src/services/audits/change-audit';
import { buildFinding } from '../../support/builders';
import {
  openAudit,
  saveAndClose,
  startFindingWithoutPhoto,
  waitUntilEditorCloses,
} from '../../support/finding-editor';
import type { RenderedApp } from '../../support/render-app';
import { seedFinding, seedSignature } from '../../support/seed-records';

const idleIntervalMs = 100;

async function openNewFinding() {
  const opened = await openAudit();
  await startFindingWithoutPhoto(opened.app);
  return opened;
}

/** Goes to the background, which writes the draft, and terminates once the database is idle. */
async function terminateInBackground(app: RenderedApp) {
  const { faults } = app.device;
  app.device.setLifecycle('background');
  let previousOperationCount;
  do {
    previousOperationCount = faults.operationCount;
    await sleep(idleIntervalMs);
  } while (faults.operationCount !== previousOperationCount);
  await app.restart();
}

it('names the missing description and severity', async () => {
  const { app } = await openNewFinding();

  await app.press('Save');

  expect(await app.findByText('Describe what you found.')).toBeOnTheScreen();
  expect(app.getByText('Choose a severity.')).toBeOnTheScreen();
});

it('keeps the text after a save fails on a full disk, so that a retry stores it', async () => {
  const { app, device, readStoredAudit } = await openNewFinding();
  await app.type('Description', 'Loose rail');
  await app.press('High');
  jest.spyOn(console, 'warn').mockImplementation();
  device.faults.fillDisk();

  await app.press('Save');
  await app.findByText('Not enough storage');
  await app.press('OK');
  device.faults.clear();
  await saveAndClose(app);

  expect((await readStoredAudit()).findings).toMatchObject([{ description: 'Loose rail' }]);
});

it('stores one finding and opens the camera once after a double tap on "Save and next"', async () => {
  const { app, device, readStoredAudit } = await openNewFinding();
  await app.press('Guard missing');
  const button = app.getByRole('button', { name: 'Save and next' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await app.findByRole('button', { name: 'Photo 1 of 1', disabled: false });
  expect(device.cameraLaunchCount).toBe(2);
  expect((await readStoredAudit()).findings).toHaveLength(1);
});

it('refuses a finding past the limit before the camera opens', async () => {
  const { app, device } = await openAudit(({ context }, auditId) =>
    changeAudit(context, auditId, (data) => ({
      ...data,
      findings: Array.from({ length: maxFindingsPerAudit }, (_, sortOrder) =>
        buildFinding({ auditId, sortOrder, findingNumber: sortOrder + 1 }),
      ),
    })),
  );

  await app.press('Add finding');

  expect(await app.findByText(/at most 500 findings/)).toBeOnTheScreen();
  expect(device.cameraLaunchCount).toBe(0);
});

describe('a draft', () => {
  it('reopens with its text and a banner after process termination', async () => {
    const { app } = await openNewFinding();
    await app.type('Description', 'Loose rail');

    await terminateInBackground(app);

    expect(await app.findByText('Draft recovered')).toBeOnTheScreen();
    expect(app.getByLabelText('Description')).toHaveDisplayValue('Loose rail');
  });

  it('remembers that the due date was set by hand', async () => {
    const { app, readStoredAudit } = await openNewFinding();
    await app.press('Guard missing');
    await app.press(/^Due date/);
    await app.press('Choose another date');
    await app.pickDate('2027-03-15');

    await terminateInBackground(app);
    await app.press('Low');
    await saveAndClose(app);

    expect((await readStoredAudit()).findings).toMatchObject([{ dueDate: '2027-03-15' }]);
  });
});

describe('the Android back button with unsaved changes', () => {
  it('keeps the text after "Keep editing"', async () => {
    const { app } = await openNewFinding();
    await app.type('Description', 'Loose rail');

    await app.pressAndroidBack();
    await app.press('Keep editing');

    expect(await app.findByLabelText('Description')).toHaveDisplayValue('Loose rail');
  });

  it('deletes the draft after "Discard"', async () => {
    const { app, readStoredAudit } = await openNewFinding();
    await app.type('Description', 'Loose rail');
    await terminateInBackground(app);
    await app.findByText('Draft recovered');

    await app.pressAndroidBack();
    await app.press('Discard');

    await waitUntilEditorCloses(app);
    expect(await readStoredAudit()).toMatchObject({ findings: [], drafts: [] });
  });
});

describe('after sign-off', () => {
  async function openSignedFinding(sentAt: string | null = null) {
    const opened = await openAudit(async (phone, auditId) => {
      await seedFinding(phone, auditId);
      await seedSignature(phone, auditId);
      await changeAudit(phone.context, auditId, (data) => ({
        ...data,
        findings: data.findings.map((finding) => ({ ...finding, sentAt })),
      }));
    });
    await opened.app.press(/Guard missing/);
    await opened.app.press('Edit');
    return opened;
  }

  it('returns the audit to draft once a change is confirmed', async () => {
    const { app, readStoredAudit } = await openSignedFinding();
    await app.type('Description', 'Guard loose');

    await app.press('Save');
    await app.press('Clear signature');

    await app.findByRole('button', { name: 'Edit' });
    expect(await readStoredAudit()).toMatchObject({
      audit: { status: 'draft', auditorSignatureId: null },
      findings: [{ description: 'Guard loose' }],
    });
  });

  it('keeps the signature without a question if nothing changed', async () => {
    const { app, readStoredAudit } = await openSignedFinding();

    await app.press('Save');

    await app.findByRole('button', { name: 'Edit' });
    expect((await readStoredAudit()).audit.status).toBe('signed');
  });

  it('returns to the audit after deleting an unsent finding', async () => {
    const { app, readStoredAudit } = await openSignedFinding();

    await app.press('Delete finding');
    await app.press('Delete');

    await waitUntilEditorCloses(app);
    expect((await readStoredAudit()).findings).toEqual([]);
  });

  it('withdraws a sent finding instead of deleting it', async () => {
    const { app, readStoredAudit } = await openSignedFinding('2027-01-07T10:00:00.000Z');

    await app.press('Delete finding');
    await app.press('Withdraw');

    await app.findByText('Withdrawn');
    expect((await readStoredAudit()).findings).toMatchObject([{ withdrawnAt: expect.any(String) }]);
  });
});

describe('after the same finding was saved in a second editor', () => {
  async function returnToStaleEditor() {
    const opened = await openAudit(seedFinding);
    const { app, device } = opened;
    await app.press(/Guard missing/);
    await app.findByLabelText('Description');
    await act(async () => device.notificationScheduler.tapNotification('reminder-2027-01-15'));
    await app.press(/Guard missing.*North Quay Yard/);
    await app.press('Edit');
    await app.type('Description', 'Guard loose');
    await app.press('Save');
    await app.findByRole('button', { name: 'Edit' });
    await app.press('Back');
    await app.findByRole('button', { name: /Guard loose.*North Quay Yard/ });
    await app.press('Back');
    await app.press('High');
    return opened;
  }

  it('keeps the newer version if the user declines to replace it', async () => {
    const { app, readStoredAudit } = await returnToStaleEditor();

    await app.press('Save');
    await app.findByText('Replace the newer version?');
    await app.press('Cancel');

    expect((await readStoredAudit()).findings).toMatchObject([{ description: 'Guard loose' }]);
  });

  it('saves its own values once the user confirms', async () => {
    const { app, readStoredAudit } = await returnToStaleEditor();

    await app.press('Save');
    await app.press('Replace');

    await waitUntilEditorCloses(app);
    expect((await readStoredAudit()).findings).toMatchObject([{ description: 'Guard missing' }]);
  });
});
