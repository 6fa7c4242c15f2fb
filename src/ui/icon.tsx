import type { ReactElement } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';
import { getRoleColor, type ColorRole } from './tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: hidden from screen readers, so the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const theme = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={getRoleColor(theme, color)} />
    </View>
  );
}
