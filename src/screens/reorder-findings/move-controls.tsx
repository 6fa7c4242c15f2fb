import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

interface MoveControlsProps {
  /** -1 while no row is selected. */
  selectedIndex: number;
  lastIndex: number;
  onMove: (targetIndex: number) => void;
}

export function MoveControls({
  selectedIndex,
  lastIndex,
  onMove,
}: MoveControlsProps): ReactElement {
  const moves = [
    { label: 'Top', accessibilityLabel: 'Move to top', index: 0 },
    { label: 'Up', accessibilityLabel: 'Move up', icon: 'arrow-up', index: selectedIndex - 1 },
    {
      label: 'Down',
      accessibilityLabel: 'Move down',
      icon: 'arrow-down',
      index: selectedIndex + 1,
    },
    { label: 'Bottom', accessibilityLabel: 'Move to bottom', index: lastIndex },
  ] as const;
  return (
    <Row wrap align="stretch">
      {moves.map(({ index, ...buttonProps }) => (
        <Button
          key={buttonProps.label}
          {...buttonProps}
          variant="tonal"
          isDisabled={
            selectedIndex < 0 || index === selectedIndex || index < 0 || index > lastIndex
          }
          onPress={() => onMove(index)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
