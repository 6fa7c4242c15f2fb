import type { ExternalFile } from '../../platform/file-system';
import { tryDeleteUnreferencedImages } from '../files/delete-unreferenced-images';
import { createImagePath, writeImageFiles } from '../files/image-files';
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
  await tryDeleteUnreferencedImages(context);
}

export async function deleteCompanyLogo(context: ServiceContext): Promise<void> {
  await updateSettings(context, { companyLogoPath: null });
  await tryDeleteUnreferencedImages(context);
}
