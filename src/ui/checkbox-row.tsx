import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import type { ToggleRowProps } from './switch-row';
import { createThemedStyles } from './theme';

export function CheckboxRow({
  value,
  onValueChange,
  ...rowProps
}: Omit<ToggleRowProps, 'icon'>): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      isChecked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      leading={
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon name="check" size={18} color="onAccent" />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
