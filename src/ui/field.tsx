import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Hides the visible label. The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  /** Replaces `hint` while set. */
  error?: string;
  hint?: string;
}

/** The label above a form control, and the error or hint below it. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  // Phones do not announce the role alert.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Row gap="xs">
          <Icon name="circle-alert" size={17} color="danger" />
          <Text role="alert" variant="label" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
