// TEMPORARY: the owner replaces this file and keeps its exported API.
/** The rows of the PIN group in Settings, in a Group. */
export function PinSettingsGroup(): null {
  return null;
}
