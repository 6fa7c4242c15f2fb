import { useCallback } from 'react';

import { assertSendable, type SendPurpose } from '../../domain/exchange/send-availability';
import { useAction } from '../../hooks/use-action';
import { getAuditDetails } from '../../services/audits/change-audit';
import { useOverlay } from '../../ui/overlay';
import { SendSheet } from './send-sheet';

/** The returned function opens the send sheet, and resolves when it closes. */
export function useSendBundle(): (auditId: string, purpose: SendPurpose) => Promise<void> {
  const { showOverlay } = useOverlay();
  const { runAction } = useAction();
  return useCallback(
    async (auditId, purpose) => {
      await runAction(async (context) => {
        const details = await getAuditDetails(context, auditId);
        assertSendable(details, purpose);
        await showOverlay((close) => (
          <SendSheet details={details} purpose={purpose} onClose={() => close()} />
        ));
      }, 'Could not prepare the bundle');
    },
    [runAction, showOverlay],
  );
}
