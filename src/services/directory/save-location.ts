import type { Location } from '../../domain/records/location';
import { getDraftId } from '../../domain/records/draft';
import { writeRecord } from '../../storage/single-records';
import type { ServiceContext } from '../service-context';

export function saveLocation(context: ServiceContext, location: Location): Promise<void> {
  return writeRecord(context.storage, 'locations', location, getDraftId('location', location.id));
}
