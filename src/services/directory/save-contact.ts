import type { Contact } from '../../domain/records/contact';
import { getDraftId } from '../../domain/records/draft';
import { writeRecord } from '../../storage/single-records';
import type { ServiceContext } from '../service-context';

export function saveContact(context: ServiceContext, contact: Contact): Promise<void> {
  return writeRecord(context.storage, 'contacts', contact, getDraftId('contact', contact.id));
}
