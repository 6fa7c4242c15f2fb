import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import {
  useContactPicker,
  useLocationPicker,
} from '../../components/directory/use-directory-pickers';
import { useDatePicker } from '../../components/use-date-picker';
import { applyLocationPrefill } from '../../domain/audit-prefill';
import { formatDate } from '../../domain/format-date';
import type { AuditInput } from '../../domain/records/audit';
import { useAction } from '../../hooks/use-action';
import { useDirectoryName } from '../../hooks/use-directory';
import type { ServiceContext } from '../../services/service-context';
import { readLocationPrefill } from '../../storage/audit-prefill';
import { PickerField } from './picker-field';

interface AuditFieldProps {
  form: UseFormReturn<AuditInput>;
}

/** With `isPrefilling`, the title and the contact follow the location until they are edited. */
export function LocationField(props: AuditFieldProps & { isPrefilling: boolean }): ReactElement {
  const { form, isPrefilling } = props;
  const { field, fieldState } = useController({ control: form.control, name: 'locationId' });
  const pickLocation = useLocationPicker();
  const { runAction } = useAction();

  async function prefillForm({ storage }: ServiceContext, locationId: string): Promise<void> {
    const previousPrefill = await readLocationPrefill(storage, field.value);
    const prefill = await readLocationPrefill(storage, locationId);
    const values = applyLocationPrefill(form.getValues(), previousPrefill, prefill);
    for (const name of ['title', 'contactId'] as const) {
      form.setValue(name, values[name], { shouldValidate: values[name] !== '' });
    }
  }

  async function chooseLocation(): Promise<void> {
    const location = await pickLocation(field.value);
    if (!location) return;
    if (isPrefilling) {
      await runAction((context) => prefillForm(context, location.id), 'Could not fill in the form');
    }
    field.onChange(location.id);
  }

  return (
    <PickerField
      label="Location"
      icon="map-pin"
      value={useDirectoryName('locations', field.value)}
      error={fieldState.error?.message}
      onPress={() => void chooseLocation()}
    />
  );
}

export function ContactField({ form }: AuditFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'contactId' });
  const pickContact = useContactPicker();

  async function chooseContact(): Promise<void> {
    const contact = await pickContact(field.value);
    if (contact) field.onChange(contact.id);
  }

  return (
    <PickerField
      label="Contact"
      icon="user"
      value={useDirectoryName('contacts', field.value)}
      error={fieldState.error?.message}
      onPress={() => void chooseContact()}
    />
  );
}

export function AuditDateField({ form }: AuditFieldProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'auditDate' });
  const pickDate = useDatePicker();

  async function chooseDate(): Promise<void> {
    const date = await pickDate({ title: 'Audit date', value: field.value, purpose: 'audit' });
    if (date) field.onChange(date);
  }

  return (
    <PickerField
      label="Audit date"
      icon="calendar"
      value={formatDate(field.value, 'long')}
      onPress={() => void chooseDate()}
    />
  );
}
