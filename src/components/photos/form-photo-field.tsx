import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { PhotoField, type PhotoFieldProps } from './photo-field';

interface FormPhotoFieldProps<Values extends FieldValues> extends Omit<
  PhotoFieldProps,
  'photos' | 'onChange'
> {
  control: Control<Values>;
  /** A field that holds `PhotoContent[]`. */
  name: FieldPath<Values>;
}

export function FormPhotoField<Values extends FieldValues>({
  control,
  name,
  ...photoFieldProps
}: FormPhotoFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <PhotoField {...photoFieldProps} photos={field.value} onChange={field.onChange} />;
}
