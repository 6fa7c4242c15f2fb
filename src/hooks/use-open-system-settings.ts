import { useAction } from './use-action';

export function useOpenSystemSettings(): () => void {
  const { runAction } = useAction();
  return () =>
    void runAction(
      ({ platform }) => platform.appShell.openSystemSettings(),
      'Could not open settings',
    );
}
