import { useNavigation } from '@react-navigation/native';

import { useImportBundle } from '../../components/bundles/use-import-bundle';
import { useSendBundle } from '../../components/bundles/use-send-bundle';
import { useExportSheet } from '../../components/export/use-export-sheet';
import { useAuditLock } from '../../components/pin/use-audit-lock';
import {
  countAnswers,
  getUnusedAuditeeSignature,
  hasSentResponse,
} from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { useDeleteAudit } from '../../hooks/use-delete-audit';
import { useServiceContext } from '../../hooks/use-service-context';
import { readAuditDetails } from '../../storage/audit-records';
import type { Option } from '../../ui/option-sheet';
import { useDialogs } from '../../ui/use-dialogs';

/** The returned function opens the menu of a received audit. */
export function useResponseMenu(details: AuditDetails): () => Promise<void> {
  const navigation = useNavigation();
  const { storage } = useServiceContext();
  const { chooseOption } = useDialogs();
  const { menuOption, toggleLock, requestUnlock } = useAuditLock(details.audit);
  const sendBundle = useSendBundle();
  const importBundle = useImportBundle();
  const showExportSheet = useExportSheet();
  const confirmDeletion = useDeleteAudit(details.audit);
  const auditId = details.audit.id;

  function waitForReturn(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function sendProgressUpdate(): Promise<void> {
    if (!getUnusedAuditeeSignature(details)) {
      if (!(await requestUnlock())) return;
      navigation.navigate('Signature', { auditId });
      await waitForReturn();
      const signedDetails = await readAuditDetails(storage, auditId);
      if (!signedDetails || !getUnusedAuditeeSignature(signedDetails)) return;
    }
    await sendBundle(auditId, 'progress');
  }

  return async () => {
    const { unsentCount, unansweredCount } = countAnswers(details);
    const options: (Option<() => unknown> | false)[] = [
      details.audit.status !== 'closed' &&
        unansweredCount > 0 && {
          label: 'Send progress update',
          description: 'Sign and send your answers so far.',
          icon: 'send',
          disabledReason: unsentCount === 0 ? 'You have no new answers to send.' : undefined,
          value: sendProgressUpdate,
        },
      hasSentResponse(details) && {
        label: 'Send again',
        icon: 'repeat',
        value: () => sendBundle(auditId, 'resend'),
      },
      { label: 'Import bundle', icon: 'download', value: () => importBundle() },
      { label: 'Export', icon: 'share', value: () => showExportSheet(auditId) },
      {
        label: 'History',
        icon: 'history',
        value: () => navigation.navigate('AuditTimeline', { auditId }),
      },
      { ...menuOption, value: toggleLock },
      { label: 'Delete', icon: 'trash', isDestructive: true, value: confirmDeletion },
    ];
    const runOption = await chooseOption({
      title: 'More actions',
      options: options.filter((option) => option !== false),
    });
    await runOption?.();
  };
}
