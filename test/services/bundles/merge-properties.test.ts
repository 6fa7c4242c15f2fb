import fc from 'fast-check';

import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { importBundleBytes } from '../../support/exchange';
import { startServices, type ServiceDevice } from '../../support/seed-records';
import {
  createRestorePoint,
  parseBundleJson,
  readDeviceState,
  readExchangedRecords,
} from './device-state';
import { simulateExchange, stepsArbitrary, type Deliver } from './exchange-simulation';

const numRuns = 6;

/** Returns each file twice, in an order that `seed` decides. */
function shuffleTwice(files: Uint8Array[], seed: number) {
  const doubled = [...files, ...files];
  return fc
    .sample(fc.shuffledSubarray(doubled, { minLength: doubled.length }), { seed, numRuns: 1 })
    .flat();
}

async function importBundles(recipient: ServiceDevice, files: Uint8Array[], auditId: string) {
  for (const bytes of files) await importBundleBytes(recipient, bytes);
  return readExchangedRecords(recipient, auditId);
}

function assertForEachImport(seed: number, deliver: Deliver) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await simulateExchange(steps, deliver);
    }),
    { seed, numRuns },
  );
}

/** The records that the device itself writes: the auditor's on an owned audit, or the auditee's. */
async function readLocalWork({ context }: ServiceDevice, auditId: string) {
  const { audit, findings, reviews, responses, photos, signatures } = await getAuditDetails(
    context,
    auditId,
  );
  const isOwned = audit.origin === 'owned';
  return {
    records: isOwned ? [audit.title, audit.revision, findings, reviews] : responses,
    photos: photos.filter(({ ownerType }) => (ownerType !== 'response') === isOwned),
    signatures: signatures.filter(({ role }) => (role === 'auditor') === isOwned),
  };
}

async function readRecordIds({ context }: ServiceDevice, auditId: string) {
  const { findings, reviews, responses, signatures } = await getAuditDetails(context, auditId);
  return [...findings, ...reviews, ...responses, ...signatures].map(({ id }) => id);
}

it('gives an auditee the same audit for any order and repetition of the requests', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.nat(), async (steps, seed) => {
      const { requests, auditId } = await simulateExchange(steps);

      const expected = await importBundles(await startServices(), requests, auditId);
      const actual = await importBundles(
        await startServices(),
        shuffleTwice(requests, seed),
        auditId,
      );

      expect(actual).toEqual(expected);
    }),
    { seed: 1, numRuns },
  ));

it('gives the auditor the same audit for any order and repetition of the responses', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.nat(), async (steps, seed) => {
      const { auditor, responses, auditId } = await simulateExchange(steps);
      const restore = await createRestorePoint(auditor, auditId);

      const expected = await importBundles(auditor, responses, auditId);
      await restore();
      const actual = await importBundles(auditor, shuffleTwice(responses, seed), auditId);

      expect(actual).toEqual(expected);
    }),
    { seed: 2, numRuns },
  ));

it('changes no record and no file in a second import', () =>
  assertForEachImport(3, async (recipient, bytes, auditId) => {
    await importBundleBytes(recipient, bytes);
    const expected = await readDeviceState(recipient, auditId);

    await importBundleBytes(recipient, bytes);

    expect(await readDeviceState(recipient, auditId)).toEqual(expected);
  }));

it("never changes the recipient's own records", () =>
  assertForEachImport(4, async (recipient, bytes, auditId) => {
    const expected = await readLocalWork(recipient, auditId);

    await importBundleBytes(recipient, bytes);

    expect(await readLocalWork(recipient, auditId)).toEqual(expected);
  }));

it('deletes no record that a bundle lacks', () =>
  assertForEachImport(5, async (recipient, bytes, auditId) => {
    const expectedIds = await readRecordIds(recipient, auditId);

    await importBundleBytes(recipient, bytes);

    expect(await readRecordIds(recipient, auditId)).toEqual(expect.arrayContaining(expectedIds));
  }));

it('stores every sent answer to a finding that the auditor has', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { auditor, responses, auditId } = await simulateExchange(steps);

      const owned = await importBundles(auditor, responses, auditId);

      const findingIds = owned?.findings.map(({ id }) => id) ?? [];
      const expectedResponses = responses
        .flatMap((bytes) => parseBundleJson(bytes).responses)
        .filter(({ findingId }) => findingIds.includes(findingId))
        .map((response) => ({ ...response, auditId }));
      expect(owned?.responses).toEqual(expect.arrayContaining(expectedResponses));
    }),
    { seed: 6, numRuns },
  ));

it("gives an auditee the auditor's finding states with the latest request", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await simulateExchange(steps);
      const { auditor, auditees, requests, auditId } = simulation;
      auditor.device.advanceClock(60_000);
      await simulation.sendRequest();

      const received = await importBundles(auditees[0], [...requests].reverse(), auditId);

      const { findings } = await getAuditDetails(auditor.context, auditId);
      const expectedFindings = findings.map(({ id, findingNumber, reviewState, withdrawnAt }) =>
        expect.objectContaining({ id, findingNumber, reviewState, withdrawnAt }),
      );
      expect(received?.findings).toEqual(expect.arrayContaining(expectedFindings));
    }),
    { seed: 7, numRuns },
  ));
