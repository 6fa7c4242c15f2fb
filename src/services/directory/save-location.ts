import type { Location } from '../../domain/records/location';
import { getDraftId } from '../../domain/records/draft';
import { writeRecord } from '../../storage/single-records';
import { assertDirectoryRecordUnlocked } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';

export async function saveLocation(context: ServiceContext, location: Location): Promise<void> {
  await assertDirectoryRecordUnlocked(context, location.id);
  await writeRecord(context.storage, 'locations', location, getDraftId('location', location.id));
}
