import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

export interface ProgressDialogHandle {
  /** `fraction` is from 0 to 1. */
  setFraction: (fraction: number) => void;
}

interface ProgressDialogProps {
  title: string;
  onCancel: () => void;
  ref: Ref<ProgressDialogHandle>;
}

export function ProgressDialog({ title, onCancel, ref }: ProgressDialogProps): ReactElement {
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  useImperativeHandle(
    ref,
    () => ({ setFraction: (fraction) => setPercent(Math.floor(fraction * 100)) }),
    [],
  );

  function cancelJob(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <Dialog
      title={title}
      actions={
        <Button label="Cancel" variant="tonal" isLoading={isCancelling} onPress={cancelJob} />
      }
    >
      <ProgressBar label={title} value={percent} max={100} />
      <Text variant="bodySmall" color="secondary">
        {isCancelling ? 'Cancelling…' : `${percent}% done`}
      </Text>
    </Dialog>
  );
}
