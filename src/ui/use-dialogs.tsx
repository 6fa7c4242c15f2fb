import { useMemo } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { OptionSheet, type OptionRequest } from './option-sheet';
import { useOverlay } from './overlay';
import type { Tone } from './tokens';

export interface ConfirmRequest {
  title: string;
  message?: string;
  /** Names the action, such as "Replace all data". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MessageRequest {
  title: string;
  message?: string;
  tone?: Tone;
}

export interface Dialogs {
  /** Resolves with false when cancelled or dismissed. */
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves when the dialog closes. */
  showMessage: (request: MessageRequest) => Promise<void>;
  /** Resolves with undefined when dismissed. */
  chooseOption: <Value>(request: OptionRequest<Value>) => Promise<Value | undefined>;
}

/** The returned object and its functions keep their identity across renders. */
export function useDialogs(): Dialogs {
  const { showOverlay } = useOverlay();
  return useMemo<Dialogs>(
    () => ({
      async confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
        const isConfirmed = await showOverlay<boolean>((close) => (
          <Dialog
            title={title}
            message={message}
            actions={
              <ButtonRow
                secondary={{ label: cancelLabel, onPress: () => close(false) }}
                primary={{
                  label: confirmLabel,
                  variant: isDestructive ? 'danger' : 'filled',
                  onPress: () => close(true),
                }}
              />
            }
          />
        ));
        return isConfirmed === true;
      },
      showMessage(request) {
        return showOverlay((close) => (
          <Dialog {...request} actions={<Button label="OK" onPress={() => close()} />} />
        ));
      },
      chooseOption<Value>(request: OptionRequest<Value>) {
        return showOverlay<Value>((close) => <OptionSheet {...request} onClose={close} />);
      },
    }),
    [showOverlay],
  );
}
