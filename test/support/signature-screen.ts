import { renderApp } from './render-app';
import { createSeededDevice, seedAudit, seedFinding } from './seed-records';

/** Renders the app on the signature screen of a draft audit with one finding. */
export async function openSignatureScreen() {
  const { device, seeded } = await createSeededDevice(async (phone) => {
    const auditId = await seedAudit(phone);
    await seedFinding(phone, auditId);
    return { auditId, context: phone.context };
  });
  const app = await renderApp(device);
  await app.press(/Crushing plant walkdown/);
  await app.press('Sign off');
  await app.findByLabelText('Signature pad');
  return { app, device, ...seeded };
}
