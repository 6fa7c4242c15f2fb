import { renderApp } from './render-app';
import type { TestDevice } from './test-device';

/** Starts the app on a device that has the default seeded audit, and opens its export sheet. */
export async function openExportSheet(device: TestDevice) {
  const app = await renderApp(device);
  await app.press(/^Crushing plant walkdown/);
  await app.press('Export');
  await app.findByRole('radio', { name: 'PDF report' });
  return app;
}
