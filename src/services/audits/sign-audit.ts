import type { FilePath } from '../../domain/file-path';
import { applySignature } from '../../domain/sign-off';
import { createImagePath, writeImageFiles } from '../files/image-files';
import type { ServiceContext } from '../service-context';
import { changeAudit } from './change-audit';

export interface SignAuditInput {
  auditId: string;
  signerName: string;
  /** Writes the drawn signature as a PNG file. */
  writeImage: (targetPath: FilePath) => Promise<void>;
}

/** Signs as the auditor of an owned audit, or as the auditee of a received one. */
export function signAudit(context: ServiceContext, input: SignAuditInput): Promise<void> {
  const imagePath = createImagePath(context, 'png');
  return writeImageFiles(context, [imagePath], async () => {
    await input.writeImage(imagePath);
    await changeAudit(context, input.auditId, (data, change) =>
      applySignature(data, { signerName: input.signerName, imagePath }, change),
    );
  });
}
