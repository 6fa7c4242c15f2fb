const pollIntervalMs = 20;
const timeoutMs = 60_000;
const idlePollCount = 6;
const idleTimeoutMs = 10_000;

/** The transparent view with which the app absorbs the second tap of a double tap. */
export const touchShieldSelector = '[data-testid="touch-shield"]';

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Polls until `getValue` returns something other than undefined. */
export async function waitForValue<Value>(
  getValue: () => Value | undefined | Promise<Value | undefined>,
  getTimeoutMessage: () => string,
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value !== undefined) return value;
    await sleep(pollIntervalMs);
  }
  throw new Error(`${getTimeoutMessage()} (timeout ${timeoutMs} ms)`);
}

function isPageBusy(): boolean {
  return (
    document.querySelector(touchShieldSelector) !== null ||
    [...document.images].some((image) => !image.complete) ||
    document
      .getAnimations()
      .some(
        (animation) =>
          animation.playState === 'running' &&
          animation.effect?.getTiming().iterations !== Infinity,
      )
  );
}

/**
 * Resolves when the page stops changing, or after `idleTimeoutMs`. It counts polls instead of
 * elapsed time, so that a busy main thread does not pass for an idle one.
 */
export async function waitForIdlePage(): Promise<void> {
  const deadlineMs = performance.now() + idleTimeoutMs;
  let unchangedPollCount = 0;
  const observer = new MutationObserver(() => {
    unchangedPollCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (unchangedPollCount < idlePollCount && performance.now() < deadlineMs) {
    await sleep(pollIntervalMs);
    unchangedPollCount = isPageBusy() ? 0 : unchangedPollCount + 1;
  }
  observer.disconnect();
  await document.fonts.ready;
}
