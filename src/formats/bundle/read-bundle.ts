import { z } from 'zod';

import { formatByteSize } from '../../domain/byte-size';
import type { Bundle, BundlePhoto, BundleSignature } from '../../domain/exchange/bundle';
import {
  BundleError,
  createInvalidBundleError,
  createOverLimitError,
} from '../../domain/exchange/bundle-errors';
import { maxChildRecordsPerAudit, maxFindingsPerAudit } from '../../domain/limits';
import { indexById } from '../../domain/record-list';
import { manifestEntryName } from '../backup/backup-manifest';
import { bundleFormatVersion, maxBundleByteCount, maxTextByteCount } from './bundle-format';
import {
  bundlePhotoSchema,
  bundleRecordsSchema,
  bundleSignatureSchema,
  parseBundleValue,
} from './bundle-schema';
import { assertBase64, type ImageFormat } from './image-data';
import { createNotABundleError, JsonRecordParser, type JsonRecord } from './json-record-parser';
import { validateReferences } from './validate-references';

export interface BundleSource<Image> {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Writes one image out of memory, and returns what stands for it in the bundle. */
  stageImage(base64: string, format: ImageFormat): Promise<Image>;
}

/** About 50 ms of parsing on a phone. */
const chunkByteCount = 512 * 1024;

const maxElementCounts = new Map([
  ['findingStates', maxFindingsPerAudit],
  ['findings', maxFindingsPerAudit],
  ['reviews', maxChildRecordsPerAudit],
  ['responses', maxChildRecordsPerAudit],
  ['signatures', maxChildRecordsPerAudit],
  ['photos', maxChildRecordsPerAudit],
  ['omittedPhotoIds', maxChildRecordsPerAudit],
]);

/** What has been read so far. Fields can come in any order, so most are validated at the end. */
interface CollectedRecords<Image> {
  fields: Map<string, unknown>;
  /** The elements of the top-level array that is being read. */
  elements: unknown[];
  textLength: number;
  signatures: BundleSignature<Image>[];
  photos: BundlePhoto<Image>[];
}

/** The offset of the entry's name in a zip archive's first local file header. */
const zipEntryNameOffset = 30;

function createZipArchiveError(firstChunk: Uint8Array): BundleError {
  const nameBytes = firstChunk.subarray(
    zipEntryNameOffset,
    zipEntryNameOffset + manifestEntryName.length,
  );
  return String.fromCharCode(...nameBytes) === manifestEntryName
    ? new BundleError('backupFile', 'To restore it, open Backups in Settings.')
    : new BundleError(
        'invalid',
        'It is a spreadsheet or a zip file. Choose the file whose name ends in .auditbundle.',
      );
}

function assertTextFile(firstChunk: Uint8Array): void {
  const start = String.fromCharCode(...firstChunk.subarray(0, 4));
  if (start === 'PK\x03\x04') {
    throw createZipArchiveError(firstChunk);
  }
  if (['\xff\xfe', '\xfe\xff', '{\0', '\0{'].includes(start.slice(0, 2))) {
    throw createInvalidBundleError('It was saved as UTF-16 text instead of UTF-8.');
  }
}

function assertSupportedVersion(value: unknown): void {
  if (parseBundleValue(z.int().positive(), value, ['formatVersion']) <= bundleFormatVersion) return;
  throw new BundleError(
    'newerVersion',
    'It was made with a newer version of this app. Update the app, then open the file again.',
  );
}

function retainValue(collected: CollectedRecords<unknown>, value: unknown): unknown {
  collected.textLength += JSON.stringify(value).length;
  if (collected.textLength <= maxTextByteCount) return value;
  throw createOverLimitError(`${formatByteSize(maxTextByteCount)} of text`);
}

function collectField(collected: CollectedRecords<unknown>, { key, value }: JsonRecord): void {
  if (collected.fields.has(key)) throw createInvalidBundleError('It has the same field twice.');
  if (key === 'formatVersion') assertSupportedVersion(value);
  if (key === 'signatures' || key === 'photos') {
    parseBundleValue(z.array(z.unknown()).nullable(), value, [key]);
  }
  retainValue(collected, [key, value]);
  collected.fields.set(key, Array.isArray(value) ? collected.elements : value);
  collected.elements = [];
}

async function collectElement<Image>(
  collected: CollectedRecords<Image>,
  { key, value }: JsonRecord,
  source: BundleSource<Image>,
): Promise<void> {
  const maxCount = maxElementCounts.get(key);
  if (maxCount === undefined) return;
  const index = collected.elements.length;
  if (index >= maxCount) {
    const listName = key === 'findingStates' ? 'findings' : key;
    throw createOverLimitError(`${maxCount.toLocaleString()} ${listName}`);
  }
  if (key === 'signatures') {
    const { data, ...signature } = parseBundleValue(bundleSignatureSchema, value, [key, index]);
    assertBase64(data);
    collected.signatures.push({ ...signature, image: await source.stageImage(data, 'png') });
    collected.elements.push(signature);
  } else if (key === 'photos') {
    const { data, ...photo } = parseBundleValue(bundlePhotoSchema, value, [key, index]);
    assertBase64(data);
    collected.photos.push({ image: await source.stageImage(data, 'jpg'), ...photo });
    collected.elements.push(photo);
  } else {
    collected.elements.push(retainValue(collected, value));
  }
}

/** Keeps only the records that the bundle's sender owns. */
function assembleBundle<Image>({
  fields,
  signatures,
  photos,
}: CollectedRecords<Image>): Bundle<Image> {
  if (!fields.has('formatVersion') && !fields.has('bundleId')) throw createNotABundleError();
  assertSupportedVersion(fields.get('formatVersion'));
  const records = parseBundleValue(bundleRecordsSchema, Object.fromEntries(fields));
  if (records.kind === 'response') {
    return {
      ...records,
      signatures: signatures.filter(({ role }) => role === 'auditee'),
      photos: photos.filter(({ ownerType }) => ownerType === 'response'),
    };
  }
  const statesById = indexById(records.findingStates);
  const unlistedFindings = records.findings.filter(({ id }) => !statesById.has(id));
  return {
    ...records,
    findingStates: [...records.findingStates, ...unlistedFindings],
    signatures: signatures.filter(({ role }) => role === 'auditor'),
    photos: photos.filter(({ ownerType }) => ownerType !== 'response'),
  };
}

/** Streams and validates a bundle file. Rejects with a BundleError if the file is at fault. */
export async function readBundle<Image>(source: BundleSource<Image>): Promise<Bundle<Image>> {
  if (source.byteCount > maxBundleByteCount) {
    throw createOverLimitError(formatByteSize(maxBundleByteCount));
  }
  const parser = new JsonRecordParser();
  const collected: CollectedRecords<Image> = {
    fields: new Map(),
    elements: [],
    textLength: 0,
    signatures: [],
    photos: [],
  };
  for (let offset = 0; offset < source.byteCount; offset += chunkByteCount) {
    const chunk = await source.readBytes(offset, chunkByteCount);
    if (offset === 0) assertTextFile(chunk);
    for (const record of parser.parseChunk(chunk)) {
      if (record.isElement) await collectElement(collected, record, source);
      else collectField(collected, record);
    }
  }
  if (!parser.isEnded) {
    throw new BundleError('truncated', 'The file is incomplete. Download it again, then open it.');
  }
  const bundle = assembleBundle(collected);
  validateReferences(bundle);
  return bundle;
}
