import type { ReactElement } from 'react';

import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  /** Undefined while nothing is chosen. */
  value: string | undefined;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  icon,
  value,
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        label={value ? `${label}, ${value}` : label}
        accessibilityHint={error}
        onPress={onPress}
        style={[styles.control, !!error && styles.invalid]}
      >
        <Icon name={icon} size={20} color="accent" />
        <Text color={value ? 'primary' : 'secondary'} style={styles.value}>
          {value ?? 'Choose or add'}
        </Text>
        <Icon name="chevron-down" size={20} color="secondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.danger.text },
  value: { flex: 1 },
}));
