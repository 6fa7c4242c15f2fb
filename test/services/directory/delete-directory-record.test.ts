import { deleteDirectoryRecord } from '../../../src/services/directory/delete-directory-record';
import { saveDraft, type DraftInput } from '../../../src/services/drafts/save-draft';
import { readDrafts } from '../../../src/storage/draft-records';
import { readRecord } from '../../../src/storage/single-records';
import { defaultAuditId } from '../../support/builders';
import { seedAudit, seedContact, seedLocation, startServices } from '../../support/seed-records';

function buildDraft(fields: Pick<DraftInput, 'kind' | 'recordId' | 'formValues'>): DraftInput {
  return { auditId: null, photos: [], isAwaitingPhoto: false, ...fields };
}

it('deletes an unused location', async () => {
  const phone = await startServices();
  const id = await seedLocation(phone);

  await deleteDirectoryRecord(phone.context, 'locations', id);

  expect(await readRecord(phone.context.storage, 'locations', id)).toBeNull();
});

it('rejects a location in use with its audit count', async () => {
  const phone = await startServices();
  const locationId = await seedLocation(phone);
  await seedAudit(phone, { locationId });
  await seedAudit(phone, { locationId });

  await expect(deleteDirectoryRecord(phone.context, 'locations', locationId)).rejects.toMatchObject(
    { title: 'Used by 2 audits' },
  );
});

it('rejects a contact in use with its audit count', async () => {
  const phone = await startServices();
  const contactId = await seedContact(phone);
  await seedAudit(phone, { contactId });

  await expect(deleteDirectoryRecord(phone.context, 'contacts', contactId)).rejects.toMatchObject({
    title: 'Used by 1 audit',
  });
});

it("deletes the record's own draft", async () => {
  const phone = await startServices();
  const id = await seedContact(phone);
  await saveDraft(phone.context, buildDraft({ kind: 'contact', recordId: id, formValues: { id } }));

  await deleteDirectoryRecord(phone.context, 'contacts', id);

  expect(await readDrafts(phone.context.storage)).toEqual([]);
});

it("clears an audit draft's reference and keeps its text", async () => {
  const phone = await startServices();
  const locationId = await seedLocation(phone);
  const formValues = { title: 'Yard walk', locationId };
  await saveDraft(
    phone.context,
    buildDraft({ kind: 'audit', recordId: defaultAuditId, formValues }),
  );

  await deleteDirectoryRecord(phone.context, 'locations', locationId);

  expect(await readDrafts(phone.context.storage)).toMatchObject([
    { formValues: { title: 'Yard walk', locationId: '' } },
  ]);
});
