import { randomUUID } from 'node:crypto';

import type { AuditInput } from '../../src/domain/records/audit';
import type { FindingInput } from '../../src/domain/records/finding';
import { signAudit } from '../../src/services/audits/sign-audit';
import { saveAudit } from '../../src/services/audits/save-audit';
import { saveContact } from '../../src/services/directory/save-contact';
import { saveLocation } from '../../src/services/directory/save-location';
import { saveFinding } from '../../src/services/findings/save-finding';
import { createPhoto } from '../../src/services/photos/create-photo';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import { buildFindingInput } from './builders';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './test-device';
import { createTestImage } from './test-images';

/** A device whose services run without the UI. */
export interface ServiceDevice {
  device: TestDevice;
  context: ServiceContext;
}

export async function startServices(options?: TestDeviceOptions): Promise<ServiceDevice> {
  const device = await createTestDevice(options);
  return { device, context: await createServiceContext(device.platform) };
}

/** Terminates the process and starts the services again on the same data. */
export async function restartServices({ device }: ServiceDevice): Promise<ServiceDevice> {
  return { device, context: await createServiceContext(await device.restart()) };
}

/** Runs `seed` through the services, and returns the device ready for `renderApp`. */
export async function createSeededDevice<T>(
  seed: (phone: ServiceDevice) => Promise<T>,
  options?: TestDeviceOptions,
) {
  const phone = await startServices(options);
  const seeded = await seed(phone);
  await phone.device.restart();
  return { device: phone.device, seeded };
}

export async function seedLocation({ context }: ServiceDevice, name = 'North Quay Yard') {
  const id = randomUUID();
  await saveLocation(context, { id, name, address: '', notes: '' });
  return id;
}

export async function seedContact({ context }: ServiceDevice, name = 'Sample Foreman') {
  const id = randomUUID();
  await saveContact(context, { id, name, role: '', phone: '', email: '' });
  return id;
}

/** Returns the id of a new draft audit. */
export async function seedAudit(phone: ServiceDevice, overrides: Partial<AuditInput> = {}) {
  const input = {
    id: randomUUID(),
    title: 'Crushing plant walkdown',
    locationId: overrides.locationId ?? (await seedLocation(phone)),
    contactId: overrides.contactId ?? (await seedContact(phone)),
    auditDate: '2027-01-06',
    auditorName: 'Sample Auditor',
    summaryText: '',
    ...overrides,
  };
  await saveAudit(phone.context, input);
  return input.id;
}

export async function seedPhoto({ device, context }: ServiceDevice, bytes?: Uint8Array) {
  return createPhoto(context, device.createExternalFile(bytes ?? (await createTestImage())));
}

/** Returns the id of the saved finding. */
export async function seedFinding(
  phone: ServiceDevice,
  auditId: string,
  { photoCount = 0, ...overrides }: Partial<FindingInput> & { photoCount?: number } = {},
) {
  const input = buildFindingInput(overrides);
  const photos = [];
  while (photos.length < photoCount) photos.push(await seedPhoto(phone));
  await saveFinding(phone.context, auditId, { input, photos });
  return input.id;
}

/** Signs in the device's role for the audit. */
export async function seedSignature(
  { context }: ServiceDevice,
  auditId: string,
  signerName = 'Sample Auditor',
) {
  const pngBytes = await createTestImage({ width: 90, height: 40 }, 'png');
  await signAudit(context, {
    auditId,
    signerName,
    writeImage: (path) => context.platform.fileSystem.appendBytes(path, pngBytes),
  });
}
