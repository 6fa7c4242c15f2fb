import { act, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '../../src/platform/notifications';
import { renderApp, type RenderedApp } from '../support/render-app';
import { createSeededDevice, seedAudit, seedFinding } from '../support/seed-records';

async function createDevice(
  notificationPermission: NotificationPermission,
  reminderDaysBefore: number | null = 0,
) {
  const { device } = await createSeededDevice(
    async (phone) => {
      const auditId = await seedAudit(phone, { title: 'Yard walk', auditDate: '2027-01-10' });
      await seedFinding(phone, auditId, { dueDate: '2027-01-15', reminderDaysBefore });
    },
    { notificationPermission },
  );
  return device;
}

async function startFinding(app: RenderedApp) {
  await app.press(/^Yard walk/);
  await app.press('Add finding');
  await app.type('Description', 'Ladder loose');
}

function waitForPendingCount({ device }: RenderedApp, expectedCount: number) {
  return waitFor(() =>
    expect(device.notificationScheduler.getPending()).toHaveLength(expectedCount),
  );
}

describe('permission', () => {
  it('is not requested at launch', async () => {
    const app = await renderApp(await createDevice('undetermined'));

    await app.findByText('Reminders are off');

    expect(app.device.notificationScheduler.promptCount).toBe(0);
  });

  it('is requested after the editor closes, and not over the camera', async () => {
    const app = await renderApp(await createDevice('undetermined', null));
    await startFinding(app);
    await app.press(/^Medium/);
    await app.press('Save and next');
    await app.findByText('Finding 3');
    expect(app.device.notificationScheduler.promptCount).toBe(0);

    await app.type('Description', 'Exit blocked');
    await app.press(/^Medium/);
    await app.press('Save');

    await waitForPendingCount(app, 1);
    expect(app.device.notificationScheduler.promptCount).toBe(1);
  });
});

describe('the banner', () => {
  it('opens the system settings while permission is denied', async () => {
    const app = await renderApp(await createDevice('denied'));

    await app.press('Open settings');

    await waitFor(() => expect(app.device.systemSettingsOpenCount).toBe(1));
  });

  it('is replaced by scheduled reminders when the app returns with permission', async () => {
    const app = await renderApp(await createDevice('denied'));
    await app.findByText('Reminders are off');

    app.device.notificationScheduler.permission = 'granted';
    await act(async () => app.device.setLifecycle('foreground'));

    await waitForPendingCount(app, 1);
    await waitFor(() => expect(app.queryByText('Reminders are off')).toBeNull());
  });
});

it('schedules the reminder of a finding when it is saved', async () => {
  const app = await renderApp(await createDevice('granted'));
  await waitForPendingCount(app, 1);
  await startFinding(app);
  await app.press(/^Medium/);

  await app.press('Save');

  await waitForPendingCount(app, 2);
});

describe('a tap on a reminder', () => {
  function tapReminder({ device }: RenderedApp) {
    return act(async () => device.notificationScheduler.tapNotification('reminder-2027-01-15'));
  }

  it('opens the Due tab on a cold start', async () => {
    const device = await createDevice('granted');
    device.notificationScheduler.tapNotification('reminder-2027-01-15');

    const app = await renderApp(device);

    expect(await app.findByRole('tab', { name: 'Due', selected: true })).toBeTruthy();
  });

  it('returns from an audit to the Due tab', async () => {
    const app = await renderApp(await createDevice('granted'));
    await app.press(/^Yard walk/);
    await app.findByRole('button', { name: 'Add finding' });

    await tapReminder(app);

    expect(await app.findByRole('tab', { name: 'Due', selected: true })).toBeTruthy();
  });

  it('opens the Due tab again after the user left it', async () => {
    const app = await renderApp(await createDevice('granted'));
    await tapReminder(app);
    await app.press('Audits', 'tab');

    await tapReminder(app);

    expect(await app.findByRole('tab', { name: 'Due', selected: true })).toBeTruthy();
  });

  it('keeps an open editor beneath the due findings', async () => {
    const app = await renderApp(await createDevice('granted'));
    await startFinding(app);

    await tapReminder(app);
    await app.findByRole('heading', { name: 'Due' });
    await app.press('Back');

    expect(await app.findByDisplayValue('Ladder loose')).toBeTruthy();
  });
});
