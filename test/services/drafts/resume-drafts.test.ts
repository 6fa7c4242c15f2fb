import type { DraftKind } from '../../../src/domain/records/draft';
import { resumeDrafts } from '../../../src/services/drafts/resume-drafts';
import { saveDraft } from '../../../src/services/drafts/save-draft';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { readDrafts } from '../../../src/storage/draft-records';
import { sendRequest, startExchange } from '../../support/exchange';
import type { ServiceDevice } from '../../support/seed-records';

function seedDraft({ context }: ServiceDevice, kind: DraftKind, auditId: string, recordId: string) {
  const values = { formValues: {}, photos: [], isAwaitingPhoto: false };
  return saveDraft(context, { kind, auditId, recordId, ...values });
}

it.each(['review', 'verification'] as const)('resumes a %s draft', async (kind) => {
  const { auditor, auditId, firstId } = await startExchange();
  await seedDraft(auditor, kind, auditId, firstId);

  expect(await resumeDrafts(auditor.context)).toMatchObject([{ kind }]);
});

it('resumes the draft of a finding that was never saved', async () => {
  const { auditor, auditId, firstId } = await startExchange();
  await deleteFinding(auditor.context, auditId, firstId);
  await seedDraft(auditor, 'finding', auditId, firstId);

  expect(await resumeDrafts(auditor.context)).toMatchObject([{ kind: 'finding' }]);
});

it('deletes the verification draft of a deleted finding', async () => {
  const { auditor, auditId, firstId } = await startExchange();
  await seedDraft(auditor, 'verification', auditId, firstId);
  await deleteFinding(auditor.context, auditId, firstId);

  await resumeDrafts(auditor.context);

  expect(await readDrafts(auditor.context.storage)).toEqual([]);
});

it('does not resume the review draft of a withdrawn finding', async () => {
  const { auditor, auditee, auditId, firstId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await seedDraft(auditor, 'review', auditId, firstId);
  await deleteFinding(auditor.context, auditId, firstId);

  expect(await resumeDrafts(auditor.context)).toEqual([]);
});

it('resumes the response draft of an unanswered finding', async () => {
  const { auditor, auditee, auditId, firstId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await seedDraft(auditee, 'response', auditId, firstId);

  expect(await resumeDrafts(auditee.context)).toMatchObject([{ kind: 'response' }]);
});

it('does not resume the response draft of a finding that was approved since', async () => {
  const { auditor, auditee, auditId, firstId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await seedDraft(auditee, 'response', auditId, firstId);
  await approveWithoutResponse(auditor.context, auditId, { findingId: firstId, note: '' });
  await sendRequest(auditor, auditee, auditId, 'resend');

  expect(await resumeDrafts(auditee.context)).toEqual([]);
});
