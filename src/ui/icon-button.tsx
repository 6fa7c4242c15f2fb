import type { ReactElement } from 'react';
import { Icon } from './icon';
import type { IconName } from './icons';
import { createThemedStyles } from './theme';
import { radii, sizes, type ColorRole } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'secondary' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.divider },
  disabled: { opacity: 0.4 },
}));
