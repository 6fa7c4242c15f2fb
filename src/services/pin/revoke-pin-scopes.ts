import type { ServiceContext } from '../service-context';

const maxBackgroundDurationMs = 60_000;

export function revokeOtherPinScopes(context: ServiceContext, retainedScope: string | null): void {
  for (const scope of context.authorizedPinScopes) {
    if (scope !== retainedScope) context.authorizedPinScopes.delete(scope);
  }
}

/**
 * Revokes every scope when the app returns from `maxBackgroundDurationMs` in the background, unless
 * its own system UI put it there. Returns the unsubscribe function.
 */
export function revokePinScopesAfterBackground(context: ServiceContext): () => void {
  const { appShell, clock } = context.platform;
  let backgroundStartMs: number | null = null;
  return appShell.subscribeToLifecycle((state) => {
    if (state === 'background') {
      if (context.systemUi.openCount === 0) backgroundStartMs = clock.getEpochMs();
      return;
    }
    if (backgroundStartMs === null) return;
    const durationMs = clock.getEpochMs() - backgroundStartMs;
    backgroundStartMs = null;
    // A negative duration means that the clock was set back, so the real one is unknown.
    if (durationMs < 0 || durationMs >= maxBackgroundDurationMs) {
      context.authorizedPinScopes.clear();
    }
  });
}
