import { createContext, useCallback, useContext, type ComponentType } from 'react';

import type { PinRequiredError } from '../services/pin/pin-guard';
import { useOverlay } from '../ui/overlay';

export interface PinPromptProps {
  /** Names the scope to authorize and the reason to show. */
  request: PinRequiredError;
  onClose: (isAuthorized: boolean) => void;
}

/** Provides the prompt's component, because hooks do not import components. */
export const PinPromptContext = createContext<ComponentType<PinPromptProps> | null>(null);

/** The returned function resolves with true once the correct PIN is entered. */
export function usePinPrompt(): (request: PinRequiredError) => Promise<boolean> {
  const { showOverlay } = useOverlay();
  const PinPrompt = useContext(PinPromptContext);
  if (!PinPrompt) throw new Error('usePinPrompt requires a PinPromptContext ancestor');
  return useCallback(
    async (request) =>
      (await showOverlay<boolean>((close) => <PinPrompt request={request} onClose={close} />)) ===
      true,
    [showOverlay, PinPrompt],
  );
}
