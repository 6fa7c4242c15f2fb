import type { ComponentType } from 'react';
import type { z } from 'zod';

import { contactFormSchema } from '../../domain/records/contact';
import { locationSchema } from '../../domain/records/location';
import { saveContact } from '../../services/directory/save-contact';
import { saveLocation } from '../../services/directory/save-location';
import type { ServiceContext } from '../../services/service-context';
import type { DirectoryTableName } from '../../storage/directory-records';
import type { RecordByTable } from '../../storage/tables';
import type { IconName } from '../../ui/icons';
import type { IllustrationName } from '../../ui/illustration';
import type { FormFieldsProps } from '../use-form-sheet';
import { ContactFields, LocationFields } from './directory-fields';

/** What differs between locations and contacts in the pickers, lists and editors that they share. */
export interface DirectoryKind<Name extends DirectoryTableName> {
  /** Also the plural noun in text. */
  tableName: Name;
  /** Also the kind of the editor's draft. */
  noun: 'location' | 'contact';
  icon: IconName;
  illustration: IllustrationName;
  emptyText: string;
  schema: z.ZodType<RecordByTable[Name], RecordByTable[Name]>;
  Fields: ComponentType<FormFieldsProps<RecordByTable[Name]>>;
  createRecord: (id: string, name: string) => RecordByTable[Name];
  saveRecord: (context: ServiceContext, record: RecordByTable[Name]) => Promise<void>;
  getSubtitle: (record: RecordByTable[Name]) => string;
}

export const locationKind: DirectoryKind<'locations'> = {
  tableName: 'locations',
  noun: 'location',
  icon: 'map-pin',
  illustration: 'building',
  emptyText: 'Add the sites that you audit. Each one keeps its own history.',
  schema: locationSchema,
  Fields: LocationFields,
  createRecord: (id, name) => ({ id, name, address: '', notes: '' }),
  saveRecord: saveLocation,
  getSubtitle: ({ address }) => address,
};

export const contactKind: DirectoryKind<'contacts'> = {
  tableName: 'contacts',
  noun: 'contact',
  icon: 'user',
  illustration: 'contact',
  emptyText: 'Add the people who answer for each site, and call or email them with one tap.',
  schema: contactFormSchema,
  Fields: ContactFields,
  createRecord: (id, name) => ({ id, name, role: '', phone: '', email: '' }),
  saveRecord: saveContact,
  getSubtitle: ({ role }) => role,
};
