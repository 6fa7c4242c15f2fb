import type { ReactElement } from 'react';

import { maxTextLengths } from '../../domain/limits';
import type { Contact } from '../../domain/records/contact';
import type { Location } from '../../domain/records/location';
import { FormTextField } from '../../ui/form-text-field';
import { getNextFieldProps } from '../../ui/next-field-props';
import type { FormFieldsProps } from '../use-form-sheet';

export function LocationFields({ form }: FormFieldsProps<Location>): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        maxLength={maxTextLengths.name}
        autoCapitalize="words"
        autoFocus={form.getValues('name') === ''}
        {...getNextFieldProps(form, 'address')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        placeholder="Optional"
        maxLength={maxTextLengths.address}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'notes')}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Access, parking, required PPE"
        hint="Notes are left out of reports and bundles."
        maxLength={maxTextLengths.note}
        multiline
      />
    </>
  );
}

export function ContactFields({ form, onSubmit }: FormFieldsProps<Contact>): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        maxLength={maxTextLengths.name}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={form.getValues('name') === ''}
        {...getNextFieldProps(form, 'role')}
      />
      <FormTextField
        control={form.control}
        name="role"
        label="Role"
        placeholder="Optional"
        maxLength={maxTextLengths.name}
        {...getNextFieldProps(form, 'phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        maxLength={maxTextLengths.name}
        inputMode="tel"
        {...getNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="Optional"
        maxLength={maxTextLengths.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
