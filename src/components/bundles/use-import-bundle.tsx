// TEMPORARY: the owner replaces this file and keeps its exported API.
/** Opens the document picker and imports the chosen file. */
export function useImportBundle(): () => Promise<void> {
  return async () => undefined;
}
