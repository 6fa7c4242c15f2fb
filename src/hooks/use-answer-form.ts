import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { AnswerValues } from '../domain/edit-response';
import { discardDraft } from '../services/drafts/discard-draft';
import { saveDraft } from '../services/drafts/save-draft';
import { saveResponse } from '../services/responses/save-response';
import { runInBackground } from '../services/run-in-background';
import { readDraft } from '../storage/draft-records';
import { readUnsentAnswer } from '../storage/unsent-answer';
import { useDialogs } from '../ui/use-dialogs';
import { useAction } from './use-action';
import { useDebouncedWrite } from './use-debounced-write';
import { discardChangesRequest, useLeaveGuard } from './use-leave-guard';
import { useServiceContext } from './use-service-context';
import { useSnapshotQuery, type StorageQuery } from './use-storage-query';

export interface StoredAnswer {
  values: AnswerValues;
  /** True if the process was terminated while a photo picker was open. */
  isAwaitingPhoto: boolean;
}

export interface AnswerForm {
  form: UseFormReturn<AnswerValues>;
  /** True after a failed save, until a save succeeds. */
  hasSaveFailed: boolean;
  /** Saves the values even if they did not change, which confirms an outdated answer. */
  saveAnswer: () => Promise<void>;
  setAwaitingPhoto: (isAwaitingPhoto: boolean) => Promise<void>;
  /** Saves pending changes. If that fails, asks whether to drop them. */
  confirmLeaving: () => Promise<boolean>;
}

export function useStoredAnswer(findingId: string): StorageQuery<StoredAnswer> {
  return useSnapshotQuery(['storedAnswer', findingId], async (storage) => ({
    values: await readUnsentAnswer(storage, findingId),
    isAwaitingPhoto: (await readDraft(storage, 'response', findingId)) !== null,
  }));
}

/** The auditee's answer to one finding, which is saved as it is typed. */
export function useAnswerForm(
  auditId: string,
  findingId: string,
  initialValues: AnswerValues,
): AnswerForm {
  const context = useServiceContext();
  const { confirm } = useDialogs();
  const { runAction } = useAction();
  const form = useForm({ defaultValues: initialValues });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const hasSaveFailedRef = useRef(false);
  // runAction ignores a call while another is pending, so saves wait for each other here.
  const [saveMutex] = useState(() => new Mutex());
  // Locked from the opening of a picker until its photos are in the form.
  const [photoMutex] = useState(() => new Mutex());

  function saveAnswer(): Promise<void> {
    return saveMutex.runExclusive(async () => {
      const edit = { ...form.getValues(), findingId };
      const isSaved = await runAction(() => saveResponse(context, auditId, edit));
      hasSaveFailedRef.current = !isSaved;
      setHasSaveFailed(!isSaved);
    });
  }

  const { scheduleWrite, flushWrite } = useDebouncedWrite(saveAnswer);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: scheduleWrite }),
    [form, scheduleWrite],
  );

  async function setAwaitingPhoto(isAwaitingPhoto: boolean): Promise<void> {
    if (isAwaitingPhoto && !photoMutex.isLocked()) void photoMutex.acquire();
    await flushWrite();
    // The draft holds no values. It only reopens this finding after process termination.
    const target = { kind: 'response', recordId: findingId, auditId } as const;
    await runInBackground('setAwaitingPhoto', () =>
      isAwaitingPhoto
        ? saveDraft(context, { ...target, formValues: {}, photos: [], isAwaitingPhoto })
        : discardDraft(context, target),
    );
    if (!isAwaitingPhoto) photoMutex.release();
  }

  async function confirmLeaving(): Promise<boolean> {
    await photoMutex.waitForUnlock();
    await flushWrite();
    await saveMutex.waitForUnlock();
    return !hasSaveFailedRef.current || confirm(discardChangesRequest);
  }

  useLeaveGuard(confirmLeaving);

  return { form, hasSaveFailed, saveAnswer, setAwaitingPhoto, confirmLeaving };
}
