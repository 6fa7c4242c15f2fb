import { useRef } from 'react';

import { useDialogs } from '../ui/use-dialogs';
import { discardChangesRequest, useLeaveGuard } from './use-leave-guard';

/**
 * Asks before a screen that keeps no draft is left while `hasChanges` is true. Call the returned
 * function after saving, to leave without the question.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { confirm } = useDialogs();
  const isSavedRef = useRef(false);

  useLeaveGuard(async () => !hasChanges || isSavedRef.current || confirm(discardChangesRequest));

  return () => {
    isSavedRef.current = true;
  };
}
