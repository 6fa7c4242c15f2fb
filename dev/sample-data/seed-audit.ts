import { addDays, type CalendarDate } from '../../src/domain/calendar-date';
import type { FindingInput } from '../../src/domain/records/finding';
import { saveAudit } from '../../src/services/audits/save-audit';
import { signAudit } from '../../src/services/audits/sign-audit';
import { saveContact } from '../../src/services/directory/save-contact';
import { saveLocation } from '../../src/services/directory/save-location';
import { saveFinding } from '../../src/services/findings/save-finding';
import { createPhoto } from '../../src/services/photos/create-photo';
import type { ServiceContext } from '../../src/services/service-context';
import { readSeverities } from '../../src/storage/settings-records';
import { getSampleImage } from '../sample-images/sample-images';
import { sampleFindings, type SampleFinding } from './sample-findings';

export interface SeedAuditOptions {
  title?: string;
  auditDate?: CalendarDate;
  locationId?: string;
  contactId?: string;
  findings?: readonly SampleFinding[];
  isSigned?: boolean;
}

export interface SeededAudit {
  auditId: string;
  findingIds: string[];
}

export async function seedLocation(
  context: ServiceContext,
  name = 'North Quay Yard',
  address = '14 Harbour Road',
): Promise<string> {
  const id = context.platform.crypto.createUuid();
  await saveLocation(context, { id, name, address, notes: '' });
  return id;
}

export async function seedContact(
  context: ServiceContext,
  name = 'Sample Foreman',
  role = 'Site foreman',
): Promise<string> {
  const id = context.platform.crypto.createUuid();
  await saveContact(context, { id, name, role, phone: '555 0100', email: 'site@example.com' });
  return id;
}

/** The due date follows the severity, counted from `auditDate`. Returns the finding's id. */
async function seedFinding(
  context: ServiceContext,
  audit: { auditId: string; auditDate: CalendarDate },
  sample: SampleFinding,
  overrides: Partial<FindingInput> = {},
): Promise<string> {
  const severity = (await readSeverities(context.storage))[sample.severityIndex];
  if (!severity) throw new Error(`severityIndex ${sample.severityIndex} does not exist`);
  const input: FindingInput = {
    ...sample,
    id: context.platform.crypto.createUuid(),
    severityId: severity.id,
    dueDate: addDays(audit.auditDate, severity.defaultDueDays),
    reminderDaysBefore: 0,
    assigneeName: 'Sample Foreman',
    ...overrides,
  };
  const photo = await createPhoto(context, await getSampleImage(`${sample.hazardId}-before`));
  await saveFinding(context, audit.auditId, { input, photos: [photo] });
  return input.id;
}

export async function seedSignature(
  context: ServiceContext,
  auditId: string,
  role: 'auditor' | 'auditee' = 'auditor',
): Promise<void> {
  const image = await getSampleImage(`${role}-signature`);
  await signAudit(context, {
    auditId,
    signerName: role === 'auditor' ? 'Sample Auditor' : 'Sample Foreman',
    writeImage: (path) => context.platform.fileSystem.copyFile(image, path),
  });
}

/** By default: a draft audit of 6 January 2027 with six findings, each with a photo. */
export async function seedAudit(
  context: ServiceContext,
  options: SeedAuditOptions = {},
): Promise<SeededAudit> {
  const { auditDate = '2027-01-06', findings = sampleFindings.slice(0, 6) } = options;
  const auditId = context.platform.crypto.createUuid();
  await saveAudit(context, {
    id: auditId,
    title: options.title ?? 'Crushing plant walkdown',
    locationId: options.locationId ?? (await seedLocation(context)),
    contactId: options.contactId ?? (await seedContact(context)),
    auditDate,
    auditorName: 'Sample Auditor',
    summaryText: '',
  });
  const findingIds: string[] = [];
  for (const sample of findings) {
    findingIds.push(await seedFinding(context, { auditId, auditDate }, sample));
  }
  if (options.isSigned) await seedSignature(context, auditId);
  return { auditId, findingIds };
}
