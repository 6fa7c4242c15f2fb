import { useNavigation } from '@react-navigation/native';

import type { Audit } from '../domain/records/audit';
import { deleteAudit } from '../services/audits/delete-audit';
import { useToast } from '../ui/toast';
import { useDialogs } from '../ui/use-dialogs';
import { useAction } from './use-action';

/** The returned function asks for confirmation, deletes `audit` and leaves its screen. */
export function useDeleteAudit(audit: Audit): () => Promise<void> {
  const navigation = useNavigation();
  const { runAction } = useAction();
  const { confirm } = useDialogs();
  const { showToast } = useToast();

  function leaveScreen(): void {
    showToast('Audit deleted');
    if (navigation.isFocused()) navigation.goBack();
  }

  return async () => {
    const isConfirmed = await confirm({
      title: 'Delete this audit?',
      message: `“${audit.title}” is removed from this phone with its photos, responses and signatures. This cannot be undone.`,
      confirmLabel: 'Delete audit',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction((context) => deleteAudit(context, audit.id, leaveScreen), 'Could not delete');
  };
}
