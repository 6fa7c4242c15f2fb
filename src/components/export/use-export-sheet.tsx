// TEMPORARY: the owner replaces this file and keeps its exported API.
export function useExportSheet(): (auditId: string) => void {
  return () => undefined;
}
