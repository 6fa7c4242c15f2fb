import { addDays, type CalendarDate } from '../../src/domain/calendar-date';
import { closeAudit } from '../../src/services/audits/close-audit';
import { approveWithoutResponse } from '../../src/services/reviews/approve-without-response';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import { sampleFindings, type SampleFinding } from './sample-findings';
import { seedAudit, seedContact, seedLocation, type SeededAudit } from './seed-audit';

interface Site {
  locationId: string;
  contactId: string;
}

export type SampleSites = Record<'quay' | 'mill' | 'depot' | 'ringRoad', Site>;

export interface AuditPlan {
  title: string;
  auditDate: CalendarDate;
  site: Site;
  /** Indexes into `sampleFindings`. */
  sampleIndexes: readonly number[];
  isSigned?: boolean;
}

const pastAudits = [
  {
    title: 'Summer yard inspection',
    auditDate: '2026-08-11',
    siteName: 'quay',
    sampleIndexes: [0, 1, 3, 5, 6],
  },
  {
    title: 'Demolition phase 1',
    auditDate: '2026-09-08',
    siteName: 'mill',
    sampleIndexes: [1, 2, 3, 5],
  },
  {
    title: 'Quarterly warehouse audit',
    auditDate: '2026-09-28',
    siteName: 'depot',
    sampleIndexes: [3, 4, 6],
  },
  {
    title: 'Screen house shutdown',
    auditDate: '2026-10-14',
    siteName: 'quay',
    sampleIndexes: [0, 1, 2, 3, 5],
  },
  {
    title: 'Bridge deck access',
    auditDate: '2026-11-24',
    siteName: 'ringRoad',
    sampleIndexes: [1, 2, 3, 6],
  },
  {
    title: 'Earthworks traffic plan',
    auditDate: '2026-12-12',
    siteName: 'ringRoad',
    sampleIndexes: [1, 3, 5],
  },
] as const;

/** By `severityIndex`. The second finding of every other audit takes `lateDayCount` longer. */
const daysToCloseBySeverity = [14, 6, 1];
const lateDayCount = 4;

export async function seedSites({ context }: ScenarioEnvironment): Promise<SampleSites> {
  async function seedSite(
    name: string,
    address: string,
    contactName: string,
    role: string,
  ): Promise<Site> {
    return {
      locationId: await seedLocation(context, name, address),
      contactId: await seedContact(context, contactName, role),
    };
  }
  return {
    quay: await seedSite('North Quay Yard', '14 Harbour Road', 'Sample Foreman', 'Site foreman'),
    mill: await seedSite(
      'Old Mill Works',
      '2 Weir Lane',
      'Sample Supervisor',
      'Demolition supervisor',
    ),
    depot: await seedSite('Depot 4', 'Unit 4, Canal Estate', 'Sample Manager', 'Warehouse manager'),
    ringRoad: await seedSite(
      'Ring Road East',
      'Junction 7 compound',
      'Sample Engineer',
      'Site engineer',
    ),
  };
}

function getSampleFindings(sampleIndexes: readonly number[]): SampleFinding[] {
  return sampleIndexes.flatMap((index) => sampleFindings[index] ?? []);
}

/** Moves the clock to the audit's date first. */
export function seedPlannedAudit(
  { context, setTime }: Pick<ScenarioEnvironment, 'context' | 'setTime'>,
  { site, sampleIndexes, isSigned = true, ...details }: AuditPlan,
): Promise<SeededAudit> {
  setTime(`${details.auditDate}T09:30`);
  return seedAudit(context, {
    ...details,
    ...site,
    isSigned,
    findings: getSampleFindings(sampleIndexes),
  });
}

/** Seeds closed audits from August to December 2026, for the charts. */
export async function seedHistory(
  environment: ScenarioEnvironment,
  sites: SampleSites,
): Promise<void> {
  const { context, setTime } = environment;
  for (const [auditIndex, { siteName, ...plan }] of pastAudits.entries()) {
    const { auditId, findingIds } = await seedPlannedAudit(environment, {
      ...plan,
      site: sites[siteName],
    });
    const samples = getSampleFindings(plan.sampleIndexes);
    for (const [index, findingId] of findingIds.entries()) {
      const { severityIndex = 0, responseNote: note = '' } = samples[index] ?? {};
      const isLate = index === 1 && auditIndex % 2 === 0;
      const dayCount = (daysToCloseBySeverity[severityIndex] ?? 0) + (isLate ? lateDayCount : 0);
      setTime(`${addDays(plan.auditDate, dayCount)}T14:00`);
      await approveWithoutResponse(context, auditId, { findingId, note });
    }
    setTime(`${addDays(plan.auditDate, 20)}T16:00`);
    await closeAudit(context, auditId);
  }
}
