import { formatDateTime } from '../../domain/format-date';
import { useAction } from '../../hooks/use-action';
import { useOpenAudit } from '../../hooks/use-open-audit';
import { useRevokeStalePinScopes } from '../../hooks/use-pin-expiry';
import { usePinPrompt } from '../../hooks/use-pin-prompt';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import type { ExternalFile } from '../../platform/file-system';
import { getAuditDetails } from '../../services/audits/change-audit';
import { importBundle, type EarlierImport } from '../../services/bundles/import-bundle';
import { useOverlay } from '../../ui/overlay';
import { useDialogs } from '../../ui/use-dialogs';
import { ImportSummaryDialog } from './import-summary-dialog';

/** The returned function imports `file`, or without it the file that the user picks. */
export function useImportBundle(): (file?: ExternalFile) => Promise<void> {
  const { runAction } = useAction();
  const { confirm } = useDialogs();
  const { showOverlay } = useOverlay();
  const runWithProgress = useProgressDialog();
  const requestPin = usePinPrompt();
  const revokeStalePinScopes = useRevokeStalePinScopes();
  const openAudit = useOpenAudit();

  function confirmReplace({ auditTitle, importedAt }: EarlierImport): Promise<boolean> {
    return confirm({
      title: 'Replace the earlier import?',
      message: `You imported this file for “${auditTitle}” on ${formatDateTime(importedAt)}. Replacing refreshes what the sender wrote. Your own work stays.`,
      confirmLabel: 'Replace',
    });
  }

  return async (incomingFile) => {
    await runAction(async (context) => {
      const file = incomingFile ?? (await context.platform.documentPicker.pickFile());
      if (!file) return;
      const summary = await runWithProgress('Importing the bundle', (options) =>
        importBundle(context, file, { ...options, confirmReplace, requestPin }),
      ).finally(revokeStalePinScopes);
      const { audit, profile } = await getAuditDetails(context, summary.auditId);
      const shouldOpenAudit = await showOverlay<boolean>((close) => (
        <ImportSummaryDialog summary={summary} labels={profile} onClose={close} />
      ));
      if (shouldOpenAudit) openAudit(audit);
    }, 'Could not import the file');
  };
}
