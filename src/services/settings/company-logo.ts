import type { ExternalFile } from '../../platform/file-system';
import { deleteUnreferencedImages } from '../files/delete-unreferenced-images';
import { createImagePath, writeImageFiles } from '../files/image-files';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { updateSettings } from './update-settings';

const logoEdgePx = 600;
const logoQuality = 0.9;

/** Replaces the logo, and deletes the file of the previous one. */
export async function saveCompanyLogo(
  context: ServiceContext,
  source: ExternalFile,
): Promise<void> {
  const targetPath = createImagePath(context, 'jpg');
  await writeImageFiles(context, [targetPath], async () => {
    await context.platform.imageEncoder.encodeJpeg({
      source,
      targetPath,
      maxEdgePx: logoEdgePx,
      quality: logoQuality,
    });
    await updateSettings(context, { companyLogoPath: targetPath });
  });
  await runInBackground('deleteUnreferencedImages', () => deleteUnreferencedImages(context));
}

export async function deleteCompanyLogo(context: ServiceContext): Promise<void> {
  await updateSettings(context, { companyLogoPath: null });
  await runInBackground('deleteUnreferencedImages', () => deleteUnreferencedImages(context));
}
