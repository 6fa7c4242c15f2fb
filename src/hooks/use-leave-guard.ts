import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { ConfirmRequest } from '../ui/use-dialogs';

export const discardChangesRequest: ConfirmRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Lets the screen close, by any button or gesture, only if `confirmLeaving` resolves with true.
 * It is always on, so that a keystroke does not re-render the screen to update a dirty flag.
 */
export function useLeaveGuard(confirmLeaving: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
