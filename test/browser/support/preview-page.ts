import type { BrowserContext, Page } from '@playwright/test';

const scenarioTimeoutMs = 120_000;

function isLocalUrl(url: URL): boolean {
  return url.hostname === 'localhost' || ['blob:', 'data:'].includes(url.protocol);
}

/**
 * Blocks hot reloading and every request that would leave localhost. Returns a live list of those
 * requests, console errors and uncaught exceptions.
 */
export async function monitorContext(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  await context.routeWebSocket(/./, (socket) => {
    if (!isLocalUrl(new URL(socket.url()))) problems.push(`external WebSocket: ${socket.url()}`);
  });
  await context.route(
    (url) => !isLocalUrl(url),
    async (route) => {
      problems.push(`external request: ${route.request().url()}`);
      await route.abort();
    },
  );
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => problems.push(`uncaught error: ${webError.error()}`));
  return problems;
}

/** Rejects with Metro's message if the bundle fails to build, instead of timing out. */
async function loadPreview(page: Page, url: string): Promise<void> {
  const options = { timeout: scenarioTimeoutMs };
  const [response] = await Promise.all([
    page.waitForResponse(/\/index\.(tsx\.)?bundle/, options),
    page.goto(url, options),
  ]);
  if (!response.ok()) throw new Error(`bundling failed: ${(await response.text()).slice(0, 1500)}`);
}

/** Opens the preview on persistent storage, which is empty in a new browser context. */
export async function openDevice(page: Page, deviceName = 'default'): Promise<void> {
  await loadPreview(page, `/?device=${deviceName}`);
}

async function waitForScenarioStatus(page: Page, expectedStatus: string): Promise<void> {
  const statusHandle = await page.waitForFunction(
    () => document.documentElement.dataset.scenarioStatus,
    undefined,
    { timeout: scenarioTimeoutMs, polling: 20 },
  );
  const status = await statusHandle.jsonValue();
  if (status === expectedStatus) return;
  const error = await page.locator('html').getAttribute('data-scenario-error');
  throw new Error(`url ${page.url()} has status ${status}: ${error ?? 'no such scenario'}`);
}

/** Applies the safe-area insets of a notched phone. */
async function loadScenarioRunner(page: Page, name: string, fontScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await loadPreview(page, `/?scenario=${name}&fontScale=${fontScale}`);
}

/** Loads the preview with a scenario, and waits until it is ready. */
export async function openScenario(page: Page, name: string): Promise<void> {
  await loadScenarioRunner(page, name, 1);
  await waitForScenarioStatus(page, 'ready');
}

/** Loads the list of scenarios and returns their names. */
export async function openScenarioIndex(page: Page, fontScale = 1): Promise<string[]> {
  await loadScenarioRunner(page, '', fontScale);
  await waitForScenarioStatus(page, 'unknown');
  await page.getByRole('heading', { name: 'Scenarios' }).waitFor();
  return page.getByRole('link').allTextContents();
}

/** Replaces the index or the current scenario without a page load, and waits until it is ready. */
export async function switchScenario(page: Page, name: string): Promise<void> {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/?scenario=${name}`);
  await waitForScenarioStatus(page, 'ready');
}

/** Waits until a change of theme or viewport has rendered: three frames without a DOM change. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (unchangedFrameCount++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}
