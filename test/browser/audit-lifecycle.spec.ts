import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { test } from './support/fixtures';
import { openDevice } from './support/preview-page';
import { capturePrintedHtml, chooseFiles, downloadFile, dragTouch } from './support/user-actions';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  // Chromium throttles the animation frames of a background tab, which delays each click.
  await page.bringToFront();
  for (const name of names) await getButton(page, name).click();
}

async function takePhoto(page: Page, buttonName: string, color: string) {
  const buffer = await sharp({
    create: { width: 320, height: 240, channels: 3, background: color },
  })
    .jpeg()
    .toBuffer();
  await chooseFiles(getButton(page, buttonName), {
    name: `${color}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getButton(page, 'Photo 1 of 1')).toBeEnabled();
}

async function signAudit(page: Page, buttonName: string) {
  await pressButtons(page, buttonName);
  await dragTouch(page.getByLabel('Signature pad'), [
    [0.2, 0.6],
    [0.5, 0.3],
    [0.8, 0.6],
  ]);
  await pressButtons(page, 'Confirm');
}

/** Shares from the sender's open send sheet, and opens the audit on the recipient's device. */
async function deliverBundle(sender: Page, recipient: Page) {
  await expect(sender.getByText('Small enough to email')).toBeVisible();
  const bundlePath = await downloadFile(getButton(sender, 'Share file'));
  await recipient.bringToFront();
  await chooseFiles(getButton(recipient, 'Import bundle'), bundlePath);
  await pressButtons(recipient, 'Open audit');
}

async function createAudit(auditor: Page) {
  await pressButtons(auditor, 'New audit', 'Location', 'New location');
  await getField(auditor, 'Name').fill('North Quarry');
  await pressButtons(auditor, 'Save', 'Contact', 'New contact');
  await getField(auditor, 'Name').fill('Sam Okafor');
  await pressButtons(auditor, 'Save');
  await getField(auditor, 'Auditor name').fill('Ann Reed');
  await pressButtons(auditor, 'Start audit');
}

async function recordFindings(auditor: Page) {
  await takePhoto(auditor, 'Add finding', 'orange');
  await pressButtons(auditor, 'Guard missing');
  await takePhoto(auditor, 'Save and next', 'teal');
  await pressButtons(auditor, 'Damaged cable', 'Save');
}

async function answerFinding(site: Page, findingName: RegExp, note: string) {
  await pressButtons(site, findingName);
  await getField(site, 'Response note').fill(note);
  await takePhoto(site, 'Camera', 'green');
  await pressButtons(site, 'Back');
}

/** Leaves the site's device on its audit list. */
async function submitAnswers(site: Page, auditor: Page) {
  await signAudit(site, 'Sign');
  await pressButtons(site, 'Submit');
  await deliverBundle(site, auditor);
  await pressButtons(site, 'Back');
}

/** Leaves the auditor's device on its audit list. */
async function sendToSite(auditor: Page, site: Page, buttonName: string) {
  await pressButtons(auditor, buttonName);
  await deliverBundle(auditor, site);
  await pressButtons(auditor, 'Back');
}

test('an audit goes from two empty devices through two rounds to close-out', async ({
  page: auditor,
  context,
}) => {
  const site = await context.newPage();
  await Promise.all([openDevice(auditor, 'auditor'), openDevice(site, 'site')]);

  await test.step('the auditor records, signs and sends two findings', async () => {
    await createAudit(auditor);
    await recordFindings(auditor);
    await signAudit(auditor, 'Sign off');
    await sendToSite(auditor, site, 'Send bundle');
    await expect(getButton(site, 'Submit')).toBeDisabled();
  });

  await test.step('the site team answers both findings', async () => {
    await answerFinding(site, /^1\. Guard missing/, 'Taped off');
    await answerFinding(site, /^2\. Damaged cable/, 'Cable replaced');
    await submitAnswers(site, auditor);
  });

  await test.step('the auditor flags one answer and approves the other', async () => {
    await pressButtons(auditor, 'Review 2 responses');
    await getField(auditor, 'Review note').fill('Tape is not a guard');
    await pressButtons(auditor, 'Flag');
    await expect(auditor.getByText('Cable replaced')).toBeVisible();
    await pressButtons(auditor, 'Approve', 'Done');
    await sendToSite(auditor, site, 'Send flagged findings');
    await expect(site.getByText('0 of 1 answered')).toBeVisible();
  });

  await test.step('the site team answers the flagged finding again', async () => {
    await answerFinding(site, /^1\. Guard missing/, 'Steel guard bolted on');
    await submitAnswers(site, auditor);
  });

  await test.step('the auditor closes the audit on both devices', async () => {
    await pressButtons(auditor, 'Review 1 response', 'Approve', 'Close audit');
    await sendToSite(auditor, site, 'Send close-out notice');
    await expect(site.getByText('The auditor closed this audit')).toBeVisible();
  });

  await test.step('the report contains both rounds after a restart', async () => {
    await openDevice(auditor, 'auditor');
    await pressButtons(auditor, /^North Quarry safety audit.*Closed/, 'Export');
    const html = await capturePrintedHtml(getButton(auditor, 'Preview'));
    expect(html).toMatch(/Taped off.*Tape is not a guard.*Steel guard bolted on.*Cable replaced/s);
    expect(html.match(/alt="Signature"/g)).toHaveLength(3);
  });
});
