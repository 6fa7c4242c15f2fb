import { CancelledError } from '../../../src/domain/errors';
import {
  createImageReader,
  planPhotoReduction,
  type ReductionPlan,
  type SourceImage,
} from '../../../src/services/photos/photo-reduction';
import { createDetailedPhoto } from '../../support/detailed-photos';
import { createTestDevice, type TestDevice } from '../../support/test-device';

const size = { width: 1200, height: 900 };

async function setUpImages(imageCount: number) {
  const device = await createTestDevice();
  await device.fileSystem.createDirectory('documents/images');
  const images: SourceImage[] = [];
  for (let index = 0; index < imageCount; index += 1) {
    const path = `documents/images/${index}.jpg` as const;
    device.fileSystem.writeFile(path, await createDetailedPhoto(index, size));
    images.push({ path, ...size });
  }
  const createPlan = (budgetBytes: number, maxEdgePx?: number) =>
    planPhotoReduction(device, { images, budgetBytes, maxEdgePx });
  return { device, images, createPlan };
}

async function readAllImages(device: TestDevice, plan: ReductionPlan) {
  const readImage = createImageReader(device, plan);
  const images = [];
  for (const { path } of plan.images) images.push(await readImage(path));
  return images;
}

function sumBytes(images: ({ sizeBytes: number } | null)[]) {
  return images.reduce((total, image) => total + (image?.sizeBytes ?? 0), 0);
}

it('embeds images unchanged if they fit', async () => {
  const { device, createPlan } = await setUpImages(1);

  const [image] = await readAllImages(device, await createPlan(Infinity));

  expect(image?.base64).toBe(await device.fileSystem.readBase64('documents/images/0.jpg'));
});

it('reduces an image that exceeds maxEdgePx', async () => {
  const { device, createPlan } = await setUpImages(1);

  const [image] = await readAllImages(device, await createPlan(Infinity, 1024));

  expect(image).toMatchObject({ width: 1024, height: 768 });
});

it('uses most of the budget without exceeding it', async () => {
  const { device, createPlan } = await setUpImages(12);

  const totalBytes = sumBytes(await readAllImages(device, await createPlan(950_000)));

  expect(totalBytes).toBeGreaterThan(700_000);
  expect(totalBytes).toBeLessThanOrEqual(950_000);
});

it('lowers the size of the remaining images if the estimate was too low', async () => {
  const { device, createPlan } = await setUpImages(12);
  const plan = { ...(await createPlan(950_000)), edgePx: 1200, estimatedBytes: 800_000 };

  expect(sumBytes(await readAllImages(device, plan))).toBeLessThanOrEqual(950_000);
});

it('stops at 640 px and reports that the budget is exceeded', async () => {
  const { createPlan } = await setUpImages(2);

  const plan = await createPlan(1000);

  expect(plan.edgePx).toBe(640);
  expect(plan.estimatedBytes).toBeGreaterThan(plan.budgetBytes);
});

it('encodes only the images that were not samples after planning', async () => {
  const { device, createPlan } = await setUpImages(6);
  const plan = await createPlan(Infinity, 1024);
  const encodeJpeg = jest.spyOn(device.platform.imageEncoder, 'encodeJpeg');

  await readAllImages(device, plan);

  expect(encodeJpeg).toHaveBeenCalledTimes(2);
});

it('reports a missing file', async () => {
  const { device, createPlan } = await setUpImages(2);
  await device.fileSystem.deleteEntry('documents/images/1.jpg');

  expect((await createPlan(Infinity)).missingPaths).toEqual(['documents/images/1.jpg']);
});

it('rejects when cancelled', async () => {
  const { device, images } = await setUpImages(1);
  const request = { images, budgetBytes: 1000 } as const;

  await expect(
    planPhotoReduction(device, request, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(CancelledError);
});
