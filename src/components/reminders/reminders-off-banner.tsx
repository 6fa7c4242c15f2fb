// TEMPORARY: the owner replaces this file and keeps its exported API.
export function RemindersOffBanner(): null {
  return null;
}
