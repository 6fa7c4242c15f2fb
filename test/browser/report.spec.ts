import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { AuditDetails } from '../../src/domain/audit-data';
import type { Settings } from '../../src/domain/records/settings';
import { pageMarginPt } from '../../src/formats/report/report-styles';
import type { ImageSize } from '../../src/platform/images';
import {
  buildAudit,
  buildAuditDetails,
  buildFinding,
  buildPhoto,
  buildProfile,
  buildResponse,
  buildReview,
  buildSignature,
} from '../support/builders';
import { createDetailedPhoto } from '../support/detailed-photos';
import { createDeviceWithImageDirectory, printDetails } from '../support/print-details';
import type { TestDevice } from '../support/test-device';
import { createTestImage } from '../support/test-images';
import { test } from './support/fixtures';
import { getPixel, readPdf } from './support/read-pdf';

const signatureSize = { width: 900, height: 400 };
const photoSizes = [
  { width: 400, height: 300 },
  { width: 300, height: 400 },
  { width: 512, height: 220 },
  { width: 300, height: 300 },
  { width: 100, height: 500 },
];

test.use({ isMobile: false });

/** Returns a device that prints through Chromium. */
async function createPrintingDevice(page: Page) {
  const device = await createDeviceWithImageDirectory();
  device.renderPdf = async ({ html }) => {
    await page.setContent(html);
    return page.pdf({ preferCSSPageSize: true });
  };
  return device;
}

async function printPages(device: TestDevice, details: AuditDetails, settings?: Partial<Settings>) {
  const [path] = await printDetails(device, details, settings);
  if (!path) throw new Error('printDetails returned no path');
  return readPdf(device.fileSystem.readFile(path));
}

async function printText(page: Page, details: AuditDetails) {
  const pages = await printPages(await createPrintingDevice(page), details);
  return pages.map(({ text }) => text).join(' ');
}

function buildFindings(findingCount: number) {
  return Array.from({ length: findingCount }, (_, index) =>
    buildFinding({ findingNumber: index + 1, description: `Hazard number ${index + 1}` }),
  );
}

function storePhoto(device: TestDevice, ownerId: string, size: ImageSize, bytes: Uint8Array) {
  const photo = buildPhoto({ ownerId, ...size });
  device.fileSystem.writeFile(photo.filePath, bytes);
  return photo;
}

/** The signature is a dark stroke through the middle of a white image. */
async function storeSignOff(device: TestDevice) {
  const signature = buildSignature();
  const svg = `<svg width="900" height="400"><path d="M0 0H900V400H0z" fill="white"/>
    <path d="M100 200H800" stroke="#121A24" stroke-width="12"/></svg>`;
  device.fileSystem.writeFile(signature.imagePath, await sharp(Buffer.from(svg)).png().toBuffer());
  const audit = buildAudit({ status: 'signed', auditorSignatureId: signature.id });
  return { audit, signatures: [signature] };
}

test('the PDF has the custom headings and every finding', async ({ page }) => {
  const reportHeadings = {
    title: 'Quarry Inspection',
    summary: 'At a glance',
    findings: 'Observations',
    signOff: 'Approval',
  };
  const details = buildAuditDetails({
    profile: buildProfile({ reportHeadings }),
    findings: buildFindings(2),
  });

  expect(await printText(page, details)).toMatch(
    /Quarry Inspection.*At a glance.*Observations.*1\. Hazard number 1.*2\. Hazard number 2.*Approval/,
  );
});

test('the PDF has the annotated photo, on the cover and with its finding', async ({ page }) => {
  const device = await createPrintingDevice(page);
  const finding = buildFinding();
  const size = { width: 2048, height: 1536 };
  const original = await createDetailedPhoto(0, size);
  const mark = { create: { width: 400, height: 400, channels: 3, background: '#E5261B' } } as const;
  const annotatedPath = 'documents/images/annotated.jpg' as const;
  const annotated = await sharp(original)
    .composite([{ input: mark }])
    .jpeg()
    .toBuffer();
  device.fileSystem.writeFile(annotatedPath, annotated);
  const photos = [{ ...storePhoto(device, finding.id, size, original), annotatedPath }];

  const pages = await printPages(device, buildAuditDetails({ findings: [finding], photos }));

  const centerPixels = pages
    .flatMap(({ images }) => images)
    .map((image) => getPixel(image, 0.5, 0.5));
  expect(centerPixels.filter(({ red, green }) => red > 200 && green < 70)).toHaveLength(2);
});

