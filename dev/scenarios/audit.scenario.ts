import { auditStatuses, type AuditStatus } from '../../src/domain/records/audit';
import { sampleFindings } from '../sample-data/sample-findings';
import type { SeedAuditOptions } from '../sample-data/seed-audit';
import { seedAuditInStatus } from '../sample-data/seed-audit-status';
import type { Scenario } from '../scenario-runner/scenario';

interface AuditScenario {
  status?: AuditStatus;
  options?: SeedAuditOptions;
  /** The controls to press on the audit screen, in order. */
  controlNames?: string[];
  open?: Scenario['open'];
}

function createScenario(name: string, scenario: AuditScenario): Scenario {
  const { status = 'draft', options, controlNames = [], open } = scenario;
  return {
    name,
    async prepare(environment) {
      const findings = sampleFindings.slice(0, 4);
      await seedAuditInStatus(environment, status, { findings, ...options });
    },
    async open(driver, environment) {
      await driver.press('Crushing plant walkdown');
      for (const controlName of controlNames) await driver.press(controlName);
      await open?.(driver, environment);
    },
  };
}

const manyFindings = [...sampleFindings, ...sampleFindings.slice(0, 2)];
const followUpControlNames = ['More actions', 'Audit this location again'];

export const scenarios: Scenario[] = [
  ...auditStatuses.map((status) =>
    createScenario(`audit-status-${status.replace('_', '-')}`, { status }),
  ),
  createScenario('audit-screen-no-findings', { options: { findings: [] } }),
  createScenario('audit-screen-menu', { status: 'sent', controlNames: ['More actions'] }),
  createScenario('audit-screen-delete', { controlNames: ['More actions', 'Delete'] }),
  createScenario('audit-screen-filtered', {
    options: { findings: manyFindings },
    controlNames: ['Severity: All', 'High'],
  }),
  createScenario('audit-screen-due-dates', {
    options: { findings: manyFindings },
    controlNames: ['More actions', 'Change due dates', '1. No guard', '3. Hopper'],
  }),
  createScenario('audit-screen-reorder', {
    controlNames: ['More actions', 'Reorder', '3. Hopper', 'Move up'],
  }),
  createScenario('audit-follow-up', {
    status: 'signed',
    controlNames: [...followUpControlNames, 'Raise again'],
    open: (driver) => driver.press('Fixed', 1),
  }),
  createScenario('audit-follow-up-started', {
    status: 'signed',
    controlNames: [...followUpControlNames, 'Raise again', 'Start audit'],
    open: (driver) => driver.waitForText('Repeat'),
  }),
  createScenario('audit-follow-up-unsigned', { controlNames: followUpControlNames }),
  createScenario('audit-follow-up-nothing-open', {
    status: 'closed',
    controlNames: followUpControlNames,
  }),
  createScenario('audit-editor-after-sign-off', {
    status: 'signed',
    controlNames: ['Edit'],
    async open(driver) {
      await driver.type('Summary', 'Housekeeping has improved since the last visit.');
      await driver.press('Save');
      await driver.waitForText('Change a signed audit?');
    },
  }),
  {
    name: 'audit-editor-new',
    async prepare(environment) {
      await seedAuditInStatus(environment, 'draft', { findings: [] });
    },
    async open(driver) {
      for (const name of ['New audit', 'Location', 'North Quay Yard']) await driver.press(name);
      await driver.waitForText('Sample Foreman');
    },
  },
  {
    name: 'audit-editor-errors',
    async open(driver) {
      await driver.press('New audit');
      await driver.press('Start audit');
      await driver.waitForText('Choose a location.');
    },
  },
];
