import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { exportRequestBundle } from '../../../src/services/bundles/export-bundle';
import { importBundle } from '../../../src/services/bundles/import-bundle';
import { shareBundle } from '../../../src/services/bundles/share-bundle';
import {
  answerFindings,
  exportBundleBytes,
  importBundleBytes,
  sendResponse,
  startExchange,
} from '../../support/exchange';

it.each(['a.bin', 'a.json', 'a.auditbundle (1)'])('imports a bundle named %s', async (fileName) => {
  const { auditor, auditee, auditId } = await startExchange();
  const bytes = await exportBundleBytes(auditor, auditId);

  await importBundle(
    auditee.context,
    auditee.device.fileSystem.createExternalFile(bytes, fileName),
  );

  expect((await getAuditDetails(auditee.context, auditId)).findings).toHaveLength(2);
});

it('imports the response to a request whose share sheet never reported success', async () => {
  const { auditor, auditee, auditId } = await startExchange();
  const bundle = await exportRequestBundle(auditor.context, auditId);
  const { shareSheet } = auditor.context.platform;
  jest.spyOn(shareSheet, 'shareFiles').mockReturnValue(new Promise(() => undefined));
  void shareBundle(auditor.context, bundle);
  await importBundleBytes(auditee, auditor.device.fileSystem.readFile(bundle.path));
  await answerFindings(auditee, auditId);

  await sendResponse(auditee, auditor, auditId);

  expect((await getAuditDetails(auditor.context, auditId)).audit.status).toBe('responded');
});
