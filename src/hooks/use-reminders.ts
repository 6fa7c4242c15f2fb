// TEMPORARY: the owner replaces this file and keeps its exported API.
/** Reconciles reminders and handles taps on them. Called once, by useBackgroundTasks. */
export function useReminders(): void {}
