import { saveContact } from '../../src/services/directory/save-contact';
import { saveLocation } from '../../src/services/directory/save-location';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit, seedContact, seedLocation } from '../sample-data/seed-audit';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

async function seedDirectory({ context, platform }: ScenarioEnvironment): Promise<void> {
  const locationId = platform.crypto.createUuid();
  await saveLocation(context, {
    id: locationId,
    name: 'North Quay Yard',
    address: '14 Harbour Road',
    notes: 'Sign in at the weighbridge. Hearing protection beyond gate 2.',
  });
  const contactId = await seedContact(context);
  await seedAudit(context, { locationId, contactId, findings: sampleFindings.slice(0, 3) });
  await seedAudit(context, {
    title: 'Monthly yard audit',
    auditDate: '2026-12-08',
    locationId,
    contactId,
    findings: [],
    isSigned: true,
  });
  await seedAudit(context, {
    title: 'Monthly warehouse audit',
    auditDate: '2027-01-10',
    locationId: await seedLocation(context, 'Depot 4', 'Canal Street, Unit 4'),
    contactId: await seedContact(context, 'Sample Manager', 'Warehouse manager'),
    findings: sampleFindings.slice(3, 4),
  });
  await seedLocation(context, 'Old Mill Works', '2 Mill Lane');
  await seedLocation(context, 'Ring Road East', '');
  const id = platform.crypto.createUuid();
  await saveContact(context, { id, name: 'Sample Electrician', role: '', phone: '', email: '' });
}

async function seedLongestContent({ context }: ScenarioEnvironment): Promise<void> {
  await seedLocation(
    context,
    'Northern Aggregates and Recycling Terminal, Secondary Crushing and Screening Row',
    'Building 14, Harbour Road Industrial Estate, behind the eastern weighbridge, North Quay',
  );
  await seedLocation(context, 'مستودع الميناء الشمالي', 'طريق الميناء ١٤');
}

function createScenario(name: string, controlNames: readonly string[]): Scenario {
  return {
    name: `directory-${name}`,
    prepare: seedDirectory,
    async open(driver) {
      for (const controlName of controlNames) await driver.press(controlName);
    },
  };
}

export const scenarios: Scenario[] = [
  { ...createScenario('locations-empty', ['Directory']), prepare: undefined },
  { ...createScenario('contacts-empty', ['Directory', 'Contacts']), prepare: undefined },
  { ...createScenario('longest-content', ['Directory']), prepare: seedLongestContent },
  createScenario('locations', ['Directory']),
  createScenario('contacts', ['Directory', 'Contacts']),
  {
    name: 'directory-no-result',
    prepare: seedDirectory,
    async open(driver) {
      await driver.press('Directory');
      await driver.type('Search locations', 'Tunnel');
      await driver.waitForText('No matching locations');
    },
  },
  createScenario('location', ['Directory', 'North Quay Yard']),
  createScenario('location-findings', ['Directory', 'North Quay Yard', 'Open findings']),
  createScenario('location-unused', ['Directory', 'Old Mill Works']),
  createScenario('location-editor-in-use', ['Directory', 'North Quay Yard', 'Edit location']),
  createScenario('location-editor-delete', [
    'Directory',
    'Old Mill Works',
    'Edit location',
    'Delete location',
  ]),
  createScenario('contact', ['Directory', 'Contacts', 'Sample Foreman']),
  createScenario('contact-unused', ['Directory', 'Contacts', 'Sample Electrician']),
  {
    ...createScenario('contact-call-failed', ['Directory', 'Contacts', 'Call Sample Foreman']),
    async prepare(environment) {
      await seedDirectory(environment);
      environment.platform.appShell.openUrl = async (url) => {
        throw new Error(`No app handles url ${url}`);
      };
    },
  },
  {
    name: 'directory-contact-editor-invalid',
    async open(driver) {
      await driver.press('Directory');
      await driver.press('Contacts');
      await driver.press('New contact');
      await driver.type('Email', 'site.example.com');
      await driver.press('Save');
      await driver.waitForText('Enter a name.');
    },
  },
  createScenario('picker', ['New audit', 'Location']),
  {
    name: 'directory-picker-creation',
    prepare: seedDirectory,
    async open(driver) {
      await driver.press('New audit');
      await driver.press('Location');
      await driver.type('Search locations', 'South Tunnel');
      await driver.press('Add “South Tunnel”');
      await driver.waitForText('New location');
    },
  },
];
