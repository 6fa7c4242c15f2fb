import { zodResolver } from '@hookform/resolvers/zod';
import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Draft } from '../domain/records/draft';
import { discardDraft } from '../services/drafts/discard-draft';
import { saveDraft } from '../services/drafts/save-draft';
import { runInBackground } from '../services/run-in-background';
import { useToast } from '../ui/toast';
import { useDialogs } from '../ui/use-dialogs';
import { useDebouncedWrite } from './use-debounced-write';
import { discardChangesRequest, useLeaveGuard } from './use-leave-guard';
import { useServiceContext } from './use-service-context';

export interface DraftFormOptions<Values extends FieldValues> {
  target: Pick<Draft, 'kind' | 'recordId' | 'auditId'>;
  /** A field named `photos` must hold `PhotoContent[]`. The draft protects those files from cleanup. */
  schema: z.ZodType<Values, Values>;
  /** The stored record's values, or a new record's defaults. */
  initialValues: Values;
  /** The stored draft of `target`, which overrides `initialValues`. */
  draft: Draft | null;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Writes the draft at once. Pass true before a photo picker opens, and false after it closes. */
  saveDraftNow: (isAwaitingPhoto: boolean) => Promise<void>;
  /**
   * Waits for any photo that is being processed, validates the form and calls `save`, whose
   * service must delete the draft. If `save` resolves with true, so does this, and the screen can
   * then be left without a question. A call while an earlier one is pending resolves with false.
   */
  submitForm: (save: (values: Values) => Promise<boolean>) => Promise<boolean>;
  /** Stops writing the draft and asking before leaving, such as after the record is deleted. */
  finishEditing: () => void;
  /** Asks if there are changes, and discards the draft. Call it before replacing the form. */
  confirmLeaving: () => Promise<boolean>;
}

/** A screen's form that survives process termination and asks before its changes are dropped. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { target, schema, initialValues, draft } = options;
  const context = useServiceContext();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const isFinishedRef = useRef(false);
  const isSubmittingRef = useRef(false);
  const isSavingRef = useRef(false);
  // Locked from the opening of a picker until its photos are in the form.
  const [photoMutex] = useState(() => new Mutex());
  const isAwaitingPhotoRef = useRef(draft?.isAwaitingPhoto ?? false);
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const [startValues] = useState(() =>
    draft
      ? {
          ...initialValues,
          ...draft.formValues,
          ...('photos' in initialValues && { photos: draft.photos }),
        }
      : initialValues,
  );
  const form = useForm<Values>({ resolver: zodResolver(schema), values: startValues });

  function hasChanges(): boolean {
    return JSON.stringify(form.getValues()) !== initialJson;
  }

  async function writeDraft(): Promise<void> {
    if (isFinishedRef.current || isSavingRef.current) return;
    const { photos = [], ...formValues } = form.getValues();
    const isAwaitingPhoto = isAwaitingPhotoRef.current;
    try {
      if (!hasChanges() && !isAwaitingPhoto) await discardDraft(context, target);
      else await saveDraft(context, { ...target, formValues, photos, isAwaitingPhoto });
    } catch (error) {
      console.warn(`Writing the ${target.kind} draft failed`, error);
      showToast('Could not keep a draft. Check free storage.', 'triangle-alert');
    }
  }

  const { scheduleWrite, flushWrite, cancelWrite } = useDebouncedWrite(writeDraft);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: scheduleWrite }),
    [form, scheduleWrite],
  );

  function finishEditing(): void {
    isFinishedRef.current = true;
    cancelWrite();
  }

  async function confirmLeaving(): Promise<boolean> {
    if (isFinishedRef.current) return true;
    const isConfirmed =
      (!hasChanges() && !photoMutex.isLocked()) || (await confirm(discardChangesRequest));
    if (!isConfirmed) return false;
    finishEditing();
    void runInBackground('discardDraft', () => discardDraft(context, target));
    return true;
  }

  useLeaveGuard(confirmLeaving);

  async function saveDraftNow(isAwaitingPhoto: boolean): Promise<void> {
    isAwaitingPhotoRef.current = isAwaitingPhoto;
    if (isAwaitingPhoto && !photoMutex.isLocked()) void photoMutex.acquire();
    cancelWrite();
    await writeDraft();
    if (!isAwaitingPhoto) photoMutex.release();
  }

  async function submitForm(save: (values: Values) => Promise<boolean>): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    let isSaved = false;
    try {
      await photoMutex.waitForUnlock();
      await flushWrite();
      // A draft written after `save` has deleted it would reopen the editor at the next launch.
      isSavingRef.current = true;
      await form.handleSubmit(async (values) => {
        isSaved = !isFinishedRef.current && (await save(values));
      })();
    } finally {
      isSubmittingRef.current = false;
      isSavingRef.current = false;
    }
    if (isSaved) finishEditing();
    return isSaved;
  }

  return { form, confirmLeaving, finishEditing, saveDraftNow, submitForm };
}
