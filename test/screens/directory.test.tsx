import { fireEvent, waitFor } from '@testing-library/react-native';

import { saveContact } from '../../src/services/directory/save-contact';
import { renderApp } from '../support/render-app';
import {
  createSeededDevice,
  seedAudit,
  seedContact,
  seedFinding,
  seedLocation,
  type ServiceDevice,
} from '../support/seed-records';

async function renderSeededApp(seed: (phone: ServiceDevice) => Promise<unknown> = async () => {}) {
  return renderApp((await createSeededDevice(seed)).device);
}

describe('Directory tab', () => {
  it('lists a location after it is created', async () => {
    const app = await renderSeededApp();

    await app.press('Directory');
    await app.press('New location');
    await app.type('Name', 'Depot 4');
    await app.press('Save');

    expect(await app.findByRole('button', { name: 'Depot 4, No audits yet' })).toBeOnTheScreen();
  });

  it('returns to the list after an unused location is deleted', async () => {
    const app = await renderSeededApp((phone) => seedLocation(phone, 'Depot 4'));

    await app.press('Directory');
    await app.press(/^Depot 4/);
    await app.press('Edit location');
    await app.press('Delete location');
    await app.press('Delete');

    expect(await app.findByText('No locations yet')).toBeOnTheScreen();
  });

  it('shows the audit count instead of Delete for a location in use', async () => {
    const app = await renderSeededApp(seedAudit);

    await app.press('Directory');
    await app.press(/^North Quay Yard/);
    await app.press('Edit location');

    expect(await app.findByText('Used by 1 audit')).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: 'Delete location' })).toBeNull();
  });

  it("lists a location's open findings", async () => {
    const app = await renderSeededApp(async (phone) =>
      seedFinding(phone, await seedAudit(phone), { description: 'Open pit' }),
    );

    await app.press('Directory');
    await app.press(/^North Quay Yard/);
    await app.press('Open findings');

    expect(await app.findByRole('button', { name: /^1\. Open pit/ })).toBeOnTheScreen();
  });

  it('calls a contact from the list with one tap', async () => {
    const app = await renderSeededApp(async (phone) => {
      const id = await seedContact(phone);
      await saveContact(phone.context, {
        id,
        name: 'Gate',
        role: '',
        phone: '555 0100',
        email: '',
      });
    });

    await app.press('Directory');
    await app.press(/^Contacts/);
    await app.press('Call Gate');

    await waitFor(() => expect(app.device.openedUrls).toEqual(['tel:5550100']));
  });
});

describe('location picker', () => {
  async function openCreationForm() {
    const app = await renderSeededApp();
    await app.press('New audit');
    await app.press(/^Location/);
    await app.type('Search locations', 'South Tunnel');
    await app.press('Add “South Tunnel”');
    return app;
  }

  it('creates one location from the search text when Save is pressed twice', async () => {
    const app = await openCreationForm();

    const saveButton = await app.findByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.press(/^Location, South Tunnel/);

    expect(await app.findAllByRole('radio', { name: 'South Tunnel' })).toHaveLength(1);
  });

  it('keeps typed text when the user goes back and declines to discard it', async () => {
    const app = await openCreationForm();
    await app.type('Address', '2 Mill Lane');

    await app.pressAndroidBack();
    await app.press('Keep editing');

    expect(app.getByDisplayValue('2 Mill Lane')).toBeOnTheScreen();
  });
});
