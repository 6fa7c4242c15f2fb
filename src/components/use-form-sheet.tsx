import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { createFormControl, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from '../hooks/use-action';
import { discardChangesRequest } from '../hooks/use-leave-guard';
import type { ServiceContext } from '../services/service-context';
import { ButtonRow } from '../ui/button-row';
import { useOverlay } from '../ui/overlay';
import { Sheet } from '../ui/sheet';
import { useDialogs } from '../ui/use-dialogs';

export interface FormFieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Pass it to the last field's `onSubmitEditing`. */
  onSubmit: () => void;
}

export interface FormSheetRequest<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Values, Values>;
  initialValues: Values;
  renderFields: (props: FormFieldsProps<Values>) => ReactNode;
  save: (context: ServiceContext, values: Values) => Promise<void>;
}

interface FormSheetProps<Values extends FieldValues> {
  request: FormSheetRequest<Values>;
  formControl: ReturnType<typeof createFormControl<Values>>['formControl'];
  onSaved: (values: Values) => void;
  onCancel: () => void;
}

function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement {
  const { request, formControl, onSaved, onCancel } = props;
  const form = useForm<Values>({ formControl });
  const { runAction, isPending } = useAction();

  async function saveValues(values: Values): Promise<void> {
    if (await runAction((context) => request.save(context, values))) onSaved(values);
  }
  const onSubmit = (): void => void form.handleSubmit(saveValues)();

  return (
    <Sheet
      title={request.title}
      onClose={onCancel}
      footer={<ButtonRow primary={{ label: 'Save', onPress: onSubmit, isLoading: isPending }} />}
    >
      {request.renderFields({ form, onSubmit })}
    </Sheet>
  );
}

/**
 * The returned function shows a short form that asks before its changes are dropped. It resolves
 * with the saved values, or with undefined when cancelled.
 */
export function useFormSheet(): <Values extends FieldValues>(
  request: FormSheetRequest<Values>,
) => Promise<Values | undefined> {
  const { showOverlay } = useOverlay();
  const { confirm } = useDialogs();

  return <Values extends FieldValues>(request: FormSheetRequest<Values>) => {
    // Created outside the sheet, because the overlay's scrim and back button also read the values.
    const { formControl, getValues } = createFormControl<Values>({
      resolver: zodResolver(request.schema),
      values: request.initialValues,
    });
    async function confirmDismiss(): Promise<boolean> {
      const hasChanges = JSON.stringify(getValues()) !== JSON.stringify(request.initialValues);
      return !hasChanges || confirm(discardChangesRequest);
    }
    return showOverlay<Values>(
      (close) => (
        <FormSheet
          request={request}
          formControl={formControl}
          onSaved={close}
          onCancel={() => void confirmDismiss().then((isConfirmed) => isConfirmed && close())}
        />
      ),
      { confirmDismiss },
    );
  };
}
