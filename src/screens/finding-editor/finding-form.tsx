import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormPhotoField } from '../../components/photos/form-photo-field';
import type { PhotoFieldProps } from '../../components/photos/photo-field';
import { getNextFindingNumber } from '../../domain/edit-findings';
import {
  findingFormSchema,
  getDueDateForSeverity,
  getDueDateRule,
  getNewFormValues,
  getStoredFormValues,
} from '../../domain/finding-form';
import { formatShortDate } from '../../domain/format-date';
import { toInlineLabel } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useSettings } from '../../hooks/use-settings';
import { Banner } from '../../ui/banner';
import { BottomBar } from '../../ui/bottom-bar';
import type { ButtonProps } from '../../ui/button';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { AssignmentFields } from './assignment-fields';
import { DescriptionField } from './description-field';
import { HazardCodeRow } from './hazard-code-row';
import { DueDateRow, ReminderRow } from './schedule-rows';
import { SeverityField } from './severity-field';
import { useFindingActions } from './use-finding-actions';
import type { FindingEditorData } from '../../hooks/use-finding-editor-data';

interface FindingFormProps extends FindingEditorData {
  findingId: string;
  startsWithCamera: boolean;
}

function getInitialPhotoAction(props: FindingFormProps): PhotoFieldProps['initialAction'] {
  if (props.draft?.isAwaitingPhoto) return 'recover';
  return props.startsWithCamera ? 'camera' : undefined;
}

/** Each field subscribes to its own value, so that a keystroke does not re-render this form. */
export function FindingForm(props: FindingFormProps): ReactElement {
  const { details, draft, findingId } = props;
  const { audit, profile, severities } = details;
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { showToast } = useToast();
  const currentDate = useCurrentDate();
  const storedFinding = details.findings.find(({ id }) => id === findingId);
  const dueDateRule = getDueDateRule(severities, storedFinding, currentDate);
  const title = `${profile.findingLabel} ${storedFinding?.findingNumber ?? getNextFindingNumber(details)}`;

  const draftForm = useDraftForm({
    target: { kind: 'finding', recordId: findingId, auditId: audit.id },
    schema: findingFormSchema,
    initialValues: storedFinding
      ? getStoredFormValues(details, storedFinding, dueDateRule)
      : getNewFormValues(details, findingId, settings.defaultReminderDays),
    draft,
  });
  const { form } = draftForm;
  const { submitFinding, pendingStep, confirmDeletion } = useFindingActions({
    details,
    findingId,
    title,
    draftForm,
  });

  function selectSeverity(severityId: string): void {
    const values = form.getValues();
    const dueDate = getDueDateForSeverity(values, severityId, dueDateRule);
    // The user may already have told someone the stored date, so its change is announced.
    if (storedFinding && dueDate !== null && dueDate !== values.dueDate) {
      showToast(`Due date moved to ${formatShortDate(dueDate, currentDate)}`, 'calendar');
    }
    form.setValue('severityId', severityId, { shouldValidate: true });
    form.setValue('dueDate', dueDate);
  }

  const saveButton: ButtonProps = {
    label: 'Save',
    isLoading: pendingStep === 'close',
    onPress: () => void submitFinding('close'),
  };
  const saveAndNextButton: ButtonProps = {
    label: 'Save and next',
    icon: 'camera',
    isLoading: pendingStep === 'nextFinding',
    onPress: () => void submitFinding('nextFinding'),
  };

  return (
    <Screen
      title={title}
      onClose={navigation.goBack}
      actions={
        storedFinding && (
          <IconButton
            icon="trash"
            label={`Delete ${toInlineLabel(profile.findingLabel)}`}
            onPress={() => void confirmDeletion()}
          />
        )
      }
      bottomBar={
        storedFinding ? (
          <BottomBar primary={saveButton} />
        ) : (
          <BottomBar secondary={saveButton} primary={saveAndNextButton} />
        )
      }
    >
      {draft && (
        <Banner
          icon="history"
          title="Draft recovered"
          text="The app was closed before you saved. Check it, then save."
        />
      )}
      <FormPhotoField
        control={form.control}
        name="photos"
        onAwaitingPhotoChange={draftForm.saveDraftNow}
        initialAction={getInitialPhotoAction(props)}
      />
      <DescriptionField form={form} onSelectSeverity={selectSeverity} />
      <SeverityField form={form} severities={severities} onSelect={selectSeverity} />
      <Group>
        <DueDateRow form={form} />
        <ReminderRow form={form} />
        <HazardCodeRow form={form} />
        <AssignmentFields
          form={form}
          locationId={audit.locationId}
          contactName={profile.contact.name}
        />
      </Group>
    </Screen>
  );
}
