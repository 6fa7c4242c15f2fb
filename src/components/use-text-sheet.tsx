import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField } from '../ui/form-text-field';
import { getNextFieldProps } from '../ui/next-field-props';
import type { TextFieldProps } from '../ui/text-field';
import { useFormSheet, type FormFieldsProps, type FormSheetRequest } from './use-form-sheet';

interface TextFieldDefinition<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'maxLength' | 'autoCapitalize' | 'inputMode'
> {
  name: FieldPath<Values>;
}

interface TextSheetRequest<Values extends FieldValues> extends Omit<
  FormSheetRequest<Values>,
  'renderFields'
> {
  fields: readonly TextFieldDefinition<Values>[];
}

function renderTextFields<Values extends FieldValues>(
  fields: readonly TextFieldDefinition<Values>[],
  { form, onSubmit }: FormFieldsProps<Values>,
): ReactElement[] {
  return fields.map((field, index) => {
    const nextField = fields[index + 1];
    return (
      <FormTextField
        key={field.name}
        {...field}
        control={form.control}
        autoFocus={index === 0}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        {...(nextField && getNextFieldProps(form, nextField.name))}
      />
    );
  });
}

/** Like `useFormSheet`, for single-line fields. The return key moves on, and saves in the last. */
export function useTextSheet(): <Values extends FieldValues>(
  request: TextSheetRequest<Values>,
) => Promise<Values | undefined> {
  const showFormSheet = useFormSheet();
  return ({ fields, ...request }) =>
    showFormSheet({ ...request, renderFields: (props) => renderTextFields(fields, props) });
}
