import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './stack';
import { Text } from './text';
import { sizes, type ColorRole } from './tokens';
import { Touchable } from './touchable';

interface StatProps {
  value: string | number;
  label: string;
  /** Color of `value`. */
  color?: ColorRole;
  onPress?: () => void;
}

export function Stat({ value, label, color, onPress }: StatProps): ReactElement {
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.stat}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.stat}>
      {content}
    </View>
  );
}

/** Up to four `Stat`s per line. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="flex-start">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '21%', maxWidth: '100%', minHeight: sizes.touchTarget, gap: 2 },
});
