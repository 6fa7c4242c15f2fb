import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { maxTextLengths } from '../../domain/limits';
import { joinDetails, truncateLine } from '../../domain/text';
import { useRecentLocationValues } from '../../hooks/use-finding-suggestions';
import { ChoiceTile } from '../../ui/choice-tile';
import { ChipRow } from '../../ui/filter-chip';
import { FormTextField } from '../../ui/form-text-field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Stack } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import type { FindingFieldProps } from './finding-field-props';

interface AssignmentFieldsProps extends FindingFieldProps {
  locationId: string | null;
  contactName: string;
}

/** The collapsible area, required action and assignee. */
export function AssignmentFields(props: AssignmentFieldsProps): ReactElement {
  const { form, locationId, contactName } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const recentAreas = useRecentLocationValues('siteArea', locationId);
  const recentAssignees = useRecentLocationValues('assigneeName', locationId);

  return (
    <View>
      <ToggleRow form={form} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Stack style={styles.fields}>
          <NameField form={form} name="siteArea" label="Area" choices={recentAreas} />
          <FormTextField
            control={form.control}
            name="requiredAction"
            label="Required action"
            multiline
            maxLength={maxTextLengths.note}
          />
          <NameField
            form={form}
            name="assigneeName"
            label="Assignee"
            choices={[...new Set([...recentAssignees, contactName])]}
          />
        </Stack>
      )}
    </View>
  );
}

const maxActionPreviewLength = 60;

interface ToggleRowProps extends FindingFieldProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** While the fields are collapsed, the subtitle shows what was carried over or suggested. */
function ToggleRow({ form, isExpanded, onToggle }: ToggleRowProps): ReactElement {
  const [siteArea, assigneeName, requiredAction] = useWatch({
    control: form.control,
    name: ['siteArea', 'assigneeName', 'requiredAction'],
    disabled: isExpanded,
  });
  const summary = joinDetails([
    siteArea,
    assigneeName,
    truncateLine(requiredAction, maxActionPreviewLength),
  ]);
  return (
    <ListRow
      title="Area, required action, assignee"
      titleVariant="heading"
      color="accent"
      subtitle={isExpanded ? undefined : summary}
      isExpanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />}
      onPress={onToggle}
    />
  );
}

interface NameFieldProps extends FindingFieldProps {
  name: 'siteArea' | 'assigneeName';
  label: string;
  choices: readonly string[];
}

function NameField({ form, name, label, choices }: NameFieldProps): ReactElement {
  return (
    <Stack gap="sm">
      <FormTextField
        control={form.control}
        name={name}
        label={label}
        maxLength={maxTextLengths.name}
        autoCapitalize={name === 'assigneeName' ? 'words' : 'sentences'}
        enterKeyHint="done"
      />
      {/* The key computes the selected choice again when the choices change. */}
      <NameChoices key={choices.join()} form={form} name={name} choices={choices} />
    </Stack>
  );
}

function NameChoices({ form, name, choices }: Omit<NameFieldProps, 'label'>): ReactElement | null {
  const selectedChoice = useWatch({
    control: form.control,
    name,
    compute: (value) => choices.find((choice) => choice === value) ?? null,
  });
  if (choices.length === 0) return null;
  return (
    <ChipRow>
      {choices.map((choice) => (
        <ChoiceTile
          key={choice}
          label={choice}
          isSelected={choice === selectedChoice}
          onPress={() => form.setValue(name, choice)}
          style={styles.choice}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  choice: {
    flexGrow: 0,
    minWidth: sizes.primaryTouchTarget,
    maxWidth: 288,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
