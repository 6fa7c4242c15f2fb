import { bundleMimeType } from '../../formats/bundle/bundle-format';
import type { ServiceContext } from '../service-context';
import type { ExportedBundle } from './export-bundle';

const openingInstruction =
  'Tap the attached file on your phone to open it in the Safety Audit app, ' +
  'or save it and choose Import in the app.';

const shareTexts: Record<ExportedBundle['purpose'], { subject: string; nextStep: string }> = {
  request: {
    subject: 'Audit to answer',
    nextStep: 'Answer each item, sign, and send the response file back. You need no account.',
  },
  closure: {
    subject: 'Audit closed',
    nextStep: 'It closes your copy. There is nothing to answer.',
  },
  response: { subject: 'Audit response', nextStep: 'Then review the answers.' },
  progress: {
    subject: 'Audit progress update',
    nextStep: 'It holds the answers so far. The rest will follow.',
  },
};

/** Opens the share sheet. The audit already counts as sent, whatever the sheet reports. */
export function shareBundle(context: ServiceContext, bundle: ExportedBundle): Promise<void> {
  const texts = shareTexts[bundle.purpose];
  const subject = `${texts.subject}: ${bundle.auditTitle}`;
  return context.platform.shareSheet.shareFiles({
    paths: [bundle.path],
    mimeType: bundleMimeType,
    subject,
    message: `${subject}\n\n${openingInstruction} ${texts.nextStep}`,
  });
}
