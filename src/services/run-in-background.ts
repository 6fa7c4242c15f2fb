/**
 * Runs housekeeping that a later launch or commit repeats, so its failure must not fail the
 * user's operation. Never rejects.
 */
export async function runInBackground(taskName: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task ${taskName} failed`, error);
  }
}
