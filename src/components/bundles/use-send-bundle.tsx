// TEMPORARY: the owner replaces this file and keeps its exported API.
export type SendPurpose = 'request' | 'resend' | 'closure' | 'response' | 'progress';

/** Opens the send sheet. Resolves when it closes. */
export function useSendBundle(): (auditId: string, purpose: SendPurpose) => Promise<void> {
  return async () => undefined;
}
