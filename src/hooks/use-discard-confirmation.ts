import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../ui/use-dialogs';
import { discardChangesRequest } from './use-draft-form';

/**
 * Asks before a screen that keeps no draft is left while `hasChanges` is true. Call the returned
 * function after saving, to leave without the question.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isSavedRef = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return isSavedRef.current || confirm(discardChangesRequest);
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
