import { addPickedPhotos } from '../../../src/services/photos/add-picked-photos';
import { startServices } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';

it('adds the other photos when one file is unreadable', async () => {
  const { device, context } = await startServices();
  const contents = [await createTestImage(), Buffer.from('not an image'), await createTestImage()];
  const files = contents.map((bytes) => device.createExternalFile(bytes));
  const onPhoto = jest.fn();

  const counts = await addPickedPhotos(context, files, 2, onPhoto);

  expect(counts).toEqual({ addedCount: 2, unreadableCount: 1, excessCount: 0, unstoredCount: 0 });
  expect(onPhoto).toHaveBeenCalledTimes(2);
});

it('attributes a failure on a full disk to storage rather than to the file', async () => {
  const { device, context } = await startServices();
  const files = [device.createExternalFile(await createTestImage())];
  device.faults.fillDisk();

  const counts = await addPickedPhotos(context, files, 10, jest.fn());

  expect(counts).toMatchObject({ unstoredCount: 1, unreadableCount: 0 });
});
