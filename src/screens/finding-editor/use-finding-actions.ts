import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { AuditDetails } from '../../domain/audit-data';
import { applyFindingDeletion, isFindingChanged } from '../../domain/edit-findings';
import { toFindingEdit, type FindingFormValues } from '../../domain/finding-form';
import { toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import type { DraftForm } from '../../hooks/use-draft-form';
import { useEditConfirmation } from '../../hooks/use-edit-confirmation';
import { usePlatform } from '../../hooks/use-service-context';
import type { ScreenProps } from '../../navigation/routes';
import { deleteFinding } from '../../services/findings/delete-finding';
import { saveFinding } from '../../services/findings/save-finding';
import { useToast } from '../../ui/toast';
import { useDialogs } from '../../ui/use-dialogs';

/** What follows a successful save. */
type NextStep = 'close' | 'nextFinding';

interface FindingActionOptions {
  details: AuditDetails;
  findingId: string;
  /** The finding's label and number, such as "Finding 7". */
  title: string;
  draftForm: DraftForm<FindingFormValues>;
}

export interface FindingActions {
  submitFinding: (nextStep: NextStep) => Promise<void>;
  /** The argument of the `submitFinding` call that is in progress. */
  pendingStep: NextStep | null;
  confirmDeletion: () => Promise<void>;
}

export function useFindingActions(options: FindingActionOptions): FindingActions {
  const { details, findingId, title, draftForm } = options;
  const { audit } = details;
  const navigation = useNavigation<ScreenProps<'FindingEditor'>['navigation']>();
  const { clock, crypto, haptics } = usePlatform();
  const { runAction } = useAction();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const confirmEdit = useEditConfirmation();
  const [pendingStep, setPendingStep] = useState<NextStep | null>(null);

  function getRevision({ findings }: AuditDetails): number | undefined {
    return findings.find(({ id }) => id === findingId)?.revision;
  }

  async function saveValues(values: FindingFormValues): Promise<boolean> {
    const edit = toFindingEdit(values);
    const isConfirmed = await confirmEdit({
      auditId: audit.id,
      isChange: (current) => isFindingChanged(current, edit),
      isStale: (current) => getRevision(current) !== getRevision(details),
    });
    return isConfirmed && runAction((context) => saveFinding(context, audit.id, edit));
  }

  async function submitFinding(nextStep: NextStep): Promise<void> {
    setPendingStep(nextStep);
    const isSaved = await draftForm.submitForm(saveValues);
    setPendingStep(null);
    if (!isSaved) return;
    haptics.playSuccess();
    if (nextStep === 'close') return navigation.goBack();
    showToast(`${title} saved`);
    navigation.setParams({ findingId: crypto.createUuid(), startsWithCamera: true });
  }

  async function confirmDeletion(): Promise<void> {
    const remainingFindings = applyFindingDeletion(details, findingId, clock.getEpochMs()).findings;
    const isWithdrawal = remainingFindings.some(({ id }) => id === findingId);
    const verb = isWithdrawal ? 'Withdraw' : 'Delete';
    const consequences = [
      isWithdrawal
        ? 'It has been sent, so it stays in the history and no longer needs an answer.'
        : 'Its photos are deleted too. This cannot be undone.',
      audit.auditorSignatureId !== null &&
        'The audit returns to draft and you will need to sign it again.',
    ];
    const isConfirmed = await confirm({
      title: `${verb} ${toInlineLabel(title)}?`,
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(
      (context) => deleteFinding(context, audit.id, findingId),
      `Could not ${verb.toLowerCase()}`,
    );
    if (!isDeleted) return;
    draftForm.finishEditing();
    // The finding's own screen has nothing to show once the finding is deleted.
    const isAboveFindingScreen = navigation.getState().routes.at(-2)?.name === 'Finding';
    navigation.pop(isAboveFindingScreen && !isWithdrawal ? 2 : 1);
  }

  return { submitFinding, pendingStep, confirmDeletion };
}
