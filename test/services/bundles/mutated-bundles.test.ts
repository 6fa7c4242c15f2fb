import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { BundleError } from '../../../src/domain/exchange/bundle-errors';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { reviewFinding } from '../../../src/services/reviews/review-finding';
import {
  exportBundleBytes,
  importBundleBytes,
  startAnsweredExchange,
} from '../../support/exchange';
import type { ServiceDevice } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';
import {
  createRestorePoint,
  encodeBundleJson,
  parseBundleJson,
  readDeviceState,
} from './device-state';

type JsonPath = string[];

interface Delivery {
  recipient: ServiceDevice;
  auditId: string;
  bytes: Uint8Array;
}

/** A second-round request and a response, each with the device that it is meant for. */
async function createDeliveries(): Promise<Record<'request' | 'response', Delivery>> {
  const { auditor, auditee, auditId, firstId } = await startAnsweredExchange({ photoCount: 1 });
  await reviewFinding(auditor.context, auditId, {
    findingId: firstId,
    decision: 'flagged',
    note: 'No',
  });
  return {
    request: { recipient: auditee, auditId, bytes: await exportBundleBytes(auditor, auditId) },
    response: {
      recipient: auditor,
      auditId,
      bytes: await exportBundleBytes(auditee, auditId, 'resend'),
    },
  };
}

function listLeafPaths(value: unknown, path: JsonPath = []): JsonPath[] {
  if (typeof value !== 'object' || value === null) return [path];
  return Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...path, key]));
}

/** The reader takes an image's size from the image, and ignores these two fields. */
function listReadPaths(bytes: Uint8Array) {
  return listLeafPaths(parseBundleJson(bytes)).filter(
    (path) => !/^(width|height)$/.test(path.at(-1) ?? ''),
  );
}

function replaceValue(bytes: Uint8Array, path: JsonPath, value: unknown) {
  const bundle = parseBundleJson(bytes);
  path.slice(0, -1).reduce((parent, key) => parent[key], bundle)[String(path.at(-1))] = value;
  return encodeBundleJson(bundle);
}

async function expectRefusal({ recipient, auditId }: Delivery, bytes: Uint8Array) {
  const expected = await readDeviceState(recipient, auditId);

  await expect(importBundleBytes(recipient, bytes)).rejects.toBeInstanceOf(BundleError);

  expect(await readDeviceState(recipient, auditId)).toEqual(expected);
}

describe.each(['request', 'response'] as const)('a mutated %s', (kind) => {
  let delivery: Delivery;

  beforeAll(async () => {
    delivery = (await createDeliveries())[kind];
  });

  function assertRefusedWithValue(
    value: unknown,
    numRuns: number,
    paths = listReadPaths(delivery.bytes),
  ) {
    return fc.assert(
      fc.asyncProperty(fc.noBias(fc.constantFrom(...paths)), (path) =>
        expectRefusal(delivery, replaceValue(delivery.bytes, path, value)),
      ),
      { seed: 11, numRuns },
    );
  }

  it('is refused when truncated', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(delivery.bytes.length - 2), (byteCount) =>
        expectRefusal(delivery, delivery.bytes.subarray(0, byteCount)),
      ),
      { seed: 10, numRuns: 40 },
    ));

  it('is refused with a value of the wrong type', () => assertRefusedWithValue({ a: 1 }, 60));

  it('is refused with deep nesting', () =>
    assertRefusedWithValue(JSON.parse('['.repeat(40) + ']'.repeat(40)), 10));

  it('is refused with one huge value', () => assertRefusedWithValue('x'.repeat(21_000_000), 2));

  it('is refused with a reference to a missing record', () => {
    const paths = listReadPaths(delivery.bytes).filter((path) =>
      /ownerId|signatureId|photoIds|^reviews.*findingId/i.test(path.join('.')),
    );
    return assertRefusedWithValue(randomUUID(), 15, paths);
  });

  it('is imported or refused, and never crashes, with any JSON value', () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.constantFrom(...listReadPaths(delivery.bytes))),
        fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.maxSafeInteger(), fc.string({ unit: 'binary' })),
        async (path, value) => {
          const { recipient, auditId, bytes } = delivery;
          const restore = await createRestorePoint(recipient, auditId);

          const outcome = await importBundleBytes(recipient, replaceValue(bytes, path, value)).then(
            async () => (await getAuditDetails(recipient.context, auditId)).audit.id,
            (error) => (error instanceof BundleError ? 'refused' : error),
          );

          expect([auditId, 'refused']).toContain(outcome);
          await restore();
        },
      ),
      { seed: 12, numRuns: 60 },
    ));

  it.each<[string, () => Promise<Uint8Array>]>([
    ['HTML', async () => Buffer.from('<html></html>')],
    ['a PNG', () => createTestImage(undefined, 'png')],
    ['5000 px wide', () => createTestImage({ width: 5000, height: 8 })],
    [
      'cut short',
      async () => (await createTestImage({ width: 640, height: 480 })).subarray(0, 1000),
    ],
  ])('is refused when a photo is %s', async (_variant, createImage) => {
    const data = Buffer.from(await createImage()).toString('base64');

    await expectRefusal(delivery, replaceValue(delivery.bytes, ['photos', '0', 'data'], data));
  });
});
