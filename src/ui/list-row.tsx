import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type Role } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { PressableRow } from './pressable-row';
import { Row, Stack } from './stack';
import { Text } from './text';
import { spacing, type ColorRole, type TextVariant } from './tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Current value, right-aligned. Moves below `title` when both do not fit. */
  value?: string;
  /** Leading icon. Use `leading` for other content. */
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be pressable when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress` and no `trailing`. */
  hasChevron?: boolean;
  /** Color of `title` and `icon`. */
  color?: ColorRole;
  titleVariant?: TextVariant;
  valueColor?: ColorRole;
  isDisabled?: boolean;
  /** Accessible name. Defaults to title, value and subtitle joined by commas. */
  accessibilityLabel?: string;
  role?: Role;
  /** State of a row whose `role` is checkbox, radio or switch. */
  isChecked?: boolean;
  /** State of a row that expands a section. */
  isExpanded?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  color,
  titleVariant = 'body',
  valueColor,
  isDisabled = false,
  accessibilityLabel = [title, value, subtitle].filter(Boolean).join(', '),
  role = 'button',
  isChecked,
  isExpanded,
}: ListRowProps): ReactElement {
  const contentColor = isDisabled ? 'secondary' : color;
  return (
    <PressableRow
      label={accessibilityLabel}
      role={role}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={onPress}
      isDisabled={isDisabled}
    >
      {icon && <Icon name={icon} color={contentColor ?? 'accent'} />}
      {leading}
      <Stack flex={1} gap="none">
        <Row wrap justify="space-between" gap="none" style={styles.titleLine}>
          <Text variant={titleVariant} color={contentColor}>
            {title}
          </Text>
          {!!value && (
            <Text variant="heading" color={valueColor}>
              {value}
            </Text>
          )}
        </Row>
        {!!subtitle && (
          <Text variant="bodySmall" color="secondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
      {hasChevron && !isDisabled && <Icon name="chevron-right" size={18} color="secondary" />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  titleLine: { columnGap: spacing.md },
  subtitle: { marginTop: 2 },
});
