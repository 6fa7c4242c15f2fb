import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { ListRow } from './list-row';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because a native switch is smaller than the minimum touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <View style={styles.thumb}>
            {value && <Icon name="check" size={16} color="accent" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
