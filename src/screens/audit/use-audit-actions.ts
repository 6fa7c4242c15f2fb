import { useNavigation } from '@react-navigation/native';

import { useImportBundle } from '../../components/bundles/use-import-bundle';
import { useSendBundle } from '../../components/bundles/use-send-bundle';
import { useExportSheet } from '../../components/export/use-export-sheet';
import { useAuditLock } from '../../components/pin/use-audit-lock';
import type { AuditDetails } from '../../domain/audit-data';
import type { AuditStep } from '../../domain/audit-next-step';
import { getFindingHistories, isAwaitingReview } from '../../domain/finding-history';
import type { Finding } from '../../domain/records/finding';
import { formatCount, toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useDeleteAudit } from '../../hooks/use-delete-audit';
import { usePlatform } from '../../hooks/use-service-context';
import { closeAudit } from '../../services/audits/close-audit';
import { reopenAudit } from '../../services/audits/reopen-audit';
import type { IconName } from '../../ui/icons';
import { useToast } from '../../ui/toast';
import { useDialogs } from '../../ui/use-dialogs';
import { getMenuOptions } from './audit-menu';

/** Serves as the props of a button and as a menu option. */
export interface AuditAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  disabledReason?: string;
  onPress: () => void;
}

type SecondaryActionName =
  | 'addWithoutPhoto'
  | 'edit'
  | 'resend'
  | 'reopen'
  | 'changeDueDates'
  | 'reorder'
  | 'followUp'
  | 'showHistory'
  | 'toggleLock'
  | 'delete';

export type AuditActions = Record<AuditStep | SecondaryActionName, AuditAction>;

interface AuditCommands {
  actions: AuditActions;
  openFinding: (finding: Finding) => Promise<void>;
  openMenu: () => Promise<void>;
}

function createAction(label: string, icon: IconName, run: () => unknown): AuditAction {
  return { label, icon, onPress: () => void run() };
}

export function useAuditActions(
  details: AuditDetails,
  onSelectFindings: () => void,
): AuditCommands {
  const { audit, profile } = details;
  const auditId = audit.id;
  const navigation = useNavigation();
  const { crypto, haptics } = usePlatform();
  const { runAction } = useAction();
  const { chooseOption } = useDialogs();
  const confirmDeletion = useDeleteAudit(audit);
  const { showToast } = useToast();
  const { menuOption, toggleLock, requestUnlock } = useAuditLock(audit);
  const sendBundle = useSendBundle();
  const importBundle = useImportBundle();
  const showExportSheet = useExportSheet();

  async function openEditor(name: 'AuditEditor' | 'Signature' | 'ReorderFindings'): Promise<void> {
    if (await requestUnlock()) navigation.navigate(name, { auditId });
  }

  async function openFindingEditor(findingId: string, startsWithCamera = false): Promise<void> {
    if (!(await requestUnlock())) return;
    navigation.navigate('FindingEditor', { auditId, findingId, startsWithCamera });
  }

  async function openFinding({ id: findingId, withdrawnAt }: Finding): Promise<void> {
    if (audit.status === 'draft' && withdrawnAt === null) await openFindingEditor(findingId);
    else navigation.navigate('Finding', { auditId, findingId });
  }

  async function runClosing(): Promise<void> {
    if (!(await runAction((context) => closeAudit(context, auditId), 'Could not close'))) return;
    haptics.playSuccess();
    showToast('Audit closed');
  }

  async function runReopening(): Promise<void> {
    if (await runAction((context) => reopenAudit(context, auditId), 'Could not reopen')) {
      showToast('Audit reopened');
    }
  }

  const responseCount = getFindingHistories(details).filter(isAwaitingReview).length;
  const reviewLabel =
    responseCount > 0 ? `Review ${formatCount(responseCount, 'response')}` : 'Review';
  const actions: AuditActions = {
    addFinding: createAction(`Add ${toInlineLabel(profile.findingLabel)}`, 'camera', () =>
      openFindingEditor(crypto.createUuid(), true),
    ),
    addWithoutPhoto: createAction('Add without photo', 'plus', () =>
      openFindingEditor(crypto.createUuid()),
    ),
    edit: createAction('Edit', 'pencil', () => openEditor('AuditEditor')),
    signOff: createAction('Sign off', 'signature', () => openEditor('Signature')),
    export: createAction('Export', 'share', () => showExportSheet(auditId)),
    sendRequest: createAction('Send bundle', 'send', () => sendBundle(auditId, 'request')),
    sendFlagged: createAction(
      `Send flagged ${toInlineLabel(profile.findingLabelPlural)}`,
      'send',
      () => sendBundle(auditId, 'request'),
    ),
    resend: createAction('Send again', 'send', () => sendBundle(auditId, 'resend')),
    sendClosure: createAction('Send close-out notice', 'send', () =>
      sendBundle(auditId, 'closure'),
    ),
    importResponse: createAction('Import response', 'download', importBundle),
    review: createAction(reviewLabel, 'eye', () => navigation.navigate('Review', { auditId })),
    close: createAction('Close audit', 'circle-check', runClosing),
    reopen: createAction('Reopen', 'rotate-ccw', runReopening),
    changeDueDates: createAction('Change due dates', 'calendar-clock', async () => {
      if (await requestUnlock()) onSelectFindings();
    }),
    reorder: createAction('Reorder', 'arrow-up-down', () => openEditor('ReorderFindings')),
    followUp: createAction('Audit this location again', 'repeat', () =>
      navigation.navigate('FollowUp', { previousAuditId: auditId }),
    ),
    showHistory: createAction('History', 'history', () =>
      navigation.navigate('AuditTimeline', { auditId }),
    ),
    toggleLock: { ...menuOption, onPress: () => void toggleLock() },
    delete: { ...createAction('Delete', 'trash', confirmDeletion), isDestructive: true },
  };

  async function openMenu(): Promise<void> {
    const options = getMenuOptions(details, actions);
    (await chooseOption({ title: 'More actions', options }))?.onPress();
  }

  return { actions, openFinding, openMenu };
}
