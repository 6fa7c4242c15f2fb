import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isAuditChanged } from '../../domain/edit-audit';
import { maxTextLengths } from '../../domain/limits';
import { auditInputSchema, type AuditInput } from '../../domain/records/audit';
import { useAction } from '../../hooks/use-action';
import type { AuditEditorData } from '../../hooks/use-audit-editor-data';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useEditConfirmation } from '../../hooks/use-edit-confirmation';
import { saveAudit } from '../../services/audits/save-audit';
import { BottomBar } from '../../ui/bottom-bar';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { AuditDateField, ContactField, LocationField } from './audit-fields';

export function AuditForm({ audit, initialValues, draft }: AuditEditorData): ReactElement {
  const navigation = useNavigation();
  const { runAction, isPending } = useAction();
  const confirmEdit = useEditConfirmation();
  const { form, submitForm } = useDraftForm({
    target: { kind: 'audit', recordId: initialValues.id, auditId: audit?.id ?? null },
    schema: auditInputSchema,
    initialValues,
    draft,
  });

  async function saveInput(input: AuditInput): Promise<boolean> {
    const isConfirmed =
      audit === null ||
      (await confirmEdit({
        auditId: audit.id,
        isChange: (current) => isAuditChanged(current.audit, input),
        isStale: (current) => isAuditChanged(current.audit, initialValues),
      }));
    return isConfirmed && runAction((context) => saveAudit(context, input));
  }

  async function submitAudit(): Promise<void> {
    if (!(await submitForm(saveInput))) return;
    if (audit) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Audit', { auditId: initialValues.id }));
  }

  return (
    <Screen
      title={audit ? 'Audit details' : 'New audit'}
      onClose={navigation.goBack}
      bottomBar={
        <BottomBar
          primary={{
            label: audit ? 'Save' : 'Start audit',
            isLoading: isPending,
            onPress: () => void submitAudit(),
          }}
        />
      }
    >
      <Stack gap="lg">
        <LocationField form={form} isPrefilling={audit === null} />
        <ContactField form={form} />
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          maxLength={maxTextLengths.title}
          enterKeyHint="done"
        />
        <AuditDateField form={form} />
        <FormTextField
          control={form.control}
          name="auditorName"
          label="Auditor name"
          maxLength={maxTextLengths.name}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        <FormTextField
          control={form.control}
          name="summaryText"
          label="Summary"
          hint="Optional. Appears at the top of the report."
          maxLength={maxTextLengths.note}
          multiline
        />
      </Stack>
    </Screen>
  );
}
