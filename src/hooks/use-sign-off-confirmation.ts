import { useCallback } from 'react';

import type { Audit } from '../domain/records/audit';
import { useDialogs } from '../ui/use-dialogs';

/** The returned function asks before a change clears the signature. A draft needs no question. */
export function useSignOffConfirmation(): (audit: Audit) => Promise<boolean> {
  const { confirm } = useDialogs();
  return useCallback(
    async (audit) =>
      audit.auditorSignatureId === null ||
      confirm({
        title: 'Change a signed audit?',
        message:
          'The audit returns to draft and you will need to sign it again. Its history stays.',
        confirmLabel: 'Clear signature',
      }),
    [confirm],
  );
}
