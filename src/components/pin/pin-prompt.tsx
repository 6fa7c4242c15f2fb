import type { PinPromptProps } from '../../hooks/use-pin-prompt';

// TEMPORARY
export function PinPrompt(_props: PinPromptProps): null {
  return null;
}
