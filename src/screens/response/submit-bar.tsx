import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSendBundle } from '../../components/bundles/use-send-bundle';
import { useExportSheet } from '../../components/export/use-export-sheet';
import { countAnswers, getUnusedAuditeeSignature } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { BottomBar } from '../../ui/bottom-bar';
import { formatUnansweredHint } from './answer-labels';

interface SubmitBarProps {
  details: AuditDetails;
  /** Saves an answer that is being typed. Resolves with false to cancel the action. */
  onBeforeAction?: () => Promise<boolean>;
}

export function SubmitBar({ details, onBeforeAction }: SubmitBarProps): ReactElement {
  const navigation = useNavigation();
  const sendBundle = useSendBundle();
  const showExportSheet = useExportSheet();
  const auditId = details.audit.id;
  const { unansweredCount, unsentCount, answeredCount } = countAnswers(details);
  const signature = getUnusedAuditeeSignature(details);

  async function runAfterSaving(action: () => unknown): Promise<void> {
    if (!onBeforeAction || (await onBeforeAction())) action();
  }

  if (details.audit.status === 'closed' || unansweredCount + unsentCount === 0) {
    const isSubmitted = details.audit.status === 'responded' && answeredCount > 0;
    return (
      <BottomBar
        hint={isSubmitted ? 'The auditor will review your answers' : undefined}
        secondary={{ label: 'Export', icon: 'share', onPress: () => showExportSheet(auditId) }}
        primary={
          isSubmitted
            ? {
                label: 'Send again',
                icon: 'send',
                variant: 'tonal',
                onPress: () => void runAfterSaving(() => sendBundle(auditId, 'resend')),
              }
            : undefined
        }
      />
    );
  }

  const signatureHint = signature
    ? `Signed by ${signature.signerName}`
    : 'Sign to submit your answers';
  return (
    <BottomBar
      hint={
        unansweredCount > 0 ? formatUnansweredHint(unansweredCount, details.profile) : signatureHint
      }
      secondary={{
        label: signature ? 'Sign again' : 'Sign',
        icon: 'signature',
        variant: unansweredCount === 0 && !signature ? 'filled' : 'tonal',
        onPress: () => void runAfterSaving(() => navigation.navigate('Signature', { auditId })),
      }}
      primary={{
        label: 'Submit',
        icon: 'send',
        isDisabled: unansweredCount > 0 || !signature,
        onPress: () => void runAfterSaving(() => sendBundle(auditId, 'response')),
      }}
    />
  );
}
