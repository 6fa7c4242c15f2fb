import { waitFor } from '@testing-library/react-native';

import { signAndConfirm } from './drawing';
import { startExchange } from './exchange';
import { renderApp, type RenderedApp } from './render-app';

/** Renders both apps. The auditor's shows a signed audit of two findings that is not sent yet. */
export async function renderExchange() {
  const { auditor, auditee } = await startExchange({ photoCount: 1 });
  await auditor.device.restart();
  await auditee.device.restart();
  const apps = {
    auditor: await renderApp(auditor.device),
    auditee: await renderApp(auditee.device),
  };
  await apps.auditor.press(/^Crushing plant walkdown/);
  return apps;
}

/** Presses `buttonName`, shares from the send sheet, and returns the shared file's bytes. */
export async function shareBundleFile(app: RenderedApp, buttonName: string) {
  const expectedShareCount = app.device.sharedFiles.length + 1;
  await app.press(buttonName);
  await app.findByText(/Small enough to email/);
  await app.press('Share file');
  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(expectedShareCount));
  return app.device.getLastSharedFile().bytes;
}

/** Opens the file as if from mail, and goes to its audit. */
export async function openBundleFile(app: RenderedApp, bytes: Uint8Array) {
  app.device.openIncomingFile(bytes);
  await app.press('Open audit');
}

/** From a received audit's list of findings: answers one with a note and a photo, and returns. */
export async function answerOnScreen(app: RenderedApp, findingName: RegExp, note: string) {
  await app.press(findingName);
  await app.type('Response note', note);
  await app.press('Camera');
  await app.findByLabelText('Photo 1 of 1');
  await app.press('Back');
  await app.findByRole('button', { name: 'More actions' });
}

export async function signAndSubmit(app: RenderedApp) {
  await app.press('Sign');
  await signAndConfirm(app);
  return shareBundleFile(app, 'Submit');
}

/** Renders both apps and runs the first round, up to the auditor's import of the response. */
export async function renderAnsweredExchange() {
  const { auditor, auditee } = await renderExchange();
  await openBundleFile(auditee, await shareBundleFile(auditor, 'Send bundle'));
  await answerOnScreen(auditee, /^1\. Guard missing/, 'Taped off');
  await answerOnScreen(auditee, /^2\. Exit blocked/, 'Pallets moved');
  await openBundleFile(auditor, await signAndSubmit(auditee));
  return { auditor, auditee };
}

/** From the audit screen: flags the first finding and approves the second. */
export async function flagFirstAndApproveSecond(auditor: RenderedApp) {
  await auditor.press('Review 2 responses');
  await auditor.type('Review note', 'Tape is not a guard');
  await auditor.press('Flag');
  await auditor.findByText('Finding 2 · 0 of 2 approved');
  await auditor.press('Approve');
  await auditor.findByText('Finding 2 · 1 of 2 approved');
}
