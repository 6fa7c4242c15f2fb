import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Makes a text field's return key move to the field `nextName` without closing the keyboard. */
export function getNextFieldProps<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setFocus'>,
  nextName: FieldPath<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
