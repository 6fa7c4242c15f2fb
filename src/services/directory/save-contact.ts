import type { Contact } from '../../domain/records/contact';
import { getDraftId } from '../../domain/records/draft';
import { writeRecord } from '../../storage/single-records';
import { assertDirectoryRecordUnlocked } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';

export async function saveContact(context: ServiceContext, contact: Contact): Promise<void> {
  await assertDirectoryRecordUnlocked(context, contact.id);
  await writeRecord(context.storage, 'contacts', contact, getDraftId('contact', contact.id));
}
