import { CancelledError } from '../../../src/domain/errors';
import type { FindingFilter } from '../../../src/domain/finding-filter';
import { shareFindingList } from '../../../src/services/exports/share-finding-list';
import { readWorkbook } from '../../support/read-workbook';
import { startServices, type ServiceDevice } from '../../support/seed-records';
import {
  buildApproval,
  storeOwnedFindings,
  storeReceivedFindings,
} from '../../support/store-findings';

let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
});

/** Returns the exported cells below `header`. */
async function exportColumn(filter: FindingFilter, header: string) {
  await shareFindingList(phone.context, { title: 'Open', filter });
  const [sheet] = await readWorkbook(phone.device.getLastSharedFile().bytes);
  const [headerRow = [], ...rows] = sheet?.rows ?? [];
  return rows.map((row) => row[headerRow.indexOf(header)]);
}

it('exports the findings of the filter across audits', async () => {
  await storeOwnedFindings(phone, [{ dueDate: '2027-01-11' }, buildApproval('2027-01-08T12:00')]);
  await storeReceivedFindings(phone, [{ dueDate: '2027-01-12' }]);

  expect(await exportColumn({ state: 'open' }, 'Location')).toEqual([
    'North Quay Yard',
    'Sender Yard',
  ]);
});

it('exports each finding once across several batches', async () => {
  const findingNumbers = Array.from({ length: 450 }, (_, index) => index + 1);
  await storeOwnedFindings(
    phone,
    findingNumbers.map((findingNumber) => ({ findingNumber })),
  );

  expect(await exportColumn({}, 'Number')).toEqual(findingNumbers);
});

it('writes the local day of approval as a date cell', async () => {
  await storeOwnedFindings(phone, [
    buildApproval('2027-01-08T00:10'),
    buildApproval('2027-01-08T23:50'),
  ]);

  expect(await exportColumn({}, 'Closed')).toEqual([
    new Date('2027-01-08'),
    new Date('2027-01-08'),
  ]);
});

it('shares nothing after cancellation', async () => {
  await storeOwnedFindings(phone, [{}]);

  const sharing = shareFindingList(
    phone.context,
    { title: 'Open', filter: {} },
    { signal: AbortSignal.abort() },
  );

  await expect(sharing).rejects.toThrow(CancelledError);
  expect(phone.device.sharedFiles).toEqual([]);
});
