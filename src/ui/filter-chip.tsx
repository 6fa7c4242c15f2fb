import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** When defined without `isDropdown`, the chip has the role radio instead of button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a picker. */
  isDropdown?: boolean;
  /** Accessible name, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected,
  icon,
  isDropdown = false,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const isRadio = isSelected !== undefined && !isDropdown;
  const color = isSelected ? 'inverse' : 'primary';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {isDropdown && <Icon name="chevron-down" size={17} color={color} />}
    </Touchable>
  );
}

/** Scrolls horizontally and extends through the screen's padding to both edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.primaryTouchTarget,
    maxWidth: 288,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
