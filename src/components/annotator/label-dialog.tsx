import { useState, type ReactElement } from 'react';

import { maxTextLengths } from '../../domain/limits';
import { sanitizeText } from '../../domain/text';
import { ButtonRow } from '../../ui/button-row';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/stack';
import { TextField } from '../../ui/text-field';

interface LabelDialogProps {
  /** Receives the label's text, or nothing if cancelled. */
  onClose: (text?: string) => void;
}

export function LabelDialog({ onClose }: LabelDialogProps): ReactElement {
  const [inputText, setInputText] = useState('');
  const [error, setError] = useState<string>();

  function submitText(): void {
    const text = sanitizeText(inputText);
    if (text === '') setError('Enter a few words.');
    else onClose(text);
  }

  return (
    // Covers the scrim, so that a stray tap does not discard the typed text.
    <Stack flex={1} collapsable={false}>
      <Dialog
        title="Add text"
        actions={
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: () => onClose() }}
            primary={{ label: 'Add', onPress: submitText }}
          />
        }
      >
        <TextField
          label="Text on the photo"
          placeholder="For example, No barrier"
          value={inputText}
          error={error}
          onChangeText={(text) => {
            setInputText(text);
            setError(undefined);
          }}
          maxLength={maxTextLengths.name}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitText}
        />
      </Dialog>
    </Stack>
  );
}
