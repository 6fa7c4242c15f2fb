import type { UseFormReturn } from 'react-hook-form';

import type { FindingFormValues } from '../../domain/finding-form';

export interface FindingFieldProps {
  form: UseFormReturn<FindingFormValues>;
}
