import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
  /** Shown above the label, which makes the tile tall. */
  icon?: IconName;
  /** Shown before the label on the same line, such as a `LevelIndicator`. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Width of a tall tile at fontScale 1. It scales with the text, so that large text stacks tiles. */
const tallTileWidth = 136;

/** One radio option of a `ChoiceGroup`. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  description,
  icon,
  leading,
  style,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.tile,
        icon && [styles.tall, { flexBasis: tallTileWidth * fontScale }],
        isSelected && styles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} color="accent" size={24} />}
      <Row>
        {leading}
        <Text variant="label" align="center">
          {label}
        </Text>
      </Row>
      {!!description && (
        <Text variant="caption" color={isSelected ? 'info' : 'secondary'} align="center">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

/** A wrapping row of `ChoiceTile`s. `label` is the accessible name of the radio group. */
export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap align="stretch">
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: sizes.primaryTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  tall: { justifyContent: 'flex-start', paddingVertical: spacing.lg },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    backgroundColor: tones.info.fill,
  },
}));
