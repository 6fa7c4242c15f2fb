import { strFromU8, unzipSync } from 'fflate';

import { encodeWorkbook } from '../../../src/formats/workbook/encode-workbook';
import type { Cell, Sheet } from '../../../src/formats/workbook/sheet';
import { readWorkbook } from '../../support/read-workbook';

function buildSheet(cell: Cell = null, name = 'Findings'): Sheet {
  return { name, columns: [{ header: 'Value', width: 20 }], rows: [[cell]] };
}

async function readCellBack(cell: Cell) {
  const [sheet] = await readWorkbook(await encodeWorkbook([buildSheet(cell)]));
  return sheet?.rows[1]?.[0];
}

async function readSheetNames(names: string[]) {
  const sheets = await readWorkbook(await encodeWorkbook(names.map((name) => buildSheet(1, name))));
  return sheets.map(({ name }) => name);
}

it.each([
  '007',
  '1E5',
  '3-10',
  '=2 m drop',
  '- loose rail',
  'gap <5 mm & rising',
  'first line\nsecond line',
  'part_x0041_b',
  'constructor',
  'حاجز 🚧',
])('keeps %j as a text cell', async (text) => {
  expect(await readCellBack(text)).toBe(text);
});

it('keeps the order of the rows across batches', async () => {
  const rows = Array.from({ length: 450 }, (_, index) => [index]);

  const [sheet] = await readWorkbook(await encodeWorkbook([{ ...buildSheet(), rows }]));

  expect(sheet?.rows).toEqual([['Value'], ...rows]);
});

it('returns the same workbook without the Buffer global, which a phone lacks', async () => {
  const nodeBuffer = globalThis.Buffer;
  let bytes;
  jest.resetModules();
  try {
    globalThis.Buffer = undefined;
    bytes = await encodeWorkbook([buildSheet('حاجز 🚧')]);
  } finally {
    globalThis.Buffer = nodeBuffer;
    jest.resetModules();
  }

  expect(bytes).toBeInstanceOf(Uint8Array);
  expect((await readWorkbook(bytes))[0]?.rows).toEqual([['Value'], ['حاجز 🚧']]);
});

it.each([
  ['U+000B', 'loose\u000Brail', 'loose\nrail'],
  ['U+0002', 'loose \u0002rail', 'loose rail'],
  ['U+FFFF', 'loose \uFFFFrail', 'loose rail'],
])('keeps the visible text around %s', async (_name, text, expectedText) => {
  expect(await readCellBack(text)).toBe(expectedText);
});

it('truncates text at the cell limit', async () => {
  expect(await readCellBack('a'.repeat(40_000))).toHaveLength(32_767);
});

it('writes an integer as a number', async () => {
  expect(await readCellBack(12)).toBe(12);
});

it('writes a date as an integer serial', async () => {
  const entries = unzipSync(await encodeWorkbook([buildSheet({ date: '2027-03-15' })]));

  expect(strFromU8(entries['xl/worksheets/sheet1.xml'] ?? new Uint8Array())).toContain(
    '<v>46461</v>',
  );
});

it('gives a date cell a date format', async () => {
  expect(await readCellBack({ date: '2027-03-15' })).toEqual(new Date('2027-03-15T00:00:00Z'));
});

it('puts a filter on the header row', async () => {
  const [sheet] = await readWorkbook(await encodeWorkbook([buildSheet(1)]));

  expect(sheet?.worksheet.autoFilter).toBe('A1:A2');
});

it('sets the column width', async () => {
  const [sheet] = await readWorkbook(await encodeWorkbook([buildSheet(1)]));

  expect(sheet?.worksheet.getColumn(1).width).toBeCloseTo(21, 0);
});

it('removes the characters that a sheet name cannot have', async () => {
  expect(await readSheetNames(['Q1/Q2: Bay #3 [50%]?', 'H&S <gaps>', '///'])).toEqual([
    'Q1 Q2 Bay #3 50%',
    'H&S <gaps>',
    'Sheet',
  ]);
});

it('numbers a sheet name that is in use or reserved', async () => {
  expect(await readSheetNames(['actions', 'Actions', 'History'])).toEqual([
    'actions',
    'Actions 2',
    'History 2',
  ]);
});
