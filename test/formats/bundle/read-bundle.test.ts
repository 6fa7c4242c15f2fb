import { randomUUID } from 'node:crypto';

import { zipSync } from 'fflate';

import { readBundle } from '../../../src/formats/bundle/read-bundle';
import { readDocumentedExample } from './documented-example';

const invalidTitle = 'This file is not a valid audit bundle';
const exampleText = readDocumentedExample('request');

function readFile(contents: string | Uint8Array) {
  const bytes = Buffer.from(contents);
  return readBundle({
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    stageImage: async (base64) => base64,
  });
}

/** Returns the example's text after `change` has mutated its JSON value. */
function changeExample(change: (bundle: ReturnType<typeof JSON.parse>) => unknown) {
  const bundle = JSON.parse(exampleText);
  change(bundle);
  return JSON.stringify(bundle);
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['no indentation', JSON.stringify(JSON.parse(exampleText))],
  ['CRLF', exampleText.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${exampleText}`],
  ['reversed keys', JSON.stringify(JSON.parse(exampleText), reverseKeys)],
  ['escaped characters', exampleText.replaceAll('/', '\\/').replaceAll('ë', '\\u00eb')],
  ['uppercase ids', exampleText.replace(/0b1d6c1e[\da-f-]+/g, (id) => id.toUpperCase())],
  ['unknown fields', changeExample((bundle) => (bundle.extras = [{ nested: [1, 2] }]))],
  ['null for optional text', changeExample((bundle) => (bundle.findings[0].hazardCode = null))],
  [
    'a character that spans two chunks',
    ' '.repeat(512 * 1024 - 1 - Buffer.from(exampleText).indexOf('ë')) + exampleText,
  ],
])('reads the same bundle from a file with %s', async (_variant, text) => {
  expect(await readFile(text)).toEqual(await readFile(exampleText));
});

it.each([
  '2027-01-06T10:30Z',
  '2027-01-06 10:30:00Z',
  '2027-01-06T10:30:00.000000123Z',
  '2027-01-06T16:00:00+05:30',
  '2027-01-06T16:00:00+0530',
  '2027-01-06T05:30:00-05',
])('normalizes the time %s', async (time) => {
  const bundle = await readFile(changeExample((example) => (example.createdAt = time)));

  expect(bundle.createdAt).toBe('2027-01-06T10:30:00.000Z');
});

it.each<[string, string | Uint8Array, string]>([
  ['nothing', '', 'Download it again'],
  ['a truncated end', exampleText.slice(0, -3), 'Download it again'],
  ['a PDF', '%PDF-1.4', 'ends in .auditbundle'],
  ['an array', '[]', 'ends in .auditbundle'],
  ['unrelated JSON', '{"name":"x"}', 'ends in .auditbundle'],
  ['UTF-16', Buffer.from(`\uFEFF${exampleText}`, 'utf16le'), 'UTF-16'],
  ['Latin-1', Buffer.from(exampleText, 'latin1'), 'UTF-8'],
  ['text after the end', `${exampleText}x`, 'damaged'],
  ['deep nesting', `{"a":${'['.repeat(5_000_000)}`, '32 levels'],
  ['a repeated field', exampleText.replace('{', '{"kind":"response",'), 'same field twice'],
  [
    'a time without an offset',
    changeExample((b) => (b.createdAt = '2027-01-06T10:30:00')),
    'createdAt',
  ],
  [
    'an impossible date',
    changeExample((b) => (b.findings[0].dueDate = '2027-02-30')),
    'findings[0].dueDate',
  ],
  ['a repeated id', changeExample((b) => (b.signatures[0].id = b.findings[0].id)), 'id twice'],
  ['an unknown severity', changeExample((b) => (b.findings[0].severityIndex = 3)), 'severityIndex'],
  ['a missing signature', changeExample((b) => (b.signatures = [])), 'auditorSignatureId'],
  ['a missing photo', changeExample((b) => (b.photos = [])), 'photoIds'],
  ['a photo without an owner', changeExample((b) => (b.findings[0].photoIds = [])), 'ownerId'],
  ['invalid base64', changeExample((b) => (b.photos[0].data = 'AA=A')), 'base64'],
])('refuses a file with %s and names the cause', async (_variant, contents, expectedText) => {
  await expect(readFile(contents)).rejects.toMatchObject({
    title: invalidTitle,
    message: expect.stringContaining(expectedText),
  });
});

it.each<[string, () => string]>([
  ['20 MB in one record', () => changeExample((b) => (b.audit.title = 'x'.repeat(21_000_000)))],
  ['20 MB in one record', () => `{"formatVersion":${'1'.repeat(21_000_000)}}`],
  [
    '100,000 tokens in one record',
    () => changeExample((b) => (b.audit.extras = Array(60_000).fill(0))),
  ],
  ['500 findings', () => changeExample((b) => (b.findings = Array(501).fill(b.findings[0])))],
  [
    '2,000 photos',
    () =>
      changeExample((b) => {
        b.photos = Array.from({ length: 2001 }, () => ({ ...b.photos[0], id: randomUUID() }));
      }),
  ],
])('names the limit of %s', async (expectedText, createText) => {
  await expect(readFile(createText())).rejects.toMatchObject({
    reason: 'overLimit',
    message: expect.stringContaining(expectedText),
  });
});

it('refuses a file above 2 GB without reading it', async () => {
  const result = readBundle({
    byteCount: 2_000_000_001,
    readBytes: jest.fn(),
    stageImage: jest.fn(),
  });

  await expect(result).rejects.toThrow('at most 2 GB');
});

it('reports a newer version whose other fields it does not understand', async () => {
  await expect(readFile('{"audit":[1],"findings":["x"],"formatVersion":2}')).rejects.toMatchObject({
    reason: 'newerVersion',
  });
});

it.each([
  ['manifest.json', 'backupFile'],
  ['[Content_Types].xml', 'invalid'],
])('refuses a zip archive that starts with %s for the reason %s', async (entryName, reason) => {
  const archive = zipSync({ [entryName]: new Uint8Array(2) });

  await expect(readFile(archive)).rejects.toMatchObject({ reason });
});
