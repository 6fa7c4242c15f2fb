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

async function loadScenario(page: Page, url: string, expectedStatus: string): Promise<void> {
  await loadPreview(page, url);
  const root = page.locator('html[data-scenario-status]');
  const status = await root.getAttribute('data-scenario-status', { timeout: scenarioTimeoutMs });
  if (status === expectedStatus) return;
  const error = await root.getAttribute('data-scenario-error');
  throw new Error(`url ${url} has status ${status}: ${error ?? 'no such scenario'}`);
}

/** Opens a scenario with the safe-area insets of a notched phone, and waits until it is ready. */
export async function openScenario(page: Page, name: string, fontScale = 1): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await loadScenario(page, `/?scenario=${name}&fontScale=${fontScale}`, 'ready');
}

export async function listScenarioNames(page: Page): Promise<string[]> {
  await loadScenario(page, '/?scenario=', 'unknown');
  await page.getByRole('heading', { name: 'Scenarios' }).waitFor();
  return page.getByRole('link').allTextContents();
}
