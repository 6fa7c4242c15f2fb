import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { mergeSuggestion } from '../../domain/finding-form';
import type { FindingSuggestion } from '../../domain/finding-suggestions';
import { maxTextLengths } from '../../domain/limits';
import { useFindingSuggestions } from '../../hooks/use-finding-suggestions';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import { FormTextField } from '../../ui/form-text-field';
import { Stack } from '../../ui/stack';
import type { FindingFieldProps } from './finding-field-props';

interface DescriptionFieldProps extends FindingFieldProps {
  onSelectSeverity: (severityId: string) => void;
}

export function DescriptionField({ form, onSelectSeverity }: DescriptionFieldProps): ReactElement {
  // Only typed text filters the chips, so they stay in place after one is chosen.
  const [typedText, setTypedText] = useState(() => form.getValues('description'));
  const [chosenSuggestion, setChosenSuggestion] = useState<FindingSuggestion | null>(null);
  const suggestions = useFindingSuggestions(typedText, form.getValues('id'));

  function chooseSuggestion(suggestion: FindingSuggestion): void {
    const values = mergeSuggestion(form.getValues(), suggestion, chosenSuggestion);
    form.setValue('description', values.description, { shouldValidate: true });
    form.setValue('hazardCode', values.hazardCode);
    form.setValue('requiredAction', values.requiredAction);
    onSelectSeverity(values.severityId);
    setChosenSuggestion(suggestion);
    Keyboard.dismiss();
  }

  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="What is wrong?"
        multiline
        maxLength={maxTextLengths.note}
        onChangeText={setTypedText}
        style={styles.input}
      />
      {suggestions.length > 0 && (
        // The key scrolls the row back to the best match after each keystroke.
        <ChipRow key={typedText}>
          {suggestions.map((suggestion) => (
            <FilterChip
              key={suggestion.description}
              label={suggestion.description}
              icon={suggestion.source === 'history' ? 'history' : 'plus'}
              onPress={() => chooseSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 76 } });
