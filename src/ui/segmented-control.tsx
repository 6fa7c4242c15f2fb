import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** Accessible name of the radio group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  /** null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.count === undefined ? option.label : `${option.label}, ${option.count}`}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={color} align="center">
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="bodySmall" color="neutral">
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const thumbInset = 3;

const useStyles = createThemedStyles(({ scheme, colors, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: tones.neutral.fill,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget, padding: thumbInset },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.button - thumbInset,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedThumb: {
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    // The shadow is invisible on a dark track, so a border marks the selection there.
    borderColor: scheme === 'dark' ? colors.controlBorder : colors.surface,
  },
}));
