import { useCallback, useRef, useState } from 'react';

import { CancelledError, UserFacingError } from '../domain/errors';
import { classifyWriteError } from '../services/files/free-space';
import { PinRequiredError } from '../services/pin/pin-guard';
import type { ServiceContext } from '../services/service-context';
import { useDialogs, type MessageRequest } from '../ui/use-dialogs';
import { useRevokeStalePinScopes } from './use-pin-expiry';
import { usePinPrompt } from './use-pin-prompt';
import { useServiceContext } from './use-service-context';

type Operation = (context: ServiceContext) => Promise<unknown>;

export interface Action {
  /**
   * Resolves with true if `operation` succeeded, and never rejects. Shows any error. If the PIN
   * is required, asks for it and runs `operation` again, so ask for confirmation beforehand.
   * A call while an earlier one is pending does nothing, so a double tap runs it once.
   */
  runAction: (operation: Operation, failureTitle?: string) => Promise<boolean>;
  isPending: boolean;
}

async function describeError(
  context: ServiceContext,
  error: unknown,
  failureTitle: string,
): Promise<MessageRequest> {
  const cause = await classifyWriteError(context, error).catch(() => error);
  if (cause instanceof UserFacingError) {
    return { title: cause.title, message: cause.message, tone: 'danger' };
  }
  console.warn(`Action "${failureTitle}" failed`, error);
  return { title: failureTitle, message: 'Nothing was changed. Please try again.', tone: 'danger' };
}

export function useAction(): Action {
  const context = useServiceContext();
  const requestPin = usePinPrompt();
  const revokeStalePinScopes = useRevokeStalePinScopes();
  const { showMessage } = useDialogs();
  const [isPending, setIsPending] = useState(false);
  // State updates are asynchronous, so only a ref stops a second tap in the same frame.
  const isRunningRef = useRef(false);

  const runAction = useCallback<Action['runAction']>(
    async (operation, failureTitle = 'Could not save') => {
      async function runWithPin(): Promise<boolean> {
        try {
          await operation(context);
          return true;
        } catch (error) {
          if (error instanceof PinRequiredError) {
            return (await requestPin(error)) && runWithPin().finally(revokeStalePinScopes);
          }
          if (error instanceof CancelledError) return false;
          context.platform.haptics.playError();
          void showMessage(await describeError(context, error, failureTitle));
          return false;
        }
      }

      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsPending(true);
      const isSuccess = await runWithPin();
      isRunningRef.current = false;
      setIsPending(false);
      return isSuccess;
    },
    [context, requestPin, revokeStalePinScopes, showMessage],
  );

  return { runAction, isPending };
}
