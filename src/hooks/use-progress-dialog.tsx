import { createRef, useCallback } from 'react';

import type { JobOptions } from '../services/files/job-progress';
import { useOverlay } from '../ui/overlay';
import { ProgressDialog, type ProgressDialogHandle } from '../ui/progress-dialog';

/** `title` names the work, such as "Preparing the bundle". */
export type RunWithProgress = <T>(
  title: string,
  job: (options: JobOptions) => Promise<T>,
) => Promise<T>;

/**
 * The returned function shows a progress dialog with a Cancel button while `job` runs, and settles
 * as `job` does. Call it inside `runAction`, which handles errors and cancellation.
 */
export function useProgressDialog(): RunWithProgress {
  const { showOverlay } = useOverlay();
  return useCallback<RunWithProgress>(
    async (title, job) => {
      const controller = new AbortController();
      const dialogRef = createRef<ProgressDialogHandle>();
      let closeDialog: (() => void) | undefined;
      void showOverlay(
        (close) => {
          closeDialog = close;
          return (
            <ProgressDialog ref={dialogRef} title={title} onCancel={() => controller.abort()} />
          );
        },
        { isDismissible: false },
      );
      try {
        return await job({
          signal: controller.signal,
          onProgress: (fraction) => dialogRef.current?.setFraction(fraction),
        });
      } finally {
        closeDialog?.();
      }
    },
    [showOverlay],
  );
}
