import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Severity } from '../../domain/records/severity';
import { ChoiceGroup, ChoiceTile } from '../../ui/choice-tile';
import { Field } from '../../ui/field';
import { LevelIndicator } from '../../ui/level-indicator';
import type { FindingFieldProps } from './finding-field-props';

interface SeverityFieldProps extends FindingFieldProps {
  severities: readonly Severity[];
  onSelect: (severityId: string) => void;
}

export function SeverityField({ form, severities, onSelect }: SeverityFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'severityId' });
  // More than three tiles form two even columns.
  const tileStyle = severities.length > 3 && { minWidth: '48%' as const };
  return (
    <Field label="Severity" error={fieldState.error?.message}>
      <ChoiceGroup label="Severity">
        {severities.map(({ id, name, rank }) => (
          <ChoiceTile
            key={id}
            label={name}
            leading={<LevelIndicator level={rank + 1} levelCount={severities.length} />}
            isSelected={id === field.value}
            onPress={() => onSelect(id)}
            style={tileStyle}
          />
        ))}
      </ChoiceGroup>
    </Field>
  );
}
