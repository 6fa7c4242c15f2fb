import { useCallback } from 'react';

import { useAction } from '../../hooks/use-action';
import { getAuditDetails } from '../../services/audits/change-audit';
import { useOverlay } from '../../ui/overlay';
import { ExportSheet } from './export-sheet';

/** Returns a function that opens the export sheet of an audit. */
export function useExportSheet(): (auditId: string) => void {
  const { showOverlay } = useOverlay();
  // The action is pending until the sheet closes, so a double tap opens only one.
  const { runAction } = useAction();
  return useCallback(
    (auditId) =>
      void runAction(async (context) => {
        const { profile } = await getAuditDetails(context, auditId);
        await showOverlay((close) => (
          <ExportSheet auditId={auditId} labels={profile} onClose={() => close()} />
        ));
      }, 'Could not open the export'),
    [runAction, showOverlay],
  );
}
