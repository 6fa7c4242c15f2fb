import { CancelledError } from '../../domain/errors';

export interface JobOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function throwIfCancelled({ signal }: JobOptions): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Lets pending touches and renders run. An awaited promise alone does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Call between the steps of a long operation. Reports progress, yields, and handles cancel. */
export async function reportProgress(options: JobOptions, fraction: number): Promise<void> {
  options.onProgress?.(fraction);
  await yieldToEventLoop();
  throwIfCancelled(options);
}

/** Returns options that map a phase's own progress to the range from `start` to `end`. */
export function scaleProgress(options: JobOptions, start: number, end: number): JobOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
