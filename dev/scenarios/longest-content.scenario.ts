import { maxTextLengths } from '../../src/domain/limits';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit, seedContact, seedLocation, type SeededAudit } from '../sample-data/seed-audit';
import { seedRound, sendRequest } from '../sample-data/seed-exchange';
import { createScenario } from '../scenario-runner/create-scenario';
import type { ScenarioDevice, ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

/** Sentences that are repeated up to the maximum length of each field. */
interface SampleTexts {
  title: string;
  name: string;
  note: string;
}

const textsByPrefix: Record<string, SampleTexts> = {
  longest: {
    title: 'Quarterly inspection of the crushing, screening and washing plant. ',
    name: 'North Quay aggregates terminal and rail loading yard, ',
    note: 'The guard over the tail pulley of the discharge conveyor was left off after a belt change. ',
  },
  'right-to-left': {
    title: 'جولة تفتيش السلامة في محطة التكسير والغربلة. ',
    name: 'ساحة الرصيف الشمالي ',
    note: 'لا يوجد حاجز حماية عند السير الناقل. ',
  },
};

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text).trim();
}

/** The first finding has the longest description, and the second has one sentence. */
async function seedLongestAudit(
  { context }: ScenarioDevice,
  texts: SampleTexts,
  isSigned = true,
): Promise<SeededAudit> {
  const name = repeatToLength(texts.name, maxTextLengths.name);
  const descriptions = [repeatToLength(texts.note, maxTextLengths.note), texts.note.trim()];
  return seedAudit(context, {
    title: repeatToLength(texts.title, maxTextLengths.title),
    locationId: await seedLocation(context, name),
    contactId: await seedContact(context, name),
    findings: sampleFindings.slice(0, 2).map((sample, index) => ({
      ...sample,
      description: descriptions[index] ?? '',
      requiredAction: texts.note.trim(),
    })),
    isSigned,
  });
}

function createContentScenarios(prefix: string, texts: SampleTexts): Scenario[] {
  const title = texts.title.trim();

  function seedDraft(environment: ScenarioEnvironment): Promise<SeededAudit> {
    return seedLongestAudit(environment, texts, false);
  }

  async function seedReceived(environment: ScenarioEnvironment): Promise<void> {
    const auditor = await environment.createDevice();
    await sendRequest(auditor, environment, (await seedLongestAudit(auditor, texts)).auditId);
  }

  async function seedAnswered(environment: ScenarioEnvironment): Promise<void> {
    const { auditId, findingIds } = await seedLongestAudit(environment, texts);
    const note = repeatToLength(texts.note, maxTextLengths.note);
    await seedRound(environment, await environment.createDevice(), auditId, { note });
    for (const findingId of findingIds.slice(1)) {
      await reviewFinding(environment.context, auditId, { findingId, decision: 'flagged', note });
    }
  }

  return [
    createScenario(`${prefix}-audit-list`, seedDraft, [], title),
    createScenario(`${prefix}-audit`, seedDraft, [title], 'Draft'),
    createScenario(`${prefix}-audit-editor`, seedDraft, [title, 'Edit'], 'Title'),
    createScenario(`${prefix}-finding-editor`, seedDraft, [title, '1. '], 'Description'),
    createScenario(`${prefix}-response`, seedReceived, [title], '0 of 2 answered'),
    createScenario(`${prefix}-answer`, seedReceived, [title, '1. '], 'Next unanswered'),
    createScenario(`${prefix}-review`, seedAnswered, [title, 'Review 1'], 'Awaiting review'),
  ];
}

export const scenarios: Scenario[] = Object.entries(textsByPrefix).flatMap(([prefix, texts]) =>
  createContentScenarios(prefix, texts),
);
