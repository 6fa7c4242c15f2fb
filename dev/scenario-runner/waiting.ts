const pollIntervalMs = 50;
const timeoutMs = 20_000;
const idleDurationMs = 400;
const idleTimeoutMs = 3_000;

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

/** Resolves when the DOM stops changing, or after `idleTimeoutMs` of continuous animation. */
export async function waitForIdlePage(): Promise<void> {
  const deadlineMs = performance.now() + idleTimeoutMs;
  let mutationTimeMs = performance.now();
  const observer = new MutationObserver(() => {
    mutationTimeMs = performance.now();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (performance.now() < Math.min(deadlineMs, mutationTimeMs + idleDurationMs)) {
    await sleep(pollIntervalMs);
  }
  observer.disconnect();
  await document.fonts.ready;
}
