import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { useTheme } from './theme';
import type { Tone } from './tokens';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Edge length of the tinted square. */
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} color={tone} size={Math.max(20, Math.round(size * 0.42))} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