test('the PDF has the signature, dark on white', async ({ page }) => {
  const device = await createPrintingDevice(page);

  const pages = await printPages(device, buildAuditDetails(await storeSignOff(device)));

  const images = pages.flatMap((pdfPage) => pdfPage.images);
  expect(images.map((image) => [getPixel(image, 0.5, 0.5), getPixel(image, 0.5, 0.1)])).toEqual([
    [
      { red: 0x12, green: 0x1a, blue: 0x24 },
      { red: 255, green: 255, blue: 255 },
    ],
  ]);
});

test('the PDF has the full title and page numbers', async ({ page }) => {
  const audit = buildAudit({ title: 'Q1/Q2: Bay #3 [50%]?' });

  const text = await printText(page, buildAuditDetails({ audit }));

  expect(text).toContain('Q1/Q2: Bay #3 [50%]? · North Quay Yard');
  expect(text).toContain('Page 1 of 1');
});

for (const text of ['gap <5 mm & rising', '"</style><img src=http://localhost:8081/x>']) {
  test(`${text} in every text field is printed literally and causes no request`, async ({
    page,
  }) => {
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    const finding = buildFinding({
      description: text,
      hazardCode: text,
      siteArea: text,
      requiredAction: text,
      assigneeName: text,
      senderSeverity: { name: text, index: 0, count: 2 },
    });
    const details = buildAuditDetails({
      audit: buildAudit({ title: text, auditorName: text, summaryText: text }),
      profile: buildProfile({
        companyName: text,
        findingLabel: text,
        reportHeadings: { title: text, summary: text, findings: text, signOff: text },
        location: { name: text, address: text },
        contact: { name: text, role: text, phone: '', email: '' },
      }),
      findings: [finding],
      photos: [buildPhoto({ ownerId: finding.id })],
      responses: [buildResponse({ findingId: finding.id, note: text, authorName: text })],
      reviews: [buildReview({ findingId: finding.id, note: text })],
      signatures: [buildSignature({ signerName: text })],
    });

    expect(await printText(page, details)).toContain(text);
    await expect(page.locator('img')).toHaveCount(0);
    expect(requestedUrls.filter((url) => !url.startsWith('data:'))).toEqual([]);
  });
}

for (const [paperSize, expectedWidthPt] of [
  ['a4', 595],
  ['letter', 612],
] as const) {
  for (const findingCount of [1, 7, 25]) {
    test(`${findingCount} findings on ${paperSize} give no empty page and no split image`, async ({
      page,
    }) => {
      const device = await createPrintingDevice(page);
      const findings = buildFindings(findingCount);
      const photos = [];
      for (const [index, { id }] of findings.entries()) {
        for (const size of photoSizes.slice(index % photoSizes.length)) {
          photos.push(storePhoto(device, id, size, await createTestImage(size)));
        }
      }
      const details = buildAuditDetails({ findings, photos, ...(await storeSignOff(device)) });

      const pages = await printPages(device, details, { paperSize });

      // The first image is the cover, which is cropped. A split image is drawn on two pages.
      const images = pages.flatMap((pdfPage) => pdfPage.images).slice(1);
      expect(images.map(({ widthPx, heightPx }) => [widthPx, heightPx])).toEqual(
        [...photos, signatureSize].map(({ width, height }) => [width, height]),
      );
      for (const { bounds, widthPx, heightPx } of images) {
        expect(bounds.bottom).toBeGreaterThan(pageMarginPt - 1);
        expect(bounds.width / (bounds.top - bounds.bottom)).toBeCloseTo(widthPx / heightPx, 1);
      }
      for (const { text, widthPt } of pages) {
        expect(widthPt).toBeCloseTo(expectedWidthPt, -0.5);
        expect(text).toMatch(/Hazard number|Photo \d|Sign-off/);
      }
      expect(device.printJobs[0]?.html).not.toMatch(/file:|https?:/);
    });
  }
}

test('60 findings with 150 detailed photos give one PDF of at most 14 MB', async ({ page }) => {
  const device = await createPrintingDevice(page);
  const findings = buildFindings(60);
  const size = { width: 2048, height: 1536 };
  const photos = [];
  for (const { id } of [...findings, ...findings, ...findings.slice(0, 30)]) {
    photos.push(storePhoto(device, id, size, await createDetailedPhoto(photos.length, size)));
  }

  const paths = await printDetails(device, buildAuditDetails({ findings, photos }));

  const sizes = paths.map((path) => device.fileSystem.readFile(path).length);
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThanOrEqual(14_000_000);
  expect(sizes[0]).toBeGreaterThan(10_000_000);
});
