import { closeAudit } from '../../../src/services/audits/close-audit';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { fixedDecision, repeatDecision, seedPreviousAudit } from './seed-follow-up';

describe('createFollowUp', () => {
  it('verifies a fixed finding on site', async () => {
    const { startFollowUp, readPrevious } = await seedPreviousAudit();

    await startFollowUp(fixedDecision);

    expect(await readPrevious()).toMatchObject({
      findings: [{ reviewState: 'approved' }],
      reviews: [{ isVerifiedOnSite: true }],
    });
  });

  it('raises a repeat with the text, the photo and the new due date', async () => {
    const { startFollowUp, readFollowUp, findingId } = await seedPreviousAudit();

    await startFollowUp(repeatDecision);

    const { findings, photos } = await readFollowUp();
    expect(findings).toMatchObject([
      {
        description: 'Guard missing',
        hazardCode: '1910.212',
        dueDate: '2027-02-01',
        previousFindingId: findingId,
      },
    ]);
    expect(photos).toMatchObject([{ ownerId: findings[0]?.id }]);
  });

  it('leaves a finding without a decision as it is', async () => {
    const { startFollowUp, readPrevious, readFollowUp } = await seedPreviousAudit();
    const expectedDetails = await readPrevious();

    await startFollowUp();

    expect(await readPrevious()).toEqual(expectedDetails);
    expect((await readFollowUp()).findings).toEqual([]);
  });

  it("keeps a repeat's photo after the previous audit is deleted", async () => {
    const { phone, previousAuditId, startFollowUp, readFollowUp } = await seedPreviousAudit();
    await startFollowUp(repeatDecision);

    await deleteAudit(phone.context, previousAuditId);

    const { photos } = await readFollowUp();
    const paths = photos.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
    const sizes = await Promise.all(paths.map((path) => phone.device.fileSystem.getFileSize(path)));
    expect(sizes).toEqual([expect.any(Number), expect.any(Number)]);
  });

  it('adds no second repeat when it is called again', async () => {
    const { startFollowUp, readFollowUp } = await seedPreviousAudit();
    await startFollowUp(repeatDecision);

    await startFollowUp(repeatDecision);

    expect((await readFollowUp()).findings).toHaveLength(1);
  });

  it('writes both audits in one transaction', async () => {
    const { phone, startFollowUp } = await seedPreviousAudit();
    const onCommit = jest.fn();
    phone.context.storage.subscribeToCommits(onCommit);

    await startFollowUp(fixedDecision);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('creates nothing if a finding of an unsigned audit is marked as fixed', async () => {
    const { startFollowUp, readRows } = await seedPreviousAudit({ isSigned: false });

    await expect(startFollowUp(fixedDecision)).rejects.toMatchObject({
      title: 'This audit is not signed',
    });

    expect(await readRows()).toHaveLength(1);
  });

  it('repeats a finding of an unsigned audit', async () => {
    const { startFollowUp, readFollowUp } = await seedPreviousAudit({ isSigned: false });

    await startFollowUp(repeatDecision);

    expect((await readFollowUp()).findings).toHaveLength(1);
  });

  it('refuses to repeat a finding that is no longer open', async () => {
    const { context, previousAuditId, findingId, startFollowUp } = await seedPreviousAudit();
    await approveWithoutResponse(context, previousAuditId, { findingId, note: '' });

    await expect(startFollowUp(repeatDecision)).rejects.toThrow('no longer open');
  });

  it('follows a closed audit', async () => {
    const { context, previousAuditId, findingId, ...audit } = await seedPreviousAudit();
    await approveWithoutResponse(context, previousAuditId, { findingId, note: '' });
    await closeAudit(context, previousAuditId);

    await audit.startFollowUp();

    expect((await audit.readFollowUp()).audit.status).toBe('draft');
  });

  it('requires the PIN to repeat a finding of a locked audit', async () => {
    const { context, previousAuditId, startFollowUp } = await seedPreviousAudit();
    await setPin(context, '1234');
    await lockAudit(context, previousAuditId);

    await expect(startFollowUp(repeatDecision)).rejects.toThrow(PinRequiredError);
  });
});
